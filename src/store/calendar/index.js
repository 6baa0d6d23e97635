import { getMonthKey } from '@larkway/domain/calendarGrid';
import { getDayKey } from '@larkway/domain/time';
import { selectLocale } from '../preferences.js';
import { getCalendarMonth } from './events.js';
import { calendarViewSlice } from './view.js';

/** Keeps the current month stored, so that it opens offline even if the tab was never visited. */
function subscribeToCurrentMonth({ dispatch, getState }) {
  const today = getDayKey(Date.now(), selectLocale(getState()).timeZone);
  return dispatch(getCalendarMonth.initiate(getMonthKey(today))).unsubscribe;
}

export const calendarModule = {
  slices: { cache: [calendarViewSlice] },
  start: subscribeToCurrentMonth,
};
