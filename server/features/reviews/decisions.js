import { getLeaseHolderId, isDecided, isUndo, LEASE_DURATION_MS } from '@larkway/domain/documents';
import { createValidationError } from '../../platform/errors.js';
import { emitInvalidation, getRoleRoom } from '../../platform/realtime/emit.js';
import { getChecklistItem } from '../documents/checklist.js';
import { createDocumentError } from '../documents/errors.js';
import {
  addVersion,
  modifyDocument,
  modifyUserDocuments,
  NO_LEASE,
  recordDocumentChange,
  removeVersion,
  updateDocument,
} from '../documents/versions.js';

const NO_REJECTION = { rejectCode: null, rejectReason: null, rejectedPages: [] };

function assertCurrent(document) {
  if (document.removal) throw createDocumentError(`document_${document.removal}`);
}

function assertReviewable(document, advisor, now) {
  assertCurrent(document);
  if (isDecided(document)) throw createDocumentError(`document_${document.status}`);
  const holderId = getLeaseHolderId(document, now);
  if (holderId && holderId !== advisor.id) throw createDocumentError('document_held');
}

const emitLeaseChange = (transaction, { userId }) =>
  emitInvalidation(
    transaction,
    [getRoleRoom('advisor')],
    ['ReviewQueue', { type: 'Applicant', id: userId }]
  );

/** Takes or renews the advisor's lease. The first claim puts the document under review. */
export function claimDocument(context, advisor, documentId) {
  return modifyDocument(context, advisor, documentId, async (transaction, document) => {
    const now = transaction.clock.now();
    assertReviewable(document, advisor, now);
    const claimedDocument = await updateDocument(transaction, documentId, {
      status: 'under_review',
      reviewStartedAt: document.reviewStartedAt ?? now,
      holderId: advisor.id,
      leaseExpiresAt: new Date(now.getTime() + LEASE_DURATION_MS),
    });
    if (document.status === 'uploaded') {
      await recordDocumentChange(transaction, advisor, 'document_claimed', document);
    } else if (!getLeaseHolderId(document, now)) {
      emitLeaseChange(transaction, document);
    }
    return claimedDocument;
  });
}

export function releaseDocument(context, advisor, documentId) {
  return modifyDocument(context, advisor, documentId, async (transaction, document) => {
    if (document.holderId !== advisor.id) return;
    await updateDocument(transaction, documentId, NO_LEASE);
    emitLeaseChange(transaction, document);
  });
}

function buildRejection(document, { rejectCode, rejectReason, rejectedPages = [] }) {
  if (rejectedPages.some((pageNumber) => pageNumber > document.pageCount)) {
    throw createValidationError({ rejectedPages: 'invalid' });
  }
  return {
    rejectCode: rejectCode ?? 'other',
    rejectReason: rejectReason || null,
    rejectedPages: [...new Set(rejectedPages)].sort((first, second) => first - second),
  };
}

export function decideDocument(context, advisor, documentId, decision) {
  return modifyDocument(context, advisor, documentId, async (transaction, document) => {
    const now = transaction.clock.now();
    assertReviewable(document, advisor, now);
    const decidedDocument = await updateDocument(transaction, documentId, {
      ...NO_LEASE,
      ...(decision.status === 'rejected' && buildRejection(document, decision)),
      status: decision.status,
      deciderId: advisor.id,
      decidedAt: now,
    });
    await recordDocumentChange(transaction, advisor, `document_${decision.status}`, document);
    return decidedDocument;
  });
}

/** Returns a decided document to review. One received by other means becomes missing again. */
export function reopenDocument(context, advisor, documentId) {
  return modifyDocument(context, advisor, documentId, async (transaction, document) => {
    assertCurrent(document);
    if (!isDecided(document)) throw createDocumentError('document_undecided');
    const reopenedDocument = document.isReceived
      ? await removeVersion(transaction, document, 'deleted')
      : await updateDocument(transaction, documentId, {
          ...NO_REJECTION,
          status: 'under_review',
          reviewStartedAt: transaction.clock.now(),
          deciderId: null,
          decidedAt: null,
        });
    await recordDocumentChange(transaction, advisor, 'document_reopened', document, {
      isUndo: isUndo(document, advisor.id, transaction.clock.now()),
    });
    return reopenedDocument;
  });
}

export function markReceived(context, advisor, { userId, requirementId }) {
  return modifyUserDocuments(context, userId, async (transaction) => {
    const item = await getChecklistItem(transaction, userId, requirementId);
    if (item.document?.isReceived) return item.document;
    const document = await addVersion(transaction, {
      userId,
      requirementId,
      isReceived: true,
      status: 'accepted',
      deciderId: advisor.id,
      decidedAt: transaction.clock.now(),
    });
    await recordDocumentChange(transaction, advisor, 'document_received', document);
    return document;
  });
}
