import { getMonthKey, listWeekDays } from '@larkway/domain/calendarGrid';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MIN_TARGET_SIZE } from '../../../constants/theme.js';
import { selectLocale } from '../../../store/preferences.js';
import { useCalendarMonth } from '../useCalendarMonth.js';
import { DayCells } from './DayCells.jsx';

/** The week of `selectedDayKey`. */
export const WeekStrip = memo(function WeekStrip({ selectedDayKey, ...cellProps }) {
  const { firstWeekday } = useSelector(selectLocale);
  const { getDay } = useCalendarMonth(getMonthKey(selectedDayKey));
  return (
    <View style={styles.strip}>
      <DayCells
        dayKeys={listWeekDays(selectedDayKey, firstWeekday)}
        selectedDayKey={selectedDayKey}
        getDay={getDay}
        {...cellProps}
      />
    </View>
  );
});

const styles = StyleSheet.create({ strip: { flexDirection: 'row', height: MIN_TARGET_SIZE } });
