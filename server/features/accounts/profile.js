import { getPublicName, normalizeSearchText } from '@larkway/domain/names';
import { eq } from 'drizzle-orm';
import { runTransaction } from '../../platform/database/transaction.js';
import { runHooks } from '../../platform/hooks.js';
import { assertPassword } from './passwords.js';
import { revokeUserSessions } from './sessions.js';
import { codes, users } from './tables.js';
import { lockUser, updateAccount } from './users.js';

/** Applies validated `changes` on behalf of `actor`. An `onUserUpdated` hook can veto by throwing. */
export function updateUser(context, actor, userId, changes) {
  return runTransaction(context, async (transaction) => {
    const previousUser = await lockUser(transaction, userId);
    const { legalName, preferredName } = { ...previousUser, ...changes };
    const user = await updateAccount(transaction, userId, {
      ...changes,
      preferredName: preferredName || null,
      searchName: normalizeSearchText(`${legalName ?? ''} ${preferredName ?? ''}`),
      publicSearchName: normalizeSearchText(getPublicName({ legalName, preferredName })),
    });
    await runHooks(transaction, 'onUserUpdated', { actor, previousUser, user });
    return user;
  });
}

/** Deletes the user's row. Foreign keys cascade; `onAccountDeleting` hooks erase everything else. */
export async function deleteAccount(context, user, password) {
  await assertPassword(context, user, password);
  await runTransaction(context, async (transaction) => {
    await lockUser(transaction, user.id);
    await runHooks(transaction, 'onAccountDeleting', { user });
    await revokeUserSessions(transaction, user.id);
    await transaction.db.delete(codes).where(eq(codes.email, user.email));
    await transaction.db.delete(users).where(eq(users.id, user.id));
  });
}
