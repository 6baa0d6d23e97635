import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import { createValidationError } from '../../platform/errors.js';
import { idempotencyKeys } from './tables.js';

const KEY_PATTERN = /^[\x20-\x7e]{1,200}$/;

/** Declares the optional Idempotency-Key header and sets `req.idempotencyKey`, scoped to the path. */
export function acceptIdempotencyKey() {
  const middleware = (req, res, next) => {
    const header = req.get('idempotency-key');
    if (header !== undefined && !KEY_PATTERN.test(header)) {
      throw createValidationError({ 'Idempotency-Key': 'invalid' });
    }
    req.idempotencyKey = header && `${req.path} ${header}`;
    next();
  };
  return Object.assign(middleware, { declaration: { acceptsIdempotencyKey: true } });
}

/**
 * Runs `create(transaction)` at most once per user and key, and returns its result on every call.
 * The result is stored as JSON, so it must be an object of ids, such as `{ documentId }`.
 */
export function runIdempotently(context, userId, key, create) {
  return runTransaction(context, async (transaction) => {
    if (!key) return create(transaction);
    const { db } = transaction;
    const matchesKey = and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));

    // A concurrent request with the same key blocks on this insert until the first one commits.
    const { rowCount } = await db
      .insert(idempotencyKeys)
      .values({ userId, key })
      .onConflictDoNothing();
    if (rowCount === 0) {
      const [storedRow] = await db.select().from(idempotencyKeys).where(matchesKey);
      return storedRow.result;
    }
    const result = await create(transaction);
    await db.update(idempotencyKeys).set({ result }).where(matchesKey);
    return result;
  });
}
