import { localizeText } from '@larkway/domain/languages';
import { addDaysToKey, parseDayKey } from '@larkway/domain/time';
import createCalendar from 'ical-generator';

const REFRESH_INTERVAL_SECONDS = 3600;
const DUE_PREFIX = { en: 'Due', es: 'Vence' };
const DONE_PREFIX = { en: 'Done', es: 'Hecho' };

// RFC 5545 allows no control character in text but tab and line breaks.
const removeControlCharacters = (text) => text?.replace(/(?![\t\n])\p{Cc}/gu, '');

const convertEvent = (event) => ({
  id: event.id,
  summary: [event.courseCode, event.title].filter(Boolean).join(' · '),
  description: event.note,
  start: new Date(event.startAt),
  end: new Date(event.endAt),
  status: event.cancelledAt ? 'CANCELLED' : 'CONFIRMED',
});

const convertDeadline = (deadline, language) => ({
  id: deadline.id,
  summary: `${localizeText(deadline.done ? DONE_PREFIX : DUE_PREFIX, language)}: ${deadline.title}`,
  start: new Date(deadline.dueAt),
  transparency: 'TRANSPARENT',
});

const convertHoliday = (holiday) => ({
  id: holiday.id,
  summary: holiday.name,
  allDay: true,
  start: new Date(parseDayKey(holiday.startDate)),
  // DTEND is exclusive.
  end: new Date(parseDayKey(addDaysToKey(holiday.endDate, 1))),
  transparency: 'TRANSPARENT',
});

/** Formats the result of `loadCalendar` as iCalendar text. */
export function formatICalendar({ events, deadlines, holidays }, { name, language, now }) {
  const entries = [
    ...events.map(convertEvent),
    ...deadlines.map((deadline) => convertDeadline(deadline, language)),
    ...holidays.map(convertHoliday),
  ];
  return createCalendar({
    name,
    prodId: { company: 'Larkway', product: 'Calendar', language },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: entries.map((entry) => ({
      ...entry,
      summary: removeControlCharacters(entry.summary),
      description: removeControlCharacters(entry.description),
      stamp: now,
    })),
  }).toString();
}
