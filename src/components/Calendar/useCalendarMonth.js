import { EMPTY_DAY, groupByDay } from '@larkway/domain/calendarDays';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useGetCalendarMonthQuery } from '../../store/calendar/events.js';

const getUnknownDay = () => undefined;

// The grid and the panel share one grouping of each response.
const createDayGetter = weakMapMemoize(({ items, deadlines, holidays }, timeZone) => {
  const days = groupByDay({ events: items, deadlines, holidays }, timeZone);
  return (dayKey) => days.get(dayKey) ?? EMPTY_DAY;
});

/** Returns the month's `query`, and `getDay(dayKey)`, which returns undefined until it has loaded. */
export function useCalendarMonth(monthKey) {
  const { timeZone } = useFormatter();
  const query = useGetCalendarMonthQuery(monthKey);
  return { query, getDay: query.data ? createDayGetter(query.data, timeZone) : getUnknownDay };
}
