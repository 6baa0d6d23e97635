import { runTransaction } from '../database/transaction.js';

// Bounds how long a backlog delays the other periodic tasks.
const TIME_LIMIT_MS = 10_000;

/**
 * Calls `processBatch(transaction)` until it returns false or the time limit passes. Each batch
 * commits alone, so a crash loses no finished work and leaves no lock.
 */
export async function runBatches(context, processBatch) {
  const stopTime = performance.now() + TIME_LIMIT_MS;
  let hasMore = true;
  while (hasMore && performance.now() < stopTime) {
    hasMore = await runTransaction(context, processBatch);
  }
}
