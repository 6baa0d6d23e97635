import { addDaysToKey, DAY_MS, getWeekdayIndex, parseDayKey } from './time.js';

// A month key is 'YYYY-MM'. Grids are built from plain dates, so no time zone can shift them.

const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

export const getMonthKey = (dayKey) => dayKey.slice(0, 7);
export const getFirstDayKey = (monthKey) => `${monthKey}-01`;
export const getDayOfMonth = (dayKey) => Number(dayKey.slice(8));

/** Takes a day key or a month key. */
export const getYear = (key) => Number(key.slice(0, 4));

/** Returns a number that is one higher for each following month. */
export const getMonthIndex = (monthKey) =>
  getYear(monthKey) * MONTHS_PER_YEAR + Number(monthKey.slice(5));

/** Returns a number that is one higher for each following day. */
export const getDayIndex = (dayKey) => parseDayKey(dayKey) / DAY_MS;

export const addWeeksToKey = (dayKey, weekCount) => addDaysToKey(dayKey, weekCount * DAYS_PER_WEEK);

export function addMonthsToKey(monthKey, monthCount) {
  const [year, month] = monthKey.split('-').map(Number);
  return getMonthKey(new Date(Date.UTC(year, month - 1 + monthCount)).toISOString());
}

/** Lists the day keys of the week that holds `dayKey`. `firstWeekday` is 0 for Sunday. */
export function listWeekDays(dayKey, firstWeekday) {
  const columnIndex = (getWeekdayIndex(dayKey) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    addDaysToKey(dayKey, index - columnIndex)
  );
}

/** Returns a number that is one higher for each following week. */
export const getWeekIndex = (dayKey, firstWeekday) =>
  Math.floor(getDayIndex(listWeekDays(dayKey, firstWeekday)[0]) / DAYS_PER_WEEK);

/** Lists the four to six weeks that cover a month. */
export function listMonthWeeks(monthKey, firstWeekday) {
  const weeks = [];
  let week = listWeekDays(getFirstDayKey(monthKey), firstWeekday);
  while (getMonthKey(week[0]) <= monthKey) {
    weeks.push(week);
    week = week.map((dayKey) => addWeeksToKey(dayKey, 1));
  }
  return weeks;
}

/** Returns the day to select on opening a month: `today` if it is in that month, else the first. */
export const getDefaultDayKey = (monthKey, today) =>
  getMonthKey(today) === monthKey ? today : getFirstDayKey(monthKey);
