import { MINUTE_MS } from '@larkway/domain/time';
import { useEffect, useRef } from 'react';
import {
  useClaimDocumentMutation,
  useReleaseDocumentMutation,
} from '../../store/documents/reviews.js';

const MIN_RENEWAL_INTERVAL_MS = MINUTE_MS;

/** Holds the document's lease while `isEnabled`. Returns a function to call on any activity, which renews it. */
export function useLease(documentId, isEnabled) {
  const [claimDocument] = useClaimDocumentMutation();
  const [releaseDocument] = useReleaseDocumentMutation();
  const claimTimeRef = useRef(0);

  useEffect(() => {
    if (!isEnabled) return undefined;
    claimTimeRef.current = Date.now();
    const claim = claimDocument(documentId);
    return () => {
      claim.then(() => releaseDocument(documentId));
    };
  }, [claimDocument, releaseDocument, documentId, isEnabled]);

  return function renewLease() {
    if (!isEnabled || Date.now() - claimTimeRef.current < MIN_RENEWAL_INTERVAL_MS) return;
    claimTimeRef.current = Date.now();
    claimDocument(documentId);
  };
}
