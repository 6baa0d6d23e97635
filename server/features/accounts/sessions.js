import { and, eq, isNull, lt, lte, ne, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { ApiError } from '../../platform/errors.js';
import { disconnectRooms, getSessionRoom } from '../../platform/realtime/emit.js';
import { sessions, users } from './tables.js';
import { createUnauthorizedError, signToken, TOKEN_LIFETIMES_MS, verifyToken } from './tokens.js';
import { findUser, userColumns } from './users.js';

const selectSessionUser = definePreparedQuery('session_user', (db) =>
  db
    .select(userColumns)
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.id, sql.placeholder('sessionId')), isNull(users.deactivatedAt)))
);

async function getSessionUser(context, sessionId) {
  const [user] = await selectSessionUser(context, { sessionId });
  if (!user) throw createUnauthorizedError();
  return user;
}

/** Reads the session on every call, so a revocation or a role change applies at once. */
export async function authenticateAccessToken(context, accessToken) {
  const { sessionId } = verifyToken(context, 'access', accessToken);
  return { user: await getSessionUser(context, sessionId), sessionId };
}

const getSessionExpiry = ({ clock }) =>
  new Date(clock.now().getTime() + TOKEN_LIFETIMES_MS.refresh);

async function issueTokens(context, sessionId, generation) {
  const user = await getSessionUser(context, sessionId);
  return {
    accessToken: signToken(context, 'access', { sessionId, generation }),
    refreshToken: signToken(context, 'refresh', { sessionId, generation, userId: user.id }),
    user,
  };
}

/** Returns `{ accessToken, refreshToken, user }`. */
export async function createSession(context, userId) {
  const [session] = await context.db
    .insert(sessions)
    .values({ userId, expiresAt: getSessionExpiry(context) })
    .returning();
  return issueTokens(context, session.id, 1);
}

/**
 * Exchanges a refresh token for the next generation. A token stays valid until its successor is
 * exchanged, so a lost response can be retried. Reuse after that indicates theft and ends the session.
 */
export async function refreshSession(context, refreshToken) {
  const { sessionId, generation, userId } = verifyToken(context, 'refresh', refreshToken);
  const [session] = await context.db
    .update(sessions)
    .set({ usedGeneration: generation, expiresAt: getSessionExpiry(context) })
    .where(and(eq(sessions.id, sessionId), lte(sessions.usedGeneration, generation)))
    .returning();
  if (session) return issueTokens(context, sessionId, generation + 1);

  await revokeSession(context, sessionId);
  if (await findUser(context, userId)) throw createUnauthorizedError();
  // The distinct code makes each of the user's phones erase the account's drafts and unsent files.
  throw new ApiError(401, 'account_deleted', 'The account of this token was deleted.');
}

async function revokeMatchingSessions(context, condition) {
  const revokedSessions = await context.db.delete(sessions).where(condition).returning();
  disconnectRooms(
    context,
    revokedSessions.map((session) => getSessionRoom(session.id))
  );
}

export const revokeSession = (context, sessionId) =>
  revokeMatchingSessions(context, eq(sessions.id, sessionId));

export const revokeUserSessions = (context, userId) =>
  revokeMatchingSessions(context, eq(sessions.userId, userId));

export const revokeOtherSessions = (context, userId, sessionId) =>
  revokeMatchingSessions(context, and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));

export const revokeExpiredSessions = (context) =>
  revokeMatchingSessions(context, lt(sessions.expiresAt, context.clock.now()));
