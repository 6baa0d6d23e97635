import { runTransaction } from '../../platform/database/transaction.js';
import { requireFound } from '../../platform/errors.js';
import { lockUser } from '../accounts/users.js';
import { recordApplicantChange } from '../activity/service.js';
import { createNotManualError, setAidItemDone } from '../aid/items.js';
import { loadResolvedDeadlines } from './facts.js';
import { deadlineStates } from './tables.js';

export const saveDeadlineState = ({ db }, userId, deadlineId, changes) =>
  db
    .insert(deadlineStates)
    .values({ userId, deadlineId, ...changes })
    .onConflictDoUpdate({
      target: [deadlineStates.userId, deadlineStates.deadlineId],
      set: changes,
    });

/** Returns the deadline as it applies to the user, or throws a 404 if it does not. */
export async function getResolvedDeadline(context, userId, deadlineId) {
  const userDeadlines = await loadResolvedDeadlines(context, userId);
  return requireFound(userDeadlines.find(({ id }) => id === deadlineId));
}

export function setDeadlineDone(context, userId, deadlineId, done) {
  return runTransaction(context, async (transaction) => {
    await lockUser(transaction, userId);
    const deadline = await getResolvedDeadline(transaction, userId, deadlineId);
    if (!deadline.isManual) throw createNotManualError();
    if (deadline.done === done) return;
    if (deadline.linkType === 'aid') {
      await setAidItemDone(transaction, userId, deadline.linkId, done);
      return;
    }
    const doneAt = done ? transaction.clock.now() : null;
    await saveDeadlineState(transaction, userId, deadlineId, { doneAt });
    await recordApplicantChange(transaction, {
      userId,
      actorId: userId,
      action: 'deadline_ticked',
      detail: { deadlineId, done },
    });
  });
}
