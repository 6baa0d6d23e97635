import { DEADLINE_LINK_TYPES } from '@larkway/domain/deadlines';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../platform/database/columns.js';
import { defineUserIdColumn } from '../accounts/tables.js';
import {
  defineCourseIdColumn,
  defineProgramIdColumn,
  defineTermIdColumn,
} from '../college/tables.js';

export const deadlineLinkType = pgEnum('deadline_link_type', DEADLINE_LINK_TYPES);

/** The audience of a deadline is one user, a course's members, or a term's applicants to a program. */
export const deadlines = pgTable(
  'deadlines',
  {
    id: defineIdColumn(),
    // Set for deadlines that come from the college file.
    key: text().unique(),
    userId: defineUserIdColumn(),
    courseId: defineCourseIdColumn(),
    termId: defineTermIdColumn(),
    // With `termId`, null addresses the drafts that name no program yet.
    programId: defineProgramIdColumn(),
    title: jsonb().notNull(),
    linkType: deadlineLinkType().notNull(),
    // A document requirement, an aid checklist item or a course, according to `linkType`.
    linkId: uuid(),
    dueAt: defineInstantColumn().notNull(),
    // A move by staff is kept apart from `dueAt`, so that applying the same file does not revert it.
    movedDueAt: defineInstantColumn(),
    // When the due date was last set. The audience is notified of it by the sweep.
    scheduledAt: defineInstantColumn(),
    isArchived: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.courseId),
    index().on(table.termId),
    check(
      'deadlines_one_audience',
      sql`num_nonnulls(${table.userId}, ${table.courseId}, ${table.termId}) = 1`
    ),
  ]
);

/** What differs about a deadline for one user. */
export const deadlineStates = pgTable(
  'deadline_states',
  {
    userId: defineUserIdColumn().notNull(),
    deadlineId: uuid()
      .notNull()
      .references(() => deadlines.id, { onDelete: 'cascade' }),
    extendedDueAt: defineInstantColumn(),
    extendedAt: defineInstantColumn(),
    // When the task opened or reopened for the user with less than the grace period left.
    reopenedAt: defineInstantColumn(),
    doneAt: defineInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.deadlineId] }),
    index().on(table.deadlineId),
  ]
);

/** One row per user with an application, derived from their deadlines. */
export const deadlineSchedules = pgTable(
  'deadline_schedules',
  {
    userId: defineUserIdColumn().primaryKey(),
    // Of the undone deadlines.
    earliestDeadlineId: uuid(),
    earliestDueAt: defineInstantColumn(),
    // Every notice that is due up to this instant has been created. The sweep takes expired rows.
    validUntil: defineInstantColumn().notNull(),
    // Set until the user's phones have been told to refetch after a change by staff.
    hasChanges: boolean().notNull().default(false),
  },
  (table) => [index().on(table.earliestDueAt), index().on(table.validUntil)]
);
