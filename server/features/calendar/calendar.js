import { MAX_CALENDAR_RANGE_DAYS } from '@larkway/domain/calendarRange';
import { localizeText } from '@larkway/domain/languages';
import { addDaysToKey, DAY_MS, resolveWallClock } from '@larkway/domain/time';
import { and, gte, lte, not, sql } from 'drizzle-orm';
import { defineFactsQuery, selectJsonList } from '../../platform/database/facts.js';
import { createValidationError } from '../../platform/errors.js';
import { getCollege } from '../college/service.js';
import { buildDeadlines, deadlineFacts } from '../deadlines/facts.js';
import { eventFacts, serializeEvents } from './facts.js';
import { holidays } from './tables.js';

const selectCalendarFacts = defineFactsQuery('calendar', {
  ...deadlineFacts,
  ...eventFacts,
  holidays: (db) =>
    db
      .select(
        selectJsonList({
          id: holidays.id,
          name: holidays.name,
          startDate: holidays.startDate,
          endDate: holidays.endDate,
        })
      )
      .from(holidays)
      .where(
        and(
          not(holidays.isArchived),
          gte(holidays.endDate, sql.placeholder('fromDate')),
          lte(holidays.startDate, sql.placeholder('toDate'))
        )
      ),
});

const getUtcDayKey = (instant) => instant.toISOString().slice(0, 10);

async function resolveBound(context, bound, dayOffset) {
  if (bound instanceof Date) return bound;
  const { timeZone } = await getCollege(context);
  return resolveWallClock(addDaysToKey(bound, dayOffset), 0, timeZone);
}

/** Converts a parsed query to Dates. A plain date is a whole day in the college's zone, `to` included. */
export async function resolveRange(context, query) {
  const from = await resolveBound(context, query.from, 0);
  const to = await resolveBound(context, query.to, 1);
  if (to <= from) throw createValidationError({ to: 'range_end_before_start' });
  if (to - from > MAX_CALENDAR_RANGE_DAYS * DAY_MS) {
    throw createValidationError({ to: 'range_too_long' });
  }
  return { from, to };
}

/** Returns the user's `{ events, deadlines, holidays }` from `from` up to, but excluding, `to`. */
export async function loadCalendar(context, user, { from, to }) {
  const facts = await selectCalendarFacts(context, {
    userId: user.id,
    from,
    to,
    fromDate: getUtcDayKey(from),
    toDate: getUtcDayKey(to),
  });
  return {
    events: serializeEvents(facts.events, user.language),
    deadlines: buildDeadlines(facts, user).filter(
      ({ dueAt }) => from <= new Date(dueAt) && new Date(dueAt) < to
    ),
    holidays: facts.holidays
      .map((holiday) => ({ ...holiday, name: localizeText(holiday.name, user.language) }))
      .sort((a, b) => a.startDate.localeCompare(b.startDate)),
  };
}
