import { HOURS_PER_DAY } from '@larkway/domain/calendarTimeline';
import { HOUR_MS } from '@larkway/domain/time';
import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { selectLanguage, selectLocale } from '../../../store/preferences.js';
import { createFormatter } from '../../../utils/format.js';

const selectHourLabels = createSelector([selectLanguage, selectLocale], (language, locale) => {
  // UTC has every hour on every day.
  const { formatHour } = createFormatter(language, { ...locale, timeZone: 'UTC' });
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) => formatHour(hour * HOUR_MS));
});

/** Returns the labels of the hours 0 to 23, in the device's clock format. */
export const useHourLabels = () => useSelector(selectHourLabels);
