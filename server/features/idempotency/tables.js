import { jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { defineUserIdColumn } from '../accounts/tables.js';

// Rows last as long as the account, because a phone can retry after weeks offline.
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: defineUserIdColumn().notNull(),
    key: text().notNull(),
    result: jsonb(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })]
);
