import { sql } from 'drizzle-orm';
import {
  bigserial,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../platform/database/columns.js';
import { defineUserIdColumn, sessions } from '../accounts/tables.js';

export const notices = pgTable(
  'notices',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    userId: defineUserIdColumn().notNull(),
    // The person whom a notice to staff is about. Deleting their account deletes the notice.
    subjectId: defineUserIdColumn(),
    kind: text().notNull(),
    link: text().notNull(),
    params: jsonb().notNull().default({}),
    // A user gets at most one notice with each key.
    key: text(),
    createdAt: defineInstantColumn().notNull(),
    readAt: defineInstantColumn(),
    // The next attempt to mail the notice, or null if no mail is pending.
    mailAt: defineInstantColumn(),
    mailFailureCount: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.userId, table.id),
    index('notices_subject_index')
      .on(table.subjectId)
      .where(sql`${table.subjectId} is not null`),
    uniqueIndex('notices_key_index')
      .on(table.userId, table.key)
      .where(sql`${table.key} is not null`),
    index('notices_mail_index')
      .on(table.mailAt)
      .where(sql`${table.mailAt} is not null`),
  ]
);

/** One token per sign-in, so that signing out ends its pushes. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: defineUserIdColumn().notNull(),
    token: text().notNull(),
    platform: text().notNull(),
  },
  (table) => [index().on(table.userId)]
);
