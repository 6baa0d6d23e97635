import { and, eq, sql } from 'drizzle-orm';
import { documents, isWaiting, queueCounts } from './tables.js';

const listWaitingDocuments = ({ db }, userId) =>
  db
    .select({ requirementId: documents.requirementId, isResent: documents.isResent })
    .from(documents)
    .where(and(eq(documents.userId, userId), isWaiting));

function listCountDeltas(rowsBefore, rowsAfter) {
  const getDelta = (matches) =>
    rowsAfter.filter(matches).length - rowsBefore.filter(matches).length;
  const requirementIds = new Set([...rowsBefore, ...rowsAfter].map((row) => row.requirementId));
  // Sorted, so that concurrent transactions lock the counters in the same order.
  return [...requirementIds]
    .sort()
    .map((requirementId) => ({
      requirementId,
      waitingCount: getDelta((row) => row.requirementId === requirementId),
      resentCount: getDelta((row) => row.requirementId === requirementId && row.isResent),
    }))
    .filter((delta) => delta.waitingCount !== 0 || delta.resentCount !== 0);
}

/** Runs `change()` and applies its effect on the user's waiting documents to `queue_counts`. */
export async function trackQueueCounts(transaction, userId, change) {
  const rowsBefore = await listWaitingDocuments(transaction, userId);
  const result = await change();
  const deltas = listCountDeltas(rowsBefore, await listWaitingDocuments(transaction, userId));
  if (deltas.length > 0) {
    await transaction.db
      .insert(queueCounts)
      .values(deltas)
      .onConflictDoUpdate({
        target: queueCounts.requirementId,
        set: {
          waitingCount: sql`${queueCounts.waitingCount} + excluded.waiting_count`,
          resentCount: sql`${queueCounts.resentCount} + excluded.resent_count`,
        },
      });
  }
  return result;
}
