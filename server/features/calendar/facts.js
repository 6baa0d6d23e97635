import { compareEvents } from '@larkway/domain/events';
import { localizeText } from '@larkway/domain/languages';
import { getDisplayName } from '@larkway/domain/names';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import {
  defineFactsQuery,
  selectJsonList,
  selectJsonRecord,
  selectReferencedColumn,
} from '../../platform/database/facts.js';
import { users } from '../accounts/tables.js';
import { courses } from '../college/tables.js';
import { matchVisibleEvents } from './audience.js';
import { events } from './tables.js';

const EVENT_FIELDS = {
  id: events.id,
  kind: events.kind,
  ownerId: events.ownerId,
  courseId: events.courseId,
  termId: events.termId,
  hostId: events.hostId,
  title: events.title,
  note: events.note,
  startAt: events.startAt,
  endAt: events.endAt,
  liveRoomId: events.liveRoomId,
  cancelledAt: events.cancelledAt,
  openedAt: events.openedAt,
  endedAt: events.endedAt,
  courseCode: selectReferencedColumn(courses.code, events.courseId),
  courseTitle: selectReferencedColumn(courses.title, events.courseId),
  hostLegalName: users.legalName,
  hostPreferredName: users.preferredName,
};

const selectVisibleEvents = (db, selection, ...conditions) =>
  db
    .select(selection)
    .from(events)
    .leftJoin(users, eq(users.id, events.hostId))
    .where(and(matchVisibleEvents(db, sql.placeholder('userId')), ...conditions));

/** Parameters: `userId`, and the Dates `from` and `to`. */
export const eventFacts = {
  events: (db) =>
    selectVisibleEvents(
      db,
      selectJsonList(EVENT_FIELDS),
      gt(events.endAt, sql.placeholder('from')),
      lt(events.startAt, sql.placeholder('to'))
    ),
};

const defineEventQuery = (name, column) =>
  defineFactsQuery(name, {
    event: (db) =>
      selectVisibleEvents(db, selectJsonRecord(EVENT_FIELDS), eq(column, sql.placeholder('id'))),
  });

const selectEventById = defineEventQuery('event_by_id', events.id);
const selectEventByRoom = defineEventQuery('event_by_room', events.liveRoomId);

/** Returns the event's fact, or null if it does not exist or `userId` is not in its audience. */
export async function findVisibleEvent(context, userId, { eventId, liveRoomId }) {
  const selectEvent = eventId ? selectEventById : selectEventByRoom;
  const { event } = await selectEvent(context, { userId, id: eventId ?? liveRoomId });
  return event;
}

const toUtcString = (instant) => (instant ? new Date(instant).toISOString() : null);

/** Converts an event's fact, or its bare row, to an Event record. */
export const serializeEvent = (event, language) => ({
  id: event.id,
  kind: event.kind,
  ownerId: event.ownerId,
  title: localizeText(event.title, language),
  note: localizeText(event.note, language),
  startAt: toUtcString(event.startAt),
  endAt: toUtcString(event.endAt),
  courseId: event.courseId,
  courseCode: event.courseCode ?? null,
  courseTitle: localizeText(event.courseTitle, language),
  hostId: event.hostId,
  hostName: getDisplayName({
    legalName: event.hostLegalName,
    preferredName: event.hostPreferredName,
  }),
  liveRoomId: event.liveRoomId,
  cancelledAt: toUtcString(event.cancelledAt),
  openedAt: toUtcString(event.openedAt),
  endedAt: toUtcString(event.endedAt),
});

/** Converts the `events` fact to Event records in order of start. */
export const serializeEvents = (eventList, language) =>
  eventList.map((event) => serializeEvent(event, language)).sort(compareEvents);
