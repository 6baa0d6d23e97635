import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/errors.js';
import { runHooks } from '../../platform/hooks.js';
import { consumeCode, enqueueCodeMail, verifyCode } from './codes.js';
import { codeRequestLimit, passwordAttemptLimit } from './limits.js';
import { createSession, revokeOtherSessions, revokeUserSessions } from './sessions.js';
import { users } from './tables.js';
import { findAccountByEmail } from './users.js';

export const hashPassword = (password) => hash(password);

/** Returns the active account that has this email and password, or null. */
async function verifyCredentials(context, email, password) {
  await passwordAttemptLimit.consume(context, email);
  const account = await findAccountByEmail(context, email);
  if (!account || account.deactivatedAt) {
    // Equal work in both branches keeps response time from revealing whether the account exists.
    await hashPassword(password);
    return null;
  }
  if (!(await verify(account.passwordHash, password))) return null;
  await passwordAttemptLimit.reset(context, email);
  return account;
}

export async function logIn(context, { email, password }) {
  const account = await verifyCredentials(context, email, password);
  if (!account) throw new ApiError(401, 'invalid_credentials', 'The email or password is wrong.');
  return createSession(context, account.id);
}

export async function assertPassword(context, user, password) {
  if (!(await verifyCredentials(context, user.email, password))) {
    throw new ApiError(403, 'wrong_password', 'The password is wrong.', {
      password: 'wrong_password',
    });
  }
}

const storePasswordHash = ({ db }, userId, passwordHash) =>
  db.update(users).set({ passwordHash }).where(eq(users.id, userId));

export async function changePassword(context, user, sessionId, { password, newPassword }) {
  if (!(await verifyCredentials(context, user.email, password))) {
    // A retry after a lost response finds newPassword already stored. This counts as an attempt too.
    await assertPassword(context, user, newPassword);
  }
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(context, async (transaction) => {
    await storePasswordHash(transaction, user.id, passwordHash);
    await revokeOtherSessions(transaction, user.id, sessionId);
  });
}

export async function requestPasswordReset(context, email) {
  await codeRequestLimit.consume(context, email);
  const account = await findAccountByEmail(context, email);
  if (!account || account.deactivatedAt) return;
  await runTransaction(context, (transaction) =>
    enqueueCodeMail(transaction, 'reset_password', account)
  );
}

// An unconfirmed address may be a typo, so the code alone could reach a stranger.
function assertBirthDateMatches(account, dob) {
  if (account.emailConfirmed || !account.dob || account.dob === dob) return;
  const code = dob ? 'dob_mismatch' : 'dob_required';
  const message = "The email is unconfirmed, so dob must equal the profile's date of birth.";
  throw new ApiError(400, code, message, { dob: code });
}

export async function resetPassword(context, { email, code, password, dob }) {
  const record = await verifyCode(context, 'reset_password', email, code);
  const account = await findAccountByEmail(context, email);
  assertBirthDateMatches(account, dob);
  const passwordHash = await hashPassword(password);
  await passwordAttemptLimit.reset(context, email);
  return runTransaction(context, async (transaction) => {
    await consumeCode(transaction, record);
    await storePasswordHash(transaction, account.id, passwordHash);
    await revokeUserSessions(transaction, account.id);
    await runHooks(transaction, 'onPasswordReset', { user: account });
    return createSession(transaction, account.id);
  });
}
