import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { defineFactsQuery, selectJsonRecord } from '../../platform/database/facts.js';
import { definePreparedQuery } from '../../platform/database/queries.js';
import { requireFound } from '../../platform/errors.js';
import { buildPage } from '../../platform/paging.js';
import { isConversationMembership, isOwnMembership } from './access.js';
import {
  getConversationFields,
  getPageLimit,
  selectUnreadCount,
  serializeConversation,
} from './records.js';
import { conversationMembers, conversations } from './tables.js';

const PAGE_SIZE = 30;
const FIRST_PAGE_CURSOR = ['infinity', '00000000-0000-0000-0000-000000000000'];

const selectOwnConversations = (db, fields, condition) =>
  db
    .select(fields)
    .from(conversationMembers)
    .innerJoin(conversations, isConversationMembership)
    .where(and(isOwnMembership, condition));

/** Takes the parameters `userId` and `conversationId`. */
export const conversationFacts = {
  conversation: (db) =>
    selectOwnConversations(
      db,
      selectJsonRecord(getConversationFields(db)),
      eq(conversations.id, sql.placeholder('conversationId'))
    ),
};

const selectConversation = defineFactsQuery('conversation', conversationFacts);

export async function getConversation(context, userId, conversationId) {
  const { conversation } = await selectConversation(context, { userId, conversationId });
  return serializeConversation(requireFound(conversation));
}

function selectPage(db, condition) {
  const cursor = sql`(${sql.placeholder('cursorInstant')}, ${sql.placeholder('cursorId')})`;
  const followsCursor = sql`(${conversations.lastMessageAt}, ${conversations.id}) < ${cursor}`;
  return selectOwnConversations(db, getConversationFields(db), and(followsCursor, condition))
    .orderBy(desc(conversations.lastMessageAt), desc(conversations.id))
    .limit(getPageLimit(PAGE_SIZE));
}

const PAGE_QUERIES = {
  all: definePreparedQuery('conversation_page', (db) => selectPage(db)),
  unread: definePreparedQuery('unread_conversation_page', (db) =>
    selectPage(db, gt(selectUnreadCount(db), 0))
  ),
};

/** Lists the user's conversations, the most recently active first. */
export async function listConversations(context, userId, { filter, cursor = FIRST_PAGE_CURSOR }) {
  const [cursorInstant, cursorId] = cursor;
  const rows = await PAGE_QUERIES[filter](context, { userId, cursorInstant, cursorId });
  return buildPage(rows, {
    pageSize: PAGE_SIZE,
    getSortKey: ({ lastMessageAt, id }) => [lastMessageAt, id],
    serializeRow: serializeConversation,
  });
}
