import { useEffect, useRef } from 'react';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useToast } from '../Feedback/ToastProvider.jsx';
import { useDocumentTexts } from './useDocumentTexts.js';

/** Announces the photo advice of each upload that completes, since its row may be out of sight. */
export function useAdviceToast(items) {
  const { t } = useTranslation();
  const { describeAdvice } = useDocumentTexts();
  const showToast = useToast();
  const openLink = useOpenLink();
  const pendingKeysRef = useRef(new Set());

  useEffect(() => {
    for (const { requirement, document, upload } of items) {
      if (upload?.uploadKey) pendingKeysRef.current.add(upload.uploadKey);
      const hasCompleted = !upload && pendingKeysRef.current.delete(document?.uploadKey);
      const advice = hasCompleted && describeAdvice(document);
      if (advice) {
        showToast({
          message: `${requirement.label}: ${advice}`,
          actionLabel: t('photoAdvice.open'),
          onAction: () => openLink(`documents/${requirement.id}`),
        });
      }
    }
  });
}
