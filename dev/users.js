import { hashPassword } from '../server/features/accounts/passwords.js';
import { insertUser } from '../server/features/accounts/users.js';
import { authenticateAccessToken, createSession } from '../server/features/accounts/sessions.js';
import { signToken } from '../server/features/accounts/tokens.js';
import { runHooks } from '../server/platform/hooks.js';
import { createApiClient } from './apiClient.js';

const passwordHashes = new Map();

/**
 * Creates an account with a confirmed email and a profile, for sample data and tests.
 * Returns the User record with its `password` and an `api` client whose token follows the clock.
 */
export async function createSignedInUser({ context, url }, { role, email, password, ...profile }) {
  if (!passwordHashes.has(password)) passwordHashes.set(password, await hashPassword(password));
  const passwordHash = passwordHashes.get(password);
  const account = await insertUser(context, { role, email, passwordHash, emailConfirmed: true });
  if (role !== 'applicant') await runHooks(context, 'onStaffJoined', { user: account });

  const { accessToken } = await createSession(context, account.id);
  const { sessionId } = await authenticateAccessToken(context, accessToken);
  const getAccessToken = () => signToken(context, 'access', { sessionId });
  const api = createApiClient(url, getAccessToken);
  return { ...(await api.patch('/me', profile)), password, sessionId, getAccessToken, api };
}
