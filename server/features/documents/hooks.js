import { getAdmissionOutcome } from '@larkway/domain/enrollment';
import { eq } from 'drizzle-orm';
import { emitInvalidation, getRoleRoom } from '../../platform/realtime/emit.js';
import { getAdmissionStatuses, loadAdmission } from '../admissions/admission.js';
import { documentRequirements } from '../college/tables.js';
import { listChecklistItems } from './checklist.js';
import { releaseFiles } from './storedFiles.js';
import { documents } from './tables.js';
import { modifyUserDocuments, updateDocument } from './versions.js';

const ADMISSION_ACTIONS = [
  'application_started',
  'program_chosen',
  'application_declined',
  'application_withdrawn',
  'enrollment_withdrawn',
];

/**
 * Moves the user's documents to the chosen program's requirements of the same type, and keeps
 * those that nobody needs at present out of the review queue.
 */
export async function syncDocumentsWithAdmission(transaction, { userId, action }) {
  if (!ADMISSION_ACTIONS.includes(action)) return;
  const rows = await transaction.db
    .select({ id: documents.id, type: documentRequirements.type })
    .from(documents)
    .innerJoin(documentRequirements, eq(documentRequirements.id, documents.requirementId))
    .where(eq(documents.userId, userId));
  if (rows.length === 0) return;

  const items = await listChecklistItems(transaction, userId);
  const outcome = getAdmissionOutcome(
    getAdmissionStatuses(await loadAdmission(transaction, userId))
  );
  await modifyUserDocuments(transaction, userId, async () => {
    for (const { id, type } of rows) {
      const requirementId = items.find((item) => item.requirement.type === type)?.requirement.id;
      const isRequested = Boolean(requirementId) && !outcome;
      await updateDocument(transaction, id, { requirementId, isRequested });
    }
  });
}

export function eraseUserDocuments(transaction, { user }) {
  return modifyUserDocuments(transaction, user.id, async ({ db }) => {
    const rows = await db.delete(documents).where(eq(documents.userId, user.id)).returning();
    await releaseFiles(transaction, rows);
    emitInvalidation(transaction, [getRoleRoom('advisor')], ['ReviewQueue']);
  });
}
