import { normalizeSearchText } from '@larkway/domain/names';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { isUniqueViolation } from '../../platform/database/queries.js';
import { ApiError, requireFound } from '../../platform/errors.js';
import { emitInvalidation, getUserRoom } from '../../platform/realtime/emit.js';
import { users } from './tables.js';

const { passwordHash, searchName, publicSearchName, deactivatedAt, ...publicColumns } =
  getTableColumns(users);

/** The columns of the User record, as `req.user` and `GET /me` hold it. */
export const userColumns = publicColumns;

export async function findUser({ db }, userId) {
  const [user] = await db.select(userColumns).from(users).where(eq(users.id, userId));
  return user;
}

/** Returns the whole row, with the password hash. */
export async function findAccountByEmail({ db }, email) {
  const [account] = await db.select().from(users).where(eq(users.email, email));
  return account;
}

/**
 * Locks the user's row until the transaction ends and returns the user. Every change to a user's
 * admissions records takes this lock first, which serializes them.
 */
export async function lockUser({ db }, userId) {
  const [user] = await db
    .select(userColumns)
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return requireFound(user);
}

function rethrowDuplicateEmail(error) {
  if (!isUniqueViolation(error)) throw error;
  throw new ApiError(409, 'email_taken', 'An account with this email exists.', {
    email: 'email_taken',
  });
}

export async function insertUser({ db, clock }, values) {
  const [user] = await db
    .insert(users)
    .values({ ...values, createdAt: clock.now() })
    .returning(userColumns)
    .catch(rethrowDuplicateEmail);
  return user;
}

/** Stores `values`, refreshes the user's open apps, and returns the user. */
export async function updateAccount(context, userId, values) {
  const [user] = await context.db
    .update(users)
    .set(values)
    .where(eq(users.id, userId))
    .returning(userColumns)
    .catch(rethrowDuplicateEmail);
  emitInvalidation(context, [getUserRoom(userId)], ['Me']);
  return user;
}

/** Returns a tsquery in which each word of `searchText` is a prefix of a word in the user's names. */
export const buildNameQuery = (searchText) =>
  normalizeSearchText(searchText)
    .split(' ')
    .filter(Boolean)
    .map((word) => `'${word.replaceAll('\\', '\\\\')}':*`)
    .join(' & ');

/** `nameQuery` is a result of buildNameQuery, or a placeholder for one. */
export const matchNameQuery = (column, nameQuery) =>
  sql`to_tsvector('simple', ${column}) @@ to_tsquery('simple', ${nameQuery})`;

export const matchUserName = (searchText) =>
  matchNameQuery(users.searchName, buildNameQuery(searchText));
