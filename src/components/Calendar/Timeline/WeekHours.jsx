import { getMonthKey } from '@larkway/domain/calendarGrid';
import { getFirstBusyHour } from '@larkway/domain/calendarTimeline';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { Text } from '../../Theme/Text.jsx';
import { MAX_FIXED_FONT_SCALE } from '../textFit.js';
import { useCalendarMonth } from '../useCalendarMonth.js';
import { useHourLabels } from './useHourLabels.js';

/** The week's scrolling hours behind `children`. They scroll to the selected day's first event. */
export function WeekHours({ selectedDayKey, hourHeight, coveredHeight, children }) {
  const { colors } = useTheme();
  const { timeZone } = useFormatter();
  const hourLabels = useHourLabels();
  const isMotionReduced = useReducedMotion();
  const day = useCalendarMonth(getMonthKey(selectedDayKey)).getDay(selectedDayKey);
  const firstTop = getFirstBusyHour(day?.events ?? [], selectedDayKey, timeZone) * hourHeight;
  const scrollRef = useRef(null);
  const [isLaidOut, setIsLaidOut] = useState(false);

  useEffect(() => {
    if (isLaidOut)
      scrollRef.current.scrollTo({ y: firstTop - SPACING.md, animated: !isMotionReduced });
  }, [isLaidOut, firstTop, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      testID="week-grid"
      tabIndex={0}
      style={[styles.line, { borderColor: colors.divider }]}
      onContentSizeChange={() => setIsLaidOut(true)}
      // A deadline at midnight is drawn below the last hour.
      contentContainerStyle={{ paddingBottom: coveredHeight + hourHeight }}
    >
      {hourLabels.map((label) => (
        <View
          key={label}
          aria-hidden
          style={[styles.line, { height: hourHeight, borderColor: colors.divider }]}
        >
          <Text
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </Text>
        </View>
      ))}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { borderTopWidth: StyleSheet.hairlineWidth },
  label: { paddingLeft: SPACING.xs, fontSize: 11 },
});
