import { BREAKOUT_MODES } from '@larkway/domain/breakouts';
import { PARTICIPANT_STATUSES } from '@larkway/domain/liveRooms';
import { POLL_STATUSES } from '@larkway/domain/polls';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../platform/database/columns.js';
import { defineUserIdColumn } from '../accounts/tables.js';
import { events } from '../calendar/tables.js';

export const breakoutMode = pgEnum('breakout_mode', BREAKOUT_MODES);
export const participantStatus = pgEnum('participant_status', PARTICIPANT_STATUSES);
export const pollStatus = pgEnum('poll_status', POLL_STATUSES);

export const liveRooms = pgTable(
  'live_rooms',
  {
    id: uuid()
      .primaryKey()
      .references(() => events.liveRoomId, { onDelete: 'cascade' }),
    // Incremented by every change. Each `sequence` column below holds one of its values.
    version: integer().notNull().default(0),
    // True from a join until the room closes. The periodic sweep reads only active rooms.
    isActive: boolean().notNull().default(false),
    // Null while there are no breakout rooms.
    breakoutMode: breakoutMode(),
  },
  (table) => [index().on(table.isActive)]
);

const defineLiveRoomIdColumn = () =>
  uuid()
    .notNull()
    .references(() => liveRooms.id, { onDelete: 'cascade' });

export const breakoutRooms = pgTable(
  'breakout_rooms',
  { id: defineIdColumn(), liveRoomId: defineLiveRoomIdColumn(), number: integer().notNull() },
  (table) => [unique('breakout_rooms_number_unique').on(table.liveRoomId, table.number)]
);

export const liveParticipants = pgTable(
  'live_participants',
  {
    liveRoomId: defineLiveRoomIdColumn(),
    userId: defineUserIdColumn().notNull(),
    status: participantStatus().notNull(),
    socketId: text().notNull(),
    breakoutRoomId: uuid().references(() => breakoutRooms.id, { onDelete: 'set null' }),
    isMicOn: boolean().notNull(),
    isCameraOn: boolean().notNull(),
    joinSequence: integer().notNull(),
    // Null while the hand is down.
    handSequence: integer(),
    lastSeenAt: defineInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.liveRoomId, table.userId] }),
    index().on(table.userId),
    index().on(table.breakoutRoomId),
  ]
);

export const polls = pgTable(
  'polls',
  {
    id: defineIdColumn(),
    liveRoomId: defineLiveRoomIdColumn(),
    sequence: integer().notNull(),
    question: text().notNull(),
    options: text().array().notNull(),
    status: pollStatus().notNull().default('open'),
  },
  (table) => [index().on(table.liveRoomId)]
);

export const pollVotes = pgTable(
  'poll_votes',
  {
    pollId: uuid()
      .notNull()
      .references(() => polls.id, { onDelete: 'cascade' }),
    userId: defineUserIdColumn().notNull(),
    optionIndex: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pollId, table.userId] }), index().on(table.userId)]
);

export const liveMessages = pgTable(
  'live_messages',
  {
    liveRoomId: defineLiveRoomIdColumn(),
    sequence: integer().notNull(),
    // Null for the main room and for announcements, which reach every room.
    breakoutRoomId: uuid().references(() => breakoutRooms.id, { onDelete: 'cascade' }),
    isAnnouncement: boolean().notNull(),
    senderId: defineUserIdColumn().notNull(),
    clientId: text().notNull(),
    body: text().notNull(),
    createdAt: defineInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.liveRoomId, table.sequence] }),
    unique('live_messages_client_id_unique').on(table.senderId, table.liveRoomId, table.clientId),
    index().on(table.breakoutRoomId),
  ]
);
