import { integer, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn } from '../../platform/database/columns.js';
import { applications } from '../admissions/tables.js';

export const aidStatus = pgEnum('aid_status', ['not_started', 'in_progress', 'awarded', 'denied']);

/** One row per application, created when an advisor first enters aid. */
export const aidRecords = pgTable('aid_records', {
  id: defineIdColumn(),
  applicationId: uuid()
    .notNull()
    .unique('aid_records_application_id_unique')
    .references(() => applications.id, { onDelete: 'cascade' }),
  status: aidStatus().notNull(),
  aidCents: integer(),
});
