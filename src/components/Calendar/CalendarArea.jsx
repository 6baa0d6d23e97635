import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSharedValue } from 'react-native-reanimated';
import { contentStyles } from '../Layout/contentStyles.js';
import { MonthView } from './Grid/MonthView.jsx';
import { WeekdayRow } from './Grid/WeekdayRow.jsx';
import { DayPanel } from './Panel/DayPanel.jsx';
import { usePanelMotion } from './Panel/usePanelMotion.js';
import { PressGuardContext } from './pressGuard.js';
import { WEEK_GUTTER_WIDTH, WeekView } from './Timeline/WeekView.jsx';

function MeasuredArea({ size, viewMode, selectedDayKey, today, onSelectDay }) {
  const motion = usePanelMotion(size.height);
  const pressGuard = useSharedValue(0);
  const GridView = viewMode === 'week' ? WeekView : MonthView;
  const sharedProps = { today, motion, width: size.width, onSelectDay };
  return (
    <PressGuardContext value={pressGuard}>
      <GridView {...sharedProps} selectedDayKey={selectedDayKey} />
      <DayPanel {...sharedProps} dayKey={selectedDayKey} />
    </PressGuardContext>
  );
}

/** The weekday row, and below it the area that the grid and the day panel share. */
export function CalendarArea(areaProps) {
  const { colors } = useTheme();
  const [size, setSize] = useState(null);

  function updateSize({ nativeEvent: { layout } }) {
    // A screen that is covered by another can measure as empty.
    if (layout.height > 0) setSize(layout);
  }

  return (
    <View style={[contentStyles.fill, { backgroundColor: colors.surface }]}>
      <WeekdayRow leftInset={areaProps.viewMode === 'week' ? WEEK_GUTTER_WIDTH : 0} />
      <View testID="calendar-area" onLayout={updateSize} style={styles.area}>
        {size && <MeasuredArea size={size} {...areaProps} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
