import { DOCUMENT_STATUSES } from '@larkway/domain/documents';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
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
export const documentRemoval = pgEnum('document_removal', ['deleted', 'replaced']);

const defineRequirementIdColumn = () => uuid().references(() => documentRequirements.id);

const matchWaiting = (table) =>
  sql`${table.isCurrent} and ${table.isRequested} and ${table.status} in ('uploaded', 'under_review')`;

/** One row per version. */
export const documents = pgTable(
  'documents',
  {
    id: defineIdColumn(),
    userId: defineUserIdColumn().notNull(),
    requirementId: defineRequirementIdColumn().notNull(),
    version: integer().notNull(),
    isCurrent: boolean().notNull().default(true),
    // False while the admission has ended, or the chosen program has no such requirement.
    isRequested: boolean().notNull().default(true),
    // True if an earlier version was rejected.
    isResent: boolean().notNull().default(false),
    // Received by other means: accepted, and the file columns are null.
    isReceived: boolean().notNull().default(false),
    // The upload's Idempotency-Key, by which a phone recognizes an upload whose response was lost.
    uploadKey: text(),
    // Null once the bytes are erased.
    fileKey: text(),
    fileName: text(),
    mimeType: text(),
    sizeBytes: integer(),
    pageCount: integer(),
    // `{ sizeBytes, advice }` per page of a document made from photos.
    photos: jsonb(),
    status: documentStatus().notNull(),
    rejectCode: text(),
    rejectReason: text(),
    rejectedPages: jsonb().notNull().default([]),
    holderId: defineUserIdColumn('set null'),
    leaseExpiresAt: defineInstantColumn(),
    deciderId: defineUserIdColumn('set null'),
    removal: documentRemoval(),
    uploadedAt: defineInstantColumn().notNull(),
    reviewStartedAt: defineInstantColumn(),
    decidedAt: defineInstantColumn(),
    removedAt: defineInstantColumn(),
  },
  (table) => [
    uniqueIndex('documents_current_index')
      .on(table.userId, table.requirementId)
      .where(sql`${table.isCurrent}`),
    index().on(table.userId, table.requirementId, table.version),
    index().on(table.holderId),
    index().on(table.deciderId),
    index('documents_queue_index').on(table.uploadedAt, table.id).where(matchWaiting(table)),
    index('documents_queue_requirement_index')
      .on(table.requirementId, table.uploadedAt, table.id)
      .where(matchWaiting(table)),
    index('documents_queue_resent_index')
      .on(table.uploadedAt, table.id)
      .where(sql`${matchWaiting(table)} and ${table.isResent}`),
    check(
      'documents_current_has_file',
      sql`not ${table.isCurrent} or ${table.fileName} is null or ${table.fileKey} is not null`
    ),
  ]
);

/** Matches the documents in the review queue. */
export const isWaiting = matchWaiting(documents);

/** The size of the review queue, kept by `trackQueueCounts` so that reading it needs no scan. */
export const queueCounts = pgTable('queue_counts', {
  requirementId: defineRequirementIdColumn().primaryKey(),
  waitingCount: integer().notNull(),
  resentCount: integer().notNull(),
});

/** Every directory of the file store that no document refers to: being uploaded, or being erased. */
export const unreferencedFiles = pgTable(
  'unreferenced_files',
  { fileKey: text().primaryKey(), eraseAt: defineInstantColumn().notNull() },
  (table) => [index().on(table.eraseAt)]
);
