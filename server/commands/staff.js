import { isStaff } from '@larkway/domain/roles';
import { and, eq, not } from 'drizzle-orm';
import { inviteStaff } from '../features/accounts/invitations.js';
import { revokeUserSessions } from '../features/accounts/sessions.js';
import { codes } from '../features/accounts/tables.js';
import { findAccountByEmail, updateAccount } from '../features/accounts/users.js';
import { courses } from '../features/college/tables.js';
import { runTransaction } from '../platform/database/transaction.js';
import { OperatorError } from '../platform/errors.js';
import { createReportingMailer } from './mail.js';

export async function sendInvitation(context, email, role) {
  await inviteStaff({ ...context, mailer: createReportingMailer(context.mailer) }, email, role);
  return `Invited ${email} as ${role}.`;
}

async function cancelInvitation({ db }, email) {
  const { rowCount } = await db
    .delete(codes)
    .where(and(eq(codes.email, email), eq(codes.purpose, 'invitation')));
  if (rowCount === 0) throw new OperatorError(`${email} has no staff account or invitation.`);
  return `Cancelled the invitation of ${email}.`;
}

async function deactivateAccount(transaction, { id, email, deactivatedAt }) {
  const { db, clock } = transaction;
  await updateAccount(transaction, id, { deactivatedAt: deactivatedAt ?? clock.now() });
  await revokeUserSessions(transaction, id);
  // An unused invitation would reactivate the account.
  await db.delete(codes).where(eq(codes.email, email));
  const taughtCourses = await db
    .select({ key: courses.key })
    .from(courses)
    .where(and(eq(courses.instructorEmail, email), not(courses.isArchived)))
    .orderBy(courses.key);
  const reminders = taughtCourses.map(({ key }) => `Name another instructor for ${key}.`);
  return [`Deactivated ${email}.`, ...reminders].join('\n');
}

/** Ends a staff member's access at once and keeps their records. A new invitation restores it. */
export function deactivateStaff(context, email) {
  return runTransaction(context, async (transaction) => {
    const account = await findAccountByEmail(transaction, email);
    return account && isStaff(account)
      ? deactivateAccount(transaction, account)
      : cancelInvitation(transaction, email);
  });
}
