import { APPLICANT_STATUSES, ATTENTION_FLAGS } from '@larkway/domain/advising';
import { JOURNEY_STEPS } from '@larkway/domain/journey';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../platform/database/columns.js';
import { defineUserIdColumn } from '../accounts/tables.js';

// These tables are a projection: progress.js derives every row from other features' records.

export const applicantStatus = pgEnum('applicant_status', APPLICANT_STATUSES);
export const journeyStep = pgEnum('journey_step', JOURNEY_STEPS);

// In byte order, the keys that share a prefix are one index range, whatever the database's locale.
const defineSortKeyColumn = customType({ dataType: () => 'text collate "C"' });

const defineGroupColumns = () => ({
  programId: uuid(),
  // Null until submission fixes the term.
  termId: uuid(),
  status: applicantStatus().notNull(),
  step: journeyStep(),
  isUndecided: boolean().notNull(),
  isIdle: boolean().notNull(),
  isOverdue: boolean().notNull(),
  overdueDeadlineId: uuid(),
});

/** The fields by which applicants are counted. */
export const GROUP_FIELDS = Object.keys(defineGroupColumns());

/** One row per applicant or student who has a profile. */
export const applicantProgress = pgTable(
  'applicant_progress',
  {
    userId: defineUserIdColumn().primaryKey(),
    sortName: defineSortKeyColumn().notNull(),
    ...defineGroupColumns(),
    lastMovedAt: defineInstantColumn().notNull(),
    expiresAt: defineInstantColumn(),
  },
  (table) => [
    index().on(table.sortName, table.userId),
    index().on(table.step, table.sortName, table.userId),
    index().on(table.status, table.sortName, table.userId),
    index().on(table.programId, table.sortName, table.userId),
    ...Object.entries(ATTENTION_FLAGS).map(([name, flag]) =>
      index(`applicant_progress_${name}_index`)
        .on(table.sortName, table.userId)
        .where(sql`${table[flag]}`)
    ),
    index().on(table.expiresAt),
  ]
);

/** A group's size is the sum of its rows. Writers only append, so they never wait for each other. */
export const applicantCounts = pgTable('applicant_counts', {
  ...defineGroupColumns(),
  count: integer().notNull(),
});

/** One row per distinct word of an applicant's names. */
export const applicantNameWords = pgTable(
  'applicant_name_words',
  {
    userId: defineUserIdColumn().notNull(),
    word: defineSortKeyColumn().notNull(),
    // The same person's preceding word in byte order, or ''.
    previousWord: defineSortKeyColumn().notNull(),
    sortName: defineSortKeyColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.word] }),
    index('applicant_name_words_search_index').on(
      table.word,
      table.sortName,
      table.userId,
      table.previousWord
    ),
  ]
);
