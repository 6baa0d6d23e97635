import { MINUTES_PER_HOUR } from '@larkway/domain/calendarTimeline';
import { getWallClock } from '@larkway/domain/time';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../../constants/theme.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useClockSelector } from '../useClockSelector.js';

export function NowLine({ hourHeight, firstHour = 0 }) {
  const { colors } = useTheme();
  const { timeZone } = useFormatter();
  const minuteOfDay = useClockSelector((now) => getWallClock(now, timeZone).minuteOfDay);
  const top = (minuteOfDay / MINUTES_PER_HOUR - firstHour) * hourHeight;
  return (
    <View testID="now-line" style={[styles.line, { top, backgroundColor: colors.danger }]}>
      <View style={[styles.dot, { backgroundColor: colors.danger }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    top: -4,
    left: -6,
    width: 10,
    height: 10,
    borderRadius: RADIUS.round,
  },
});
