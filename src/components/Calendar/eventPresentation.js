import { getDayOfMonth } from '@larkway/domain/calendarGrid';
import { getJoinState } from '@larkway/domain/events';
import { getDayKey, HOUR_MS, MINUTE_MS, toEpochMs } from '@larkway/domain/time';

const KIND_TONES = {
  class: 'primary',
  live: 'info',
  orientation: 'success',
  personal: 'personal',
};
export const DEADLINE_TONE = 'warning';

export const getEventTone = (event) => (event.cancelledAt ? 'muted' : KIND_TONES[event.kind]);

/** Returns the text of an event where there is room for one word. */
export const getShortTitle = (event) => (event.kind === 'class' ? event.courseCode : event.title);

function describeTiming(event, now, t) {
  const waitMs = toEpochMs(event.startAt) - now;
  if (event.cancelledAt || event.endedAt || waitMs >= HOUR_MS) return null;
  if (waitMs > 0) return t('screens.calendar.startsIn', { count: Math.ceil(waitMs / MINUTE_MS) });
  const isUnderWay = now < toEpochMs(event.endAt) || getJoinState(event, now) === 'open';
  return isUnderWay ? t('screens.calendar.happeningNow') : null;
}

/** Joins the truthy `phrases` into a subtitle that wraps only between them. */
export const joinPhrases = (phrases) =>
  phrases
    .filter(Boolean)
    .map((phrase) => phrase.replaceAll(' ', '\u00a0'))
    .join(' · ');

/** Returns a subtitle such as "Live · MAT 110 · in 8 min". */
export function describeEvent(event, now, t) {
  const kindLabel = event.kind !== 'class' && t(`screens.calendar.kinds.${event.kind}`);
  return joinPhrases([kindLabel, event.courseCode, describeTiming(event, now, t)]);
}

const REPEATED_DAY_PERIOD = /^([\d:]+)(\D+)( – [\d:]+\2)$/;

/** Returns the time of `instant`, after its date if that is not `dayKey`. */
export const formatBound = (instant, dayKey, { timeZone, formatDate, formatTime }) =>
  getDayKey(instant, timeZone) === dayKey
    ? formatTime(instant)
    : `${formatDate(instant, 'short')}, ${formatTime(instant)}`;

/** Returns "2:00 – 3:15 PM". A start or end that is not on `dayKey` also gets its date. */
export function formatPeriod({ startAt, endAt }, dayKey, formatter) {
  const bounds = [startAt, endAt].map((instant) => formatBound(instant, dayKey, formatter));
  return bounds.join(' – ').replace(REPEATED_DAY_PERIOD, '$1$3');
}

/** Returns phrases such as ["3 events", "1 deadline"]. `day` is undefined until it has loaded. */
export function listDayCounts(day, t) {
  if (!day) return [t('screens.calendar.notLoaded')];
  const phrases = [
    day.events.length > 0 && t('screens.calendar.eventCount', { count: day.events.length }),
    day.deadlines.length > 0 &&
      t('screens.calendar.deadlineCount', { count: day.deadlines.length }),
    ...day.holidays.map((holiday) => holiday.name),
  ].filter(Boolean);
  return phrases.length > 0 ? phrases : [t('screens.calendar.nothingPlanned')];
}

/** Returns "Tuesday 12 January". */
export const formatSpokenDate = (dayKey, t, { formatDayKey }) =>
  t('screens.calendar.spokenDate', {
    weekday: formatDayKey(dayKey, 'weekday'),
    day: getDayOfMonth(dayKey),
    month: formatDayKey(dayKey, 'month'),
  });
