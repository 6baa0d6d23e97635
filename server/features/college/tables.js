import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn } from '../../platform/database/columns.js';
import { defineUserIdColumn } from '../accounts/tables.js';

// A jsonb text column holds `{ en, es }`. A record that leaves the college file is archived, not
// deleted, because students' records refer to it.

export const colleges = pgTable(
  'colleges',
  {
    id: integer().primaryKey().default(1),
    name: text().notNull(),
    timeZone: text().notNull(),
    supportEmail: text().notNull(),
    supportPhone: text(),
    privacyUrl: text().notNull(),
  },
  (table) => [check('colleges_single_row', sql`${table.id} = 1`)]
);

export const terms = pgTable('terms', {
  id: defineIdColumn(),
  key: text().notNull().unique(),
  name: jsonb().notNull(),
  startDate: date().notNull(),
  endDate: date().notNull(),
  applyByDate: date().notNull(),
  isArchived: boolean().notNull().default(false),
});

export const programs = pgTable('programs', {
  id: defineIdColumn(),
  key: text().notNull().unique(),
  name: jsonb().notNull(),
  degree: jsonb().notNull(),
  description: jsonb(),
  tuitionCents: integer().notNull(),
  sortIndex: integer().notNull(),
  isArchived: boolean().notNull().default(false),
});

export const defineProgramIdColumn = () => uuid().references(() => programs.id);
export const defineTermIdColumn = () => uuid().references(() => terms.id);

export const documentRequirements = pgTable(
  'document_requirements',
  {
    id: defineIdColumn(),
    key: text().notNull().unique(),
    programId: defineProgramIdColumn().notNull(),
    type: text().notNull(),
    label: jsonb().notNull(),
    guidance: jsonb().notNull(),
    required: boolean().notNull(),
    sortIndex: integer().notNull(),
    isArchived: boolean().notNull().default(false),
  },
  (table) => [unique('document_requirements_program_type_unique').on(table.programId, table.type)]
);

export const courses = pgTable(
  'courses',
  {
    id: defineIdColumn(),
    key: text().notNull().unique(),
    programId: defineProgramIdColumn().notNull(),
    termId: defineTermIdColumn().notNull(),
    code: text().notNull(),
    title: jsonb().notNull(),
    instructorEmail: text(),
    // Null until the instructor accepts the invitation.
    instructorId: defineUserIdColumn('set null'),
    isArchived: boolean().notNull().default(false),
  },
  (table) => [index().on(table.programId, table.termId), index().on(table.instructorId)]
);

export const defineCourseIdColumn = () => uuid().references(() => courses.id);

export const courseMembers = pgTable(
  'course_members',
  {
    courseId: defineCourseIdColumn().notNull(),
    userId: defineUserIdColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.userId] }), index().on(table.userId)]
);
