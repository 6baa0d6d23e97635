import { EVENT_KINDS } from '@larkway/domain/events';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../platform/database/columns.js';
import { defineUserIdColumn } from '../accounts/tables.js';
import { defineCourseIdColumn, defineTermIdColumn } from '../college/tables.js';

export const eventKind = pgEnum('event_kind', EVENT_KINDS);

/** audience.js defines who sees an event. */
export const events = pgTable(
  'events',
  {
    id: defineIdColumn(),
    // Set for events that come from the college file.
    key: text().unique(),
    kind: eventKind().notNull(),
    ownerId: defineUserIdColumn(),
    courseId: defineCourseIdColumn(),
    termId: defineTermIdColumn(),
    hostId: defineUserIdColumn('set null'),
    hostEmail: text(),
    title: jsonb().notNull(),
    note: jsonb(),
    startAt: defineInstantColumn().notNull(),
    endAt: defineInstantColumn().notNull(),
    // The times in the college file. They differ from `startAt` and `endAt` after a move by the host.
    plannedStartAt: defineInstantColumn(),
    plannedEndAt: defineInstantColumn(),
    // Set for every kind but 'personal'. The room's own row is created when it is first used.
    liveRoomId: uuid().unique('events_live_room_id_unique'),
    cancelledAt: defineInstantColumn(),
    // Set when the live room is first entered.
    openedAt: defineInstantColumn(),
    // Set when the host ends the live room, or it is empty after `endAt`.
    endedAt: defineInstantColumn(),
    isArchived: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.ownerId, table.endAt),
    index().on(table.courseId, table.endAt),
    index().on(table.termId, table.endAt),
    index().on(table.hostId, table.endAt),
    check('events_end_after_start', sql`${table.endAt} > ${table.startAt}`),
  ]
);

export const holidays = pgTable('holidays', {
  id: defineIdColumn(),
  key: text().notNull().unique(),
  name: jsonb().notNull(),
  startDate: date().notNull(),
  // Inclusive.
  endDate: date().notNull(),
  isArchived: boolean().notNull().default(false),
});

export const calendarFeeds = pgTable('calendar_feeds', {
  userId: defineUserIdColumn().primaryKey(),
  // Not hashed, so that the address can be shown again. It grants only what this database holds.
  token: text().notNull().unique(),
});
