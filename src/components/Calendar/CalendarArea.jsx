import { addMonthsToKey, getMonthKey } from '@larkway/domain/calendarGrid';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSharedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { getCalendarMonth } from '../../store/calendar/events.js';
import { selectViewMode } from '../../store/calendar/view.js';
import { contentStyles } from '../Layout/contentStyles.js';
import { MonthView } from './Grid/MonthView.jsx';
import { WeekdayRow } from './Grid/WeekdayRow.jsx';
import { DayPanel } from './Panel/DayPanel.jsx';
import { usePanelMotion } from './Panel/usePanelMotion.js';
import { PressGuardContext } from './pressGuard.js';
import { WEEK_GUTTER_WIDTH, WeekView } from './Timeline/WeekView.jsx';
import { useDaySelection } from './useDaySelection.js';

/** A component of its own, so that these requests do not render the area. */
const AdjacentMonthsPrefetcher = memo(function AdjacentMonthsPrefetcher({ monthKey }) {
  getCalendarMonth.useQuerySubscription(addMonthsToKey(monthKey, -1));
  getCalendarMonth.useQuerySubscription(addMonthsToKey(monthKey, 1));
  return null;
});

function MeasuredArea({ size, GridView }) {
  const { today, selectedDayKey, selectDay } = useDaySelection();
  const motion = usePanelMotion(size.height);
  const pressGuard = useSharedValue(0);
  // A new month is painted first, and the panel follows.
  const deferredDayKey = useDeferredValue(selectedDayKey);
  const panelMonthKey = getMonthKey(deferredDayKey);
  const isSameMonth = panelMonthKey === getMonthKey(selectedDayKey);
  const sharedProps = { today, motion, width: size.width, onSelectDay: selectDay };

  return (
    <PressGuardContext value={pressGuard}>
      <GridView {...sharedProps} selectedDayKey={selectedDayKey} />
      <DayPanel {...sharedProps} dayKey={isSameMonth ? selectedDayKey : deferredDayKey} />
      <AdjacentMonthsPrefetcher monthKey={panelMonthKey} />
    </PressGuardContext>
  );
}

/** The weekday row, and below it the area that the grid and the day panel share. */
export function CalendarArea() {
  const { colors } = useTheme();
  const isWeek = useSelector(selectViewMode) === 'week';
  const [size, setSize] = useState(null);

  function updateSize({ nativeEvent: { layout } }) {
    // A screen that is covered by another can measure as empty.
    if (layout.height > 0) setSize(layout);
  }

  return (
    <View style={[contentStyles.fill, { backgroundColor: colors.surface }]}>
      <WeekdayRow leftInset={isWeek ? WEEK_GUTTER_WIDTH : 0} />
      <View testID="calendar-area" onLayout={updateSize} style={styles.area}>
        {size && <MeasuredArea size={size} GridView={isWeek ? WeekView : MonthView} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
