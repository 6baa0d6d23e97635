import { DEFAULT_LANGUAGE } from '@larkway/domain/languages';
import { runTransaction } from '../../platform/database/transaction.js';
import { ApiError } from '../../platform/errors.js';
import { runHooks } from '../../platform/hooks.js';
import { consumeCode, createCodeRecord, sendCodeMail, verifyCode } from './codes.js';
import { hashPassword } from './passwords.js';
import { createSession, revokeUserSessions } from './sessions.js';
import { findAccountByEmail, insertUser, updateAccount } from './users.js';

/** Sends the mail directly, without the queue, so that the operator sees a delivery failure. */
export async function inviteStaff(context, email, invitedRole) {
  const record = await createCodeRecord(context, {
    purpose: 'invitation',
    email,
    invitedRole,
    language: DEFAULT_LANGUAGE,
  });
  await sendCodeMail(context, { codeId: record.id });
}

export async function acceptInvitation(context, { email, code, password, language }) {
  const record = await verifyCode(context, 'invitation', email, code);
  const account = await findAccountByEmail(context, email);
  if (account && !account.emailConfirmed) {
    const message = 'An account with this email exists and must confirm it first.';
    throw new ApiError(409, 'email_unconfirmed', message);
  }
  const values = {
    email,
    language,
    role: record.invitedRole,
    passwordHash: await hashPassword(password),
    emailConfirmed: true,
    deactivatedAt: null,
  };
  return runTransaction(context, async (transaction) => {
    await consumeCode(transaction, record);
    const user = account
      ? await updateAccount(transaction, account.id, values)
      : await insertUser(transaction, values);
    await revokeUserSessions(transaction, user.id);
    await runHooks(transaction, 'onStaffJoined', { user });
    return createSession(transaction, user.id);
  });
}
