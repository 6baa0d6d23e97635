import { localizeText } from '@larkway/domain/languages';
import { getDisplayName } from '@larkway/domain/names';
import { getNoticeCategory, isCategoryEnabled } from '@larkway/domain/notices';
import { and, desc, eq, inArray, isNull, lt, lte, sql } from 'drizzle-orm';
import { defineFactsQuery } from '../../platform/database/facts.js';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { buildPage } from '../../platform/paging.js';
import { emitInvalidation, emitToRooms, getUserRoom } from '../../platform/realtime/emit.js';
import { users } from '../accounts/tables.js';
import { noticeFacts } from './facts.js';
import { deviceTokens, notices } from './tables.js';

const PAGE_SIZE = 30;
const INSERT_BATCH_SIZE = 500;

const listRooms = (recipients) => recipients.map(({ id }) => getUserRoom(id));

export const invalidateNotices = (context, rooms) =>
  emitInvalidation(context, rooms, ['Notices', 'Dashboard']);

async function insertNoticeBatch(transaction, userIds, notice) {
  const { db } = transaction;
  // The lock keeps an account from being deleted between this query and the insert.
  const recipients = await db
    .select({
      id: users.id,
      notifyDeadlines: users.notifyDeadlines,
      notifyLiveSessions: users.notifyLiveSessions,
    })
    .from(users)
    .where(inArray(users.id, userIds))
    .for('key share');
  if (recipients.length === 0) return;
  await db
    .insert(notices)
    .values(recipients.map(({ id }) => ({ ...notice, userId: id })))
    .onConflictDoNothing();

  const { kind, link } = notice;
  const subscribers = recipients.filter((user) => isCategoryEnabled(user, getNoticeCategory(kind)));
  invalidateNotices(transaction, listRooms(recipients));
  emitToRooms(transaction, listRooms(subscribers), 'notice:new', { kind, link });
}

/**
 * Stores a notice for each user and sends it to the phones of those whose toggle is on.
 * `params.title` is `{ en, es }`. With `mailDelayMs` it is also mailed, after that delay.
 */
export async function createNotices(transaction, userIds, { mailDelayMs, ...fields }) {
  const createdAt = transaction.clock.now();
  const mailAt = mailDelayMs === undefined ? null : new Date(createdAt.getTime() + mailDelayMs);
  for (let index = 0; index < userIds.length; index += INSERT_BATCH_SIZE) {
    const batch = userIds.slice(index, index + INSERT_BATCH_SIZE);
    await insertNoticeBatch(transaction, batch, { ...fields, createdAt, mailAt });
  }
}

const selectNoticePage = definePreparedQuery('notice_page', (db) =>
  db
    .select({ notice: notices, legalName: users.legalName, preferredName: users.preferredName })
    .from(notices)
    .leftJoin(users, eq(users.id, notices.subjectId))
    .where(
      and(
        eq(notices.userId, sql.placeholder('userId')),
        lt(notices.id, sql.placeholder('beforeId'))
      )
    )
    .orderBy(desc(notices.id))
    .limit(PAGE_SIZE + 1)
);

function serializeNotice({ notice, ...subject }, language) {
  const { id, kind, link, createdAt, readAt } = notice;
  const title = localizeText(notice.params.title, language);
  const params = { ...notice.params, title, name: getDisplayName(subject) };
  return { id, kind, link, params, createdAt, readAt };
}

/** Returns one page of the user's notices, newest first. */
export async function listNotices(context, user, [beforeId] = [Number.MAX_SAFE_INTEGER]) {
  const rows = await selectNoticePage(context, { userId: user.id, beforeId });
  return buildPage(rows, {
    pageSize: PAGE_SIZE,
    getSortKey: ({ notice }) => [notice.id],
    serializeRow: (row) => serializeNotice(row, user.language),
  });
}

export const selectNoticeFacts = defineFactsQuery('notice_summary', noticeFacts);

/** Notices after `throughId` stay unread, because the user has not seen them. */
export async function markNoticesRead(context, userId, throughId) {
  const { rowCount } = await context.db
    .update(notices)
    .set({ readAt: context.clock.now() })
    .where(and(eq(notices.userId, userId), lte(notices.id, throughId), isNull(notices.readAt)));
  if (rowCount > 0) invalidateNotices(context, [getUserRoom(userId)]);
}

export const saveDeviceToken = ({ db }, deviceToken) =>
  db
    .insert(deviceTokens)
    .values(deviceToken)
    .onConflictDoUpdate({ target: deviceTokens.sessionId, set: deviceToken });
