import { DEFAULT_LANGUAGE } from '@larkway/domain/languages';
import { ROLES } from '@larkway/domain/roles';
import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { sql } from 'drizzle-orm';
import { defineIdColumn, defineInstantColumn } from '../../platform/database/columns.js';

export const userRole = pgEnum('user_role', ROLES);

export const users = pgTable(
  'users',
  {
    id: defineIdColumn(),
    authId: uuid().notNull().defaultRandom(),
    role: userRole().notNull(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    emailConfirmed: boolean().notNull().default(false),
    legalName: text(),
    preferredName: text(),
    // Legal and preferred name after normalizeSearchText.
    searchName: text().notNull().default(''),
    // The same for getPublicName.
    publicSearchName: text().notNull().default(''),
    dob: date(),
    phone: text(),
    avatarUrl: text(),
    language: text().notNull().default(DEFAULT_LANGUAGE),
    notifyDeadlines: boolean().notNull().default(true),
    notifyMessages: boolean().notNull().default(true),
    notifyLiveSessions: boolean().notNull().default(true),
    createdAt: defineInstantColumn().notNull(),
    deactivatedAt: defineInstantColumn(),
  },
  (table) => [
    index().on(table.role),
    index('users_staff_search_name_index')
      .using('gin', sql`to_tsvector('simple', ${table.publicSearchName})`)
      .where(sql`${table.role} in ('advisor', 'instructor')`),
    index('users_search_name_index').using('gin', sql`to_tsvector('simple', ${table.searchName})`),
  ]
);

/** A reference to a user. Deleting the account deletes the row, or applies `onDelete`. */
export const defineUserIdColumn = (onDelete = 'cascade') =>
  uuid().references(() => users.id, { onDelete });

export const sessions = pgTable(
  'sessions',
  {
    id: defineIdColumn(),
    userId: defineUserIdColumn().notNull(),
    // The highest refresh token generation that has been exchanged.
    usedGeneration: integer().notNull().default(0),
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)]
);

export const codePurpose = pgEnum('code_purpose', [
  'confirm_email',
  'reset_password',
  'invitation',
]);

export const codes = pgTable(
  'codes',
  {
    id: defineIdColumn(),
    purpose: codePurpose().notNull(),
    email: text().notNull(),
    userId: defineUserIdColumn(),
    language: text().notNull(),
    invitedRole: userRole(),
    // Null until the mail job generates the code.
    codeHash: text(),
    attemptCount: integer().notNull().default(0),
    expiresAt: defineInstantColumn().notNull(),
  },
  (table) => [unique('codes_email_purpose_unique').on(table.email, table.purpose)]
);
