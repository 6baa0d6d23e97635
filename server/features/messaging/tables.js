import { CONVERSATION_TYPES } from '@larkway/domain/conversations';
import { MESSAGE_KINDS, REPORT_REASONS } from '@larkway/domain/messages';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../platform/database/columns.js';
import { defineUserIdColumn } from '../accounts/tables.js';

export const conversationType = pgEnum('conversation_type', CONVERSATION_TYPES);
export const messageKind = pgEnum('message_kind', MESSAGE_KINDS);
export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportStatus = pgEnum('report_status', ['open', 'dismissed', 'removed']);

export const conversations = pgTable('conversations', {
  id: defineIdColumn(),
  type: conversationType().notNull(),
  title: text(),
  // The sorted ids of a direct chat's members, so that a pair has one chat.
  directKey: text().unique('conversations_direct_key_unique'),
  // The number of the latest change. Incrementing it locks the row, which serializes changes.
  sequence: integer().notNull().default(0),
  // The creation time, until the first message.
  lastMessageAt: defineInstantColumn().notNull(),
});

const defineConversationIdColumn = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: 'cascade' });

export const conversationMembers = pgTable(
  'conversation_members',
  {
    conversationId: defineConversationIdColumn(),
    userId: defineUserIdColumn().notNull(),
    // Receipts are watermarks: each covers every message up to its sequence.
    deliveredSequence: integer().notNull().default(0),
    readSequence: integer().notNull().default(0),
    deliveredAt: defineInstantColumn(),
    readAt: defineInstantColumn(),
    // The row outlives the membership, so that earlier messages keep their sender's name.
    leftAt: defineInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.userId] }),
    index().on(table.userId),
  ]
);

export const messages = pgTable(
  'messages',
  {
    id: defineIdColumn(),
    conversationId: defineConversationIdColumn(),
    senderId: defineUserIdColumn('set null'),
    clientId: text().notNull(),
    sequence: integer().notNull(),
    kind: messageKind().notNull(),
    body: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
    deletedAt: defineInstantColumn(),
    deletedSequence: integer(),
  },
  (table) => [
    unique('messages_sequence_unique').on(table.conversationId, table.sequence),
    unique('messages_client_id_unique').on(table.senderId, table.conversationId, table.clientId),
    index('messages_deletions_index')
      .on(table.conversationId, table.deletedSequence)
      .where(sql`${table.deletedSequence} is not null`),
    check('messages_deleted_has_no_body', sql`${table.deletedAt} is null or ${table.body} = ''`),
  ]
);

export const blocks = pgTable(
  'blocks',
  { blockerId: defineUserIdColumn().notNull(), blockedId: defineUserIdColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId),
  ]
);

export const reports = pgTable(
  'reports',
  {
    id: defineIdColumn(),
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    reporterId: defineUserIdColumn('set null'),
    reason: reportReason().notNull(),
    status: reportStatus().notNull().default('open'),
    createdAt: defineInstantColumn().notNull(),
    decidedBy: defineUserIdColumn('set null'),
  },
  (table) => [
    unique('reports_message_reporter_unique').on(table.messageId, table.reporterId),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.reporterId),
    index().on(table.decidedBy),
  ]
);
