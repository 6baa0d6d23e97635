import { getAdmissionOutcome } from '@larkway/domain/enrollment';
import { desc, eq } from 'drizzle-orm';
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
 * Returns the id of the requirement in `items` that `row` belongs under, if any. When a type has
 * versions under several programs, the chosen program's own count, or else the latest of `rows`.
 */
function findTargetRequirementId(row, rows, items) {
  const targetId = items.find((item) => item.requirement.type === row.type)?.requirement.id;
  const sourceRow =
    rows.find(({ requirementId }) => requirementId === targetId) ??
    rows.find(({ type }) => type === row.type);
  return row.requirementId === sourceRow.requirementId ? targetId : undefined;
}

/**
 * Moves the user's documents to the chosen program's requirements of the same type, and keeps
 * those that nobody needs at present out of the review queue.
 */
export async function syncDocumentsWithAdmission(transaction, { userId, action }) {
  if (!ADMISSION_ACTIONS.includes(action)) return;
  const rows = await transaction.db
    .select({
      id: documents.id,
      requirementId: documents.requirementId,
      type: documentRequirements.type,
    })
    .from(documents)
    .innerJoin(documentRequirements, eq(documentRequirements.id, documents.requirementId))
    .where(eq(documents.userId, userId))
    .orderBy(desc(documents.uploadedAt));
  if (rows.length === 0) return;

  const items = await listChecklistItems(transaction, userId);
  const outcome = getAdmissionOutcome(
    getAdmissionStatuses(await loadAdmission(transaction, userId))
  );
  await modifyUserDocuments(transaction, userId, async () => {
    for (const row of rows) {
      const requirementId = findTargetRequirementId(row, rows, items);
      const isRequested = Boolean(requirementId) && !outcome;
      await updateDocument(transaction, row.id, { requirementId, isRequested });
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
