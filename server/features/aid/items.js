import { and, eq, not } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import { ApiError, requireFound } from '../../platform/errors.js';
import { recordApplicantChange } from '../activity/service.js';
import { lockOpenAdmission } from '../admissions/openAdmission.js';
import { syncRows } from '../college/file/syncRows.js';
import { aidItemCompletions, aidItems } from './tables.js';

export const createNotManualError = () =>
  new ApiError(409, 'not_manual', 'Completion follows the linked task and cannot be set directly.');

export async function syncAidItems(transaction, { file, changes }) {
  const rows = file.aidChecklist.map(({ key, title, document }, sortIndex) => ({
    key,
    title,
    documentType: document ?? null,
    sortIndex,
  }));
  await syncRows(transaction, aidItems, rows, changes);
}

function writeCompletion({ db, clock }, applicationId, itemId, done) {
  if (done) {
    return db
      .insert(aidItemCompletions)
      .values({ applicationId, itemId, doneAt: clock.now() })
      .onConflictDoNothing();
  }
  return db
    .delete(aidItemCompletions)
    .where(
      and(
        eq(aidItemCompletions.applicationId, applicationId),
        eq(aidItemCompletions.itemId, itemId)
      )
    );
}

export function setAidItemDone(context, userId, itemId, done) {
  return runTransaction(context, async (transaction) => {
    const [item] = await transaction.db
      .select()
      .from(aidItems)
      .where(and(eq(aidItems.id, itemId), not(aidItems.isArchived)));
    if (requireFound(item).documentType) throw createNotManualError();
    const { application } = await lockOpenAdmission(transaction, userId);
    const { rowCount } = await writeCompletion(transaction, application.id, itemId, done);
    if (rowCount === 0) return;
    await recordApplicantChange(transaction, {
      userId,
      actorId: userId,
      action: 'aid_item_ticked',
      detail: { itemId, done },
    });
  });
}
