import { addMonthsToKey, getMonthKey } from '@larkway/domain/calendarGrid';
import { getDayKey } from '@larkway/domain/time';
import { useCallback, useDeferredValue, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CalendarArea } from '../../components/Calendar/CalendarArea.jsx';
import { CalendarTitle } from '../../components/Calendar/CalendarTitle.jsx';
import { MonthPickerSheet } from '../../components/Calendar/MonthPickerSheet.jsx';
import { useClockSelector } from '../../components/Calendar/useClockSelector.js';
import { IconButton } from '../../components/Controls/IconButton.jsx';
import { Screen } from '../../components/Layout/Screen.jsx';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { getCalendarMonth } from '../../store/calendar/events.js';
import {
  selectSelectedDayKey,
  selectViewMode,
  setSelection,
  setViewMode,
} from '../../store/calendar/view.js';

/** A component of its own, so that these requests do not render the screen. */
function AdjacentMonthsPrefetcher({ monthKey }) {
  const deferredMonthKey = useDeferredValue(monthKey);
  getCalendarMonth.useQuerySubscription(addMonthsToKey(deferredMonthKey, -1));
  getCalendarMonth.useQuerySubscription(addMonthsToKey(deferredMonthKey, 1));
  return null;
}

export function CalendarScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { timeZone } = useFormatter();
  const today = useClockSelector((now) => getDayKey(now, timeZone));
  const selectedDayKey = useSelector((state) => selectSelectedDayKey(state, today));
  const viewMode = useSelector(selectViewMode);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectDay = useCallback(
    (dayKey) => dispatch(setSelection({ dayKey, today })),
    [dispatch, today]
  );
  const selectionProps = { selectedDayKey, today, viewMode, onSelectDay: selectDay };

  return (
    <Screen
      tipName="calendar"
      titleContent={
        <CalendarTitle
          dayKey={selectedDayKey}
          today={today}
          viewMode={viewMode}
          onPressMonth={() => setIsPickerOpen(true)}
          onChangeViewMode={(mode) => dispatch(setViewMode(mode))}
        />
      }
      actions={
        <IconButton
          icon="calendar-today-outline"
          label={t('screens.calendar.today')}
          onPress={() => selectDay(today)}
        />
      }
    >
      <CalendarArea {...selectionProps} />
      <AdjacentMonthsPrefetcher monthKey={getMonthKey(selectedDayKey)} />
      {isPickerOpen && (
        <MonthPickerSheet {...selectionProps} onClose={() => setIsPickerOpen(false)} />
      )}
    </Screen>
  );
}
