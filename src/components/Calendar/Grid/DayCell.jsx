import { memo, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../../constants/theme.js';
import {
  DEADLINE_TONE,
  formatSpokenDate,
  getEventTone,
  listDayCounts,
} from '../eventPresentation.js';
import { DayNumber } from './DayNumber.jsx';

const listDotTones = ({ events, deadlines }) => [
  ...new Set([...events.map(getEventTone), ...deadlines.map(() => DEADLINE_TONE)]),
];

const getCellStyle = ({ pressed }) => [styles.cell, pressed && styles.pressed];

/** A day that has not loaded shows a dash, so that it does not look free. */
function DayDots({ day, testID }) {
  const { colors } = useTheme();
  if (!day) return <View style={[styles.placeholder, { backgroundColor: colors.divider }]} />;
  const tones = listDotTones(day);
  if (tones.length === 0) return null;
  return (
    <View testID={testID} style={styles.dots}>
      {tones.map((tone) => (
        <View key={tone} style={[styles.dot, { backgroundColor: colors[tone] }]} />
      ))}
    </View>
  );
}

/** Takes `t` and `formatter` as props, to spare each of a hundred cells two store subscriptions. */
export const DayCell = memo(function DayCell({
  dayKey,
  day,
  numberSize,
  fontScale,
  isSelected,
  isToday,
  isMuted,
  hasTestIds,
  t,
  formatter,
  onSelect,
}) {
  const label = useMemo(
    () => [formatSpokenDate(dayKey, t, formatter), ...listDayCounts(day, t)].join(', '),
    [dayKey, day, t, formatter]
  );
  // Adjacent pages repeat some dates, and an id must name one view.
  const getTestId = (prefix) => (hasTestIds ? `${prefix}-${dayKey}` : undefined);

  return (
    <Pressable
      testID={getTestId('day')}
      role="button"
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      accessibilityHint={isToday ? t('time.today') : undefined}
      onPress={() => onSelect(dayKey)}
      style={getCellStyle}
    >
      <DayNumber
        dayKey={dayKey}
        size={numberSize}
        fontScale={fontScale}
        isSelected={isSelected}
        isHighlighted={isToday}
        isMuted={isMuted || !day}
      />
      <DayDots day={day} testID={getTestId('dots')} />
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 2 },
  pressed: { opacity: 0.6 },
  dots: { flexDirection: 'row', gap: 2, maxWidth: '100%' },
  dot: { flexShrink: 1, width: 6, height: 6, borderRadius: RADIUS.round },
  placeholder: { width: 18, height: 4, borderRadius: RADIUS.round },
});
