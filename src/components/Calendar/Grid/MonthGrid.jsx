import { getMonthKey, listMonthWeeks } from '@larkway/domain/calendarGrid';
import { memo, useMemo } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectLocale } from '../../../store/preferences.js';
import { useCalendarMonth } from '../useCalendarMonth.js';
import { MonthRow } from './MonthRow.jsx';

/** The month of `selectedDayKey`. While `isFolded`, only the selected week shows. */
export const MonthGrid = memo(function MonthGrid({
  selectedDayKey,
  motion: { fraction, targetFraction },
  isActive,
  isFolded,
  ...rowProps
}) {
  const { firstWeekday } = useSelector(selectLocale);
  const monthKey = getMonthKey(selectedDayKey);
  const { getDay } = useCalendarMonth(monthKey);
  const weeks = useMemo(() => listMonthWeeks(monthKey, firstWeekday), [monthKey, firstWeekday]);
  const selectedRowIndex = weeks.findIndex((dayKeys) => dayKeys.includes(selectedDayKey));
  // An off-screen month skips the frames of a drag.
  const rowFraction = useDerivedValue(() => (isActive ? fraction.get() : targetFraction.get()));

  return weeks.map((dayKeys, rowIndex) => (
    <MonthRow
      key={dayKeys[0]}
      dayKeys={dayKeys}
      monthKey={monthKey}
      getDay={getDay}
      fraction={rowFraction}
      rowIndex={rowIndex}
      rowCount={weeks.length}
      selectedRowIndex={selectedRowIndex}
      selectedDayKey={rowIndex === selectedRowIndex ? selectedDayKey : null}
      isHidden={isFolded && rowIndex !== selectedRowIndex}
      {...rowProps}
    />
  ));
});
