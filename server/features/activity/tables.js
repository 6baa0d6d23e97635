import { bigserial, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../platform/database/columns.js';
import { defineUserIdColumn } from '../accounts/tables.js';

/** The audit log of each applicant's admissions records: every change, and every staff view. */
export const activity = pgTable(
  'activity',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    userId: defineUserIdColumn().notNull(),
    actorId: defineUserIdColumn('set null'),
    action: text().notNull(),
    detail: jsonb().notNull().default({}),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId, table.id), index().on(table.actorId)]
);
