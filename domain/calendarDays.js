import { compareEvents, doEventsOverlap, getJoinState } from './events.js';
import {
  addDaysToKey,
  countDaysBetween,
  getDayKey,
  getWallClock,
  resolveWallClock,
  toEpochMs,
} from './time.js';

// A day is `{ events, deadlines, holidays }`: what touches one date in the device's zone.

export const EMPTY_DAY = { events: [], deadlines: [], holidays: [] };

/** Lists the day keys from `firstDayKey` to `lastDayKey`, both included. */
export const listDayKeys = (firstDayKey, lastDayKey) =>
  Array.from({ length: countDaysBetween(firstDayKey, lastDayKey) + 1 }, (_, index) =>
    addDaysToKey(firstDayKey, index)
  );

/** An event touches every local day that it overlaps; ending at midnight does not touch the next. */
export function listEventDayKeys({ startAt, endAt }, timeZone) {
  const firstDayKey = getDayKey(startAt, timeZone);
  const lastDayKey = getDayKey(toEpochMs(endAt) - 1, timeZone);
  return lastDayKey > firstDayKey ? listDayKeys(firstDayKey, lastDayKey) : [firstDayKey];
}

/** Returns a Map from day key to day. It has no entry for a free day. */
export function groupByDay({ events, deadlines, holidays }, timeZone) {
  const days = new Map();
  function addRecord(listName, record, dayKeys) {
    for (const dayKey of dayKeys) {
      if (!days.has(dayKey)) days.set(dayKey, { events: [], deadlines: [], holidays: [] });
      days.get(dayKey)[listName].push(record);
    }
  }

  for (const event of [...events].sort(compareEvents)) {
    addRecord('events', event, listEventDayKeys(event, timeZone));
  }
  for (const deadline of deadlines) {
    addRecord('deadlines', deadline, [getDayKey(deadline.dueAt, timeZone)]);
  }
  for (const holiday of holidays) {
    addRecord('holidays', holiday, listDayKeys(holiday.startDate, holiday.endDate));
  }
  return days;
}

/** Lists a day's items in order of time. Each is `{ id, deadline }` or `{ id, event, isOverlapping }`. */
export function listAgendaItems({ events, deadlines }) {
  const eventItems = events.map((event) => ({
    id: event.id,
    event,
    isOverlapping: events.some((other) => other !== event && doEventsOverlap(event, other)),
  }));
  const deadlineItems = deadlines.map((deadline) => ({ id: deadline.id, deadline }));
  const getTime = ({ event, deadline }) => toEpochMs(event?.startAt ?? deadline.dueAt);
  return [...eventItems, ...deadlineItems].sort((a, b) => getTime(a) - getTime(b));
}

function isItemPending({ event, deadline }, now) {
  if (deadline) return !deadline.done;
  if (event.liveRoomId) return ['upcoming', 'open'].includes(getJoinState(event, now));
  return toEpochMs(now) < toEpochMs(event.endAt);
}

/** Returns the first item that is not over or done, else the first item. */
export const findNextItem = (items, now) =>
  items.find((item) => isItemPending(item, now)) ?? items[0];

/** Returns the period of `event` moved to start on `dayKey`, with the same wall times in `timeZone`. */
export function movePeriodToDay(event, dayKey, timeZone) {
  const start = getWallClock(event.startAt, timeZone);
  const end = getWallClock(event.endAt, timeZone);
  const endDayKey = addDaysToKey(dayKey, countDaysBetween(start.dayKey, end.dayKey));
  const startAt = resolveWallClock(dayKey, start.minuteOfDay, timeZone);
  const endAt = resolveWallClock(endDayKey, end.minuteOfDay, timeZone);
  // A clock change can leave no time between the two wall times.
  if (endAt <= startAt) return movePeriodStart(event, startAt);
  return { startAt: startAt.toISOString(), endAt: endAt.toISOString() };
}

/** Returns `period` moved to start at `startAt`, with the same duration. */
export function movePeriodStart(period, startAt) {
  const durationMs = toEpochMs(period.endAt) - toEpochMs(period.startAt);
  return {
    startAt: new Date(startAt).toISOString(),
    endAt: new Date(toEpochMs(startAt) + durationMs).toISOString(),
  };
}
