import { AID_STATUSES } from '@larkway/domain/aid';
import {
  boolean,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../platform/database/columns.js';
import { applications } from '../admissions/tables.js';

export const aidStatus = pgEnum('aid_status', AID_STATUSES);

const defineApplicationIdColumn = () =>
  uuid()
    .notNull()
    .references(() => applications.id, { onDelete: 'cascade' });

/** One row per application, created when an advisor first enters aid. */
export const aidRecords = pgTable('aid_records', {
  id: defineIdColumn(),
  applicationId: defineApplicationIdColumn().unique('aid_records_application_id_unique'),
  status: aidStatus().notNull(),
  aidCents: integer(),
  // Null while the program's tuition applies.
  tuitionCents: integer(),
});

/** The aid checklist of the college file. */
export const aidItems = pgTable('aid_items', {
  id: defineIdColumn(),
  key: text().notNull().unique(),
  title: jsonb().notNull(),
  documentType: text(),
  sortIndex: integer().notNull(),
  isArchived: boolean().notNull().default(false),
});

export const aidItemCompletions = pgTable(
  'aid_item_completions',
  {
    applicationId: defineApplicationIdColumn(),
    itemId: uuid()
      .notNull()
      .references(() => aidItems.id),
    doneAt: defineInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.applicationId, table.itemId] })]
);
