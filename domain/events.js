import { z } from 'zod';
import { DAY_MS, MINUTE_MS, toEpochMs } from './time.js';
import { createRequiredTextSchema, createTextSchema, instantSchema } from './validation.js';

export const EVENT_KINDS = ['class', 'live', 'personal', 'orientation'];
export const JOIN_WINDOW_MS = 10 * MINUTE_MS;
export const MAX_EVENT_TITLE_LENGTH = 120;
const MAX_EVENT_NOTE_LENGTH = 2000;
const MAX_EVENT_DAYS = 31;
export const MAX_EVENT_COPIES = 31;
export const MAX_PERSONAL_EVENTS = 3000;

export const getJoinOpensAtMs = (event) => toEpochMs(event.startAt) - JOIN_WINDOW_MS;

/**
 * Returns 'none' for an event without a room, else 'cancelled', 'upcoming', 'open' or 'ended'.
 * A room that someone has entered (`openedAt`) stays open past `endAt` until `endedAt` is set.
 */
export function getJoinState(event, now) {
  if (!event.liveRoomId) return 'none';
  if (event.cancelledAt) return 'cancelled';
  if (event.endedAt) return 'ended';
  if (toEpochMs(now) < getJoinOpensAtMs(event)) return 'upcoming';
  return event.openedAt || toEpochMs(now) < toEpochMs(event.endAt) ? 'open' : 'ended';
}

/** Orders by start, then end, then id. */
export const compareEvents = (a, b) =>
  toEpochMs(a.startAt) - toEpochMs(b.startAt) ||
  toEpochMs(a.endAt) - toEpochMs(b.endAt) ||
  (a.id < b.id ? -1 : 1);

/** Events that only touch do not overlap, and a cancelled event overlaps nothing. */
export const doEventsOverlap = (a, b) =>
  !a.cancelledAt &&
  !b.cancelledAt &&
  toEpochMs(a.startAt) < toEpochMs(b.endAt) &&
  toEpochMs(b.startAt) < toEpochMs(a.endAt);

/** Lists the college's events among `events` that overlap `period`, a `{ id, startAt, endAt }`. */
export const listClassConflicts = (period, events) =>
  events.filter(
    (event) => event.kind !== 'personal' && event.id !== period.id && doEventsOverlap(period, event)
  );

/** Returns the validation code for `endAt`, or null if the period is valid. */
export function getPeriodError({ startAt, endAt }) {
  const durationMs = toEpochMs(endAt) - toEpochMs(startAt);
  if (durationMs <= 0) return 'event_end_before_start';
  return durationMs > MAX_EVENT_DAYS * DAY_MS ? 'event_too_long' : null;
}

function checkPeriod(period, refinement) {
  const message = getPeriodError(period);
  if (message) refinement.addIssue({ code: 'custom', path: ['endAt'], message });
}

const periodSchema = z.strictObject({ startAt: instantSchema, endAt: instantSchema });

const eventFieldsSchema = periodSchema.extend({
  title: createRequiredTextSchema(MAX_EVENT_TITLE_LENGTH),
  note: createTextSchema(MAX_EVENT_NOTE_LENGTH).nullish(),
});

export const personalEventSchema = eventFieldsSchema.superRefine(checkPeriod);

/** The period is checked after the changes are merged with the stored event. */
export const personalEventChangesSchema = eventFieldsSchema.partial();

export const eventCopiesSchema = z.strictObject({
  periods: z
    .array(periodSchema.superRefine(checkPeriod))
    .min(1, 'required')
    .max(MAX_EVENT_COPIES, 'too_many_copies'),
});
