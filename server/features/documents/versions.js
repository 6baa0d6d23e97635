import { isDecided } from '@larkway/domain/documents';
import { getAdmissionOutcome } from '@larkway/domain/enrollment';
import { eq } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import { lockUser } from '../accounts/users.js';
import { recordApplicantChange } from '../activity/service.js';
import { getAdmissionStatuses, loadAdmission } from '../admissions/admission.js';
import { getChecklistItem } from './checklist.js';
import { createDocumentError } from './errors.js';
import { trackQueueCounts } from './queueCounts.js';
import { getDocument, getVisibleDocument, listVersions } from './records.js';
import { releaseFiles } from './storedFiles.js';
import { documents } from './tables.js';

export const NO_LEASE = { holderId: null, leaseExpiresAt: null };

/** Runs `change(transaction)` under the user's lock. Every change to documents goes through it. */
export function modifyUserDocuments(context, userId, change) {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    return trackQueueCounts(transaction, userId, () => change(transaction));
  });
}

/** Runs `change(transaction, document)` on the row as it is once its owner is locked. */
export async function modifyDocument(context, actor, documentId, change) {
  const { userId } = await getVisibleDocument(context, actor, documentId);
  return modifyUserDocuments(context, userId, async (transaction) =>
    change(transaction, await getDocument(transaction, documentId))
  );
}

export async function updateDocument({ db }, documentId, changes) {
  const [document] = await db
    .update(documents)
    .set(changes)
    .where(eq(documents.id, documentId))
    .returning();
  return document;
}

export const recordDocumentChange = (transaction, actor, action, document, detail) =>
  recordApplicantChange(transaction, {
    userId: document.userId,
    actorId: actor.id,
    action,
    detail: { documentId: document.id, requirementId: document.requirementId, ...detail },
  });

/** Ends a current version. Only a decided version that is replaced keeps its bytes. */
export async function removeVersion(transaction, document, removal) {
  const keepsFiles = removal === 'replaced' && isDecided(document);
  if (!keepsFiles) await releaseFiles(transaction, [document]);
  return updateDocument(transaction, document.id, {
    ...NO_LEASE,
    isCurrent: false,
    fileKey: keepsFiles ? document.fileKey : null,
    removal,
    removedAt: transaction.clock.now(),
  });
}

/** Inserts `columns` as the current version, replacing the previous one unless that is accepted. */
export async function addVersion(transaction, columns) {
  const { userId, requirementId } = columns;
  const item = await getChecklistItem(transaction, userId, requirementId);
  if (item.status === 'accepted') throw createDocumentError('document_accepted');
  if (item.document) await removeVersion(transaction, item.document, 'replaced');

  const versions = await listVersions(transaction, userId, requirementId);
  const admission = await loadAdmission(transaction, userId);
  const [document] = await transaction.db
    .insert(documents)
    .values({
      ...columns,
      version: versions.length + 1,
      isResent: versions.some((version) => version.status === 'rejected'),
      isRequested: !getAdmissionOutcome(getAdmissionStatuses(admission)),
      uploadedAt: transaction.clock.now(),
    })
    .returning();
  return document;
}

export function deleteDocument(context, user, documentId) {
  return modifyDocument(context, user, documentId, async (transaction, document) => {
    if (document.removal === 'deleted') return;
    if (document.removal === 'replaced') throw createDocumentError('document_replaced');
    if (document.status === 'accepted') throw createDocumentError('document_accepted');
    await removeVersion(transaction, document, 'deleted');
    await recordDocumentChange(transaction, user, 'document_deleted', document);
  });
}
