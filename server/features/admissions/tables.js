import { APPLICATION_STATUSES } from '@larkway/domain/application';
import { ENROLLMENT_STATUSES } from '@larkway/domain/enrollment';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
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
import { defineProgramIdColumn, defineTermIdColumn } from '../college/tables.js';

export const applicationStatus = pgEnum('application_status', APPLICATION_STATUSES);
export const enrollmentStatus = pgEnum('enrollment_status', ENROLLMENT_STATUSES);

export const applications = pgTable(
  'applications',
  {
    id: defineIdColumn(),
    userId: defineUserIdColumn().notNull(),
    // Applying again keeps the earlier application with `isCurrent` false.
    isCurrent: boolean().notNull().default(true),
    status: applicationStatus().notNull().default('draft'),
    programId: defineProgramIdColumn(),
    // A draft follows the next open term; submitting fixes it.
    termId: defineTermIdColumn(),
    highestEducation: text(),
    schoolName: text(),
    gradYear: integer(),
    submittedAt: defineInstantColumn(),
    updatedAt: defineInstantColumn().notNull(),
  },
  (table) => [
    uniqueIndex('applications_current_index')
      .on(table.userId)
      .where(sql`${table.isCurrent}`),
    index().on(table.userId),
    index().on(table.status, table.termId),
    check(
      'applications_submitted_has_program',
      sql`${table.submittedAt} is null or (${table.programId} is not null and ${table.termId} is not null)`
    ),
  ]
);

export const enrollments = pgTable(
  'enrollments',
  {
    id: defineIdColumn(),
    applicationId: uuid()
      .notNull()
      .unique('enrollments_application_id_unique')
      .references(() => applications.id, { onDelete: 'cascade' }),
    userId: defineUserIdColumn().notNull(),
    programId: defineProgramIdColumn().notNull(),
    termId: defineTermIdColumn().notNull(),
    status: enrollmentStatus().notNull().default('pending'),
    offeredAt: defineInstantColumn(),
    confirmedAt: defineInstantColumn(),
  },
  (table) => [index().on(table.userId), index().on(table.status, table.termId)]
);
