import { DOCUMENT_STATUSES } from '@larkway/domain/documents';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../platform/database/columns.js';
import { defineUserIdColumn } from '../accounts/tables.js';
import { documentRequirements } from '../college/tables.js';

export const documentStatus = pgEnum('document_status', DOCUMENT_STATUSES);

/** One row per version. */
export const documents = pgTable(
  'documents',
  {
    id: defineIdColumn(),
    userId: defineUserIdColumn().notNull(),
    requirementId: uuid()
      .notNull()
      .references(() => documentRequirements.id),
    version: integer().notNull(),
    isCurrent: boolean().notNull().default(true),
    // The file columns are null for a requirement that was received by other means.
    fileKey: text(),
    fileName: text(),
    mimeType: text(),
    sizeBytes: integer(),
    pageCount: integer(),
    status: documentStatus().notNull(),
    rejectReason: text(),
    uploadedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('documents_current_index')
      .on(table.userId, table.requirementId)
      .where(sql`${table.isCurrent}`),
    index().on(table.userId, table.requirementId, table.version),
  ]
);
