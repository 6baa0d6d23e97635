import { runTransaction } from '../../platform/database/transaction.js';
import { consumeCode, deleteUserCodes, enqueueCodeMail, verifyCode } from './codes.js';
import { codeRequestLimit } from './limits.js';
import { assertPassword, hashPassword } from './passwords.js';
import { createSession } from './sessions.js';
import { insertUser, updateAccount } from './users.js';

export async function registerApplicant(context, { email, password, language }) {
  const passwordHash = await hashPassword(password);
  return runTransaction(context, async (transaction) => {
    const user = await insertUser(transaction, {
      role: 'applicant',
      email,
      passwordHash,
      language,
    });
    await enqueueCodeMail(transaction, 'confirm_email', user);
    return createSession(transaction, user.id);
  });
}

export async function resendConfirmationCode(context, user) {
  if (user.emailConfirmed) return;
  await codeRequestLimit.consume(context, user.email);
  await runTransaction(context, (transaction) =>
    enqueueCodeMail(transaction, 'confirm_email', user)
  );
}

export async function confirmEmail(context, user, code) {
  if (user.emailConfirmed) return user;
  const record = await verifyCode(context, 'confirm_email', user.email, code);
  return runTransaction(context, async (transaction) => {
    await consumeCode(transaction, record);
    return updateAccount(transaction, user.id, { emailConfirmed: true });
  });
}

export async function changeEmail(context, user, { email, password }) {
  await assertPassword(context, user, password);
  if (email === user.email) return user;
  await codeRequestLimit.consume(context, user.id);
  return runTransaction(context, async (transaction) => {
    await deleteUserCodes(transaction, user.id);
    const updatedUser = await updateAccount(transaction, user.id, { email, emailConfirmed: false });
    await enqueueCodeMail(transaction, 'confirm_email', updatedUser);
    return updatedUser;
  });
}
