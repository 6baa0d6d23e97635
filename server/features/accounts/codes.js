import { createHmac, randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@larkway/domain/accounts';
import { DAY_MS, HOUR_MS } from '@larkway/domain/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { ApiError } from '../../platform/errors.js';
import { enqueueJob } from '../../platform/jobs/queue.js';
import { composeCodeMail } from './codeMail.js';
import { codes } from './tables.js';

const MAX_ATTEMPTS = 5;
const LIFETIMES_MS = { confirm_email: DAY_MS, reset_password: HOUR_MS, invitation: 7 * DAY_MS };

const hashCode = ({ config }, codeId, code) =>
  createHmac('sha256', config.tokenSecret).update(`${codeId}:${code}`).digest('hex');

const createInvalidCodeError = () =>
  new ApiError(400, 'invalid_code', 'The code is wrong, expired or already used.', {
    code: 'invalid_code',
  });

/** Stores a code record without a code, replacing any earlier one for that email and purpose. */
export async function createCodeRecord({ db, clock }, values) {
  const expiresAt = new Date(clock.now().getTime() + LIFETIMES_MS[values.purpose]);
  const row = { ...values, expiresAt, codeHash: null, attemptCount: 0 };
  const [record] = await db
    .insert(codes)
    .values(row)
    .onConflictDoUpdate({ target: [codes.email, codes.purpose], set: row })
    .returning();
  return record;
}

/** Generates the code at send time, so that its plain text is never stored, not even in the queue. */
export async function sendCodeMail(context, { codeId }) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const [record] = await context.db
    .update(codes)
    .set({ codeHash: hashCode(context, codeId, code) })
    .where(eq(codes.id, codeId))
    .returning();
  if (record) await context.mailer.sendMail(composeCodeMail(record, code));
}

export async function enqueueCodeMail(context, purpose, { id: userId, email, language }) {
  const { id: codeId } = await createCodeRecord(context, { purpose, userId, email, language });
  await enqueueJob(context, 'sendCodeMail', { codeId }, { jobKey: `code:${codeId}` });
}

/** Returns the record that `code` matches. Call it outside a transaction, so a failed attempt counts. */
export async function verifyCode(context, purpose, email, code) {
  const [record] = await context.db
    .update(codes)
    .set({ attemptCount: sql`${codes.attemptCount} + 1` })
    .where(
      and(
        eq(codes.email, email),
        eq(codes.purpose, purpose),
        lt(codes.attemptCount, MAX_ATTEMPTS),
        gt(codes.expiresAt, context.clock.now())
      )
    )
    .returning();
  if (!record || record.codeHash !== hashCode(context, record.id, code)) {
    throw createInvalidCodeError();
  }
  return record;
}

/** Deletes a verified record. Of two concurrent requests with the same code, the second throws. */
export async function consumeCode({ db }, record) {
  const { rowCount } = await db.delete(codes).where(eq(codes.id, record.id));
  if (rowCount === 0) throw createInvalidCodeError();
}

export const deleteUserCodes = ({ db }, userId) => db.delete(codes).where(eq(codes.userId, userId));

export const deleteExpiredCodes = ({ db, clock }) =>
  db.delete(codes).where(lt(codes.expiresAt, clock.now()));
