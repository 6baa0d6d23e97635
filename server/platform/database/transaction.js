import { createQueryBuilder } from './connection.js';

const queryBuildersByClient = new WeakMap();

// On a pool, Drizzle never releases the client if BEGIN fails, so outages would exhaust the pool.
async function runClientTransaction(pool, callback) {
  const client = await pool.connect();
  try {
    if (!queryBuildersByClient.has(client)) {
      queryBuildersByClient.set(client, createQueryBuilder(client));
    }
    return await queryBuildersByClient.get(client).transaction(callback);
  } finally {
    client.release();
  }
}

/**
 * Runs `callback(transaction)`, where `transaction` is a copy of `context` whose queries, jobs and
 * socket events commit together. A nested call joins the outer transaction.
 */
export async function runTransaction(context, callback) {
  if (context.commitCallbacks) return callback(context);

  const commitCallbacks = [];
  const result = await runClientTransaction(context.pool, (db) =>
    callback({ ...context, db, commitCallbacks })
  );
  for (const commitCallback of commitCallbacks) {
    await runCommitCallback(context, commitCallback);
  }
  return result;
}

// The change is already stored, so a failure here must not be reported as the change failing.
async function runCommitCallback(context, callback) {
  try {
    await callback(context);
  } catch (error) {
    context.logger.error({ error }, 'After-commit callback failed');
  }
}

/** Runs `callback(rootContext)` after the current transaction commits, or at once outside one. */
export function runAfterCommit(context, callback) {
  if (context.commitCallbacks) context.commitCallbacks.push(callback);
  else runCommitCallback(context, callback);
}
