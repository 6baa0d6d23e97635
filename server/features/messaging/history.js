import { MESSAGE_PAGE_SIZE } from '@larkway/domain/messages';
import { and, desc, eq, exists, gt, lt, lte, sql } from 'drizzle-orm';
import { defineFactsQuery, selectJsonRecord } from '../../platform/database/facts.js';
import { requireFound } from '../../platform/errors.js';
import { buildPage } from '../../platform/paging.js';
import { isOwnMembership } from './access.js';
import { conversationFacts } from './conversations.js';
import { getPageLimit, messageFields, serializeConversation, serializeMessage } from './records.js';
import { conversationMembers, messages } from './tables.js';

const MAX_SEQUENCE = 2 ** 31 - 1;

const conversationIdParameter = sql.placeholder('conversationId');
const afterParameter = sql.placeholder('after');

/** A fact: a page of the conversation's messages that match `condition`, the newest first. */
const defineMessagesFact = (condition, orderColumn) => (db) =>
  sql`to_json(array${db
    .select(selectJsonRecord(messageFields))
    .from(messages)
    .where(and(eq(messages.conversationId, conversationIdParameter), condition))
    .orderBy(desc(orderColumn))
    .limit(getPageLimit(MESSAGE_PAGE_SIZE))})`;

const selectMessagePage = defineFactsQuery('message_page', {
  isMember: (db) =>
    exists(
      db
        .select()
        .from(conversationMembers)
        .where(
          and(eq(conversationMembers.conversationId, conversationIdParameter), isOwnMembership)
        )
    ),
  rows: defineMessagesFact(lt(messages.sequence, sql.placeholder('before')), messages.sequence),
});

// One statement reads one snapshot, so the messages agree with the conversation's sequence.
const selectChanges = defineFactsQuery('conversation_changes', {
  ...conversationFacts,
  createdRows: defineMessagesFact(gt(messages.sequence, afterParameter), messages.sequence),
  deletedRows: defineMessagesFact(
    and(gt(messages.deletedSequence, afterParameter), lte(messages.sequence, afterParameter)),
    messages.deletedSequence
  ),
});

const buildMessagePage = (rows) =>
  buildPage(rows, {
    pageSize: MESSAGE_PAGE_SIZE,
    getSortKey: ({ sequence }) => [sequence],
    serializeRow: serializeMessage,
  });

/** Lists messages, the newest first, starting at `cursor` or else below the sequence `before`. */
export async function listMessages(context, userId, conversationId, query) {
  const before = query.cursor?.[0] ?? query.before ?? MAX_SEQUENCE;
  const { isMember, rows } = await selectMessagePage(context, { userId, conversationId, before });
  requireFound(isMember);
  return buildMessagePage(rows);
}

/**
 * Returns the conversation, and as `items` the messages created or deleted after the sequence
 * `after`. If those exceed a page, `isReset` is true and `items` is the newest page instead.
 */
export async function listChanges(context, userId, conversationId, after = 0) {
  const facts = await selectChanges(context, { userId, conversationId, after });
  const conversation = serializeConversation(requireFound(facts.conversation));
  const createdPage = buildMessagePage(facts.createdRows);
  const deletedPage = buildMessagePage(facts.deletedRows);
  if (after === 0 || createdPage.next) return { conversation, ...createdPage, isReset: true };
  if (deletedPage.next) return listChanges(context, userId, conversationId);
  const items = [...createdPage.items, ...deletedPage.items];
  return { conversation, items, next: null, isReset: false };
}
