import { getGifUrl } from '@larkway/domain/gifs';
import { getDisplayName } from '@larkway/domain/names';
import { and, count, desc, eq, gt, isNotNull, isNull, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { selectJsonList, selectJsonRecord } from '../../platform/database/facts.js';
import { users } from '../accounts/tables.js';
import { conversationMembers, conversations, messages } from './tables.js';

const listedMembers = alias(conversationMembers, 'listed_members');

/** Takes the `users` table or an alias of it. */
export const getPersonFields = ({ id, legalName, preferredName, role, avatarUrl }) => ({
  id,
  legalName,
  preferredName,
  role,
  avatarUrl,
});

export const serializePerson = (row) => ({
  id: row.id,
  displayName: getDisplayName(row),
  role: row.role,
  avatarUrl: row.avatarUrl,
});

// Parsing and formatting each instant in JavaScript is the largest cost of serializing a page.
const formatInstant = (column) =>
  sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export const messageFields = {
  id: messages.id,
  conversationId: messages.conversationId,
  senderId: messages.senderId,
  clientId: messages.clientId,
  sequence: messages.sequence,
  kind: messages.kind,
  body: messages.body,
  createdAt: formatInstant(messages.createdAt),
  deletedAt: formatInstant(messages.deletedAt),
};

/** Completes a row of `messageFields` in place, because copying every row of a page is slow. */
export const serializeMessage = (row) =>
  Object.assign(row, { gifUrl: row.kind === 'gif' && !row.deletedAt ? getGifUrl(row.body) : null });

/** Counts the messages that the `conversationMembers` row in scope has not read. */
export const selectUnreadCount = (db) =>
  db
    .select({ value: count() })
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, conversationMembers.conversationId),
        gt(messages.sequence, conversationMembers.readSequence),
        ne(messages.senderId, conversationMembers.userId),
        isNull(messages.deletedAt)
      )
    );

/** The fields of a Conversation record, for `conversations` joined to the viewer's membership. */
export function getConversationFields(db) {
  const members = db
    .select(
      selectJsonList({
        ...getPersonFields(users),
        deliveredSequence: listedMembers.deliveredSequence,
        readSequence: listedMembers.readSequence,
        hasLeft: isNotNull(listedMembers.leftAt),
      })
    )
    .from(listedMembers)
    .innerJoin(users, eq(users.id, listedMembers.userId))
    .where(eq(listedMembers.conversationId, conversations.id));
  const lastMessage = db
    .select(selectJsonRecord(messageFields))
    .from(messages)
    .where(eq(messages.conversationId, conversations.id))
    .orderBy(desc(messages.sequence))
    .limit(sql`1`);
  return {
    id: conversations.id,
    type: conversations.type,
    title: conversations.title,
    sequence: conversations.sequence,
    lastMessageAt: formatInstant(conversations.lastMessageAt),
    members: sql`${members}`,
    lastMessage: sql`${lastMessage}`,
    unreadCount: sql`${selectUnreadCount(db)}::integer`,
  };
}

function serializeMember(row) {
  const { deliveredSequence, readSequence, hasLeft } = row;
  return Object.assign(serializePerson(row), { deliveredSequence, readSequence, hasLeft });
}

export function serializeConversation(row) {
  const members = row.members.map(serializeMember).sort((a, b) => (a.id < b.id ? -1 : 1));
  return {
    ...row,
    members,
    memberIds: members.filter((member) => !member.hasLeft).map((member) => member.id),
    lastMessage: row.lastMessage && serializeMessage(row.lastMessage),
  };
}

/** A literal: PostgreSQL plans a prepared query again on every call if its limit is a parameter. */
export const getPageLimit = (pageSize) => sql`${pageSize + 1}`.inlineParams();
