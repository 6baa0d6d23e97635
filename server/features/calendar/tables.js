import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../platform/database/columns.js';
import { defineUserIdColumn } from '../accounts/tables.js';
import { defineCourseIdColumn, defineTermIdColumn } from '../college/tables.js';

export const eventKind = pgEnum('event_kind', ['class', 'live', 'personal', 'orientation']);

/** The audience of an event is its owner, the members of its course, or the applicants of its term. */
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
    // Set for every kind but 'personal'. The room's own row is created when it is first used.
    liveRoomId: uuid().unique('events_live_room_id_unique'),
    cancelledAt: defineInstantColumn(),
    // Set when the host ends the live room.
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
