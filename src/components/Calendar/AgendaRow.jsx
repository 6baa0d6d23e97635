import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { Text } from '../Theme/Text.jsx';
import { useGuardedPress } from './pressGuard.js';

const MIN_TIMES_WIDTH = 62;

/** A row of a day: its times, a bar in `tone`, its texts, a passive `mark` and a separate `action`. */
export function AgendaRow({
  time,
  secondaryTime,
  tone,
  title,
  subtitle,
  isStruck,
  mark,
  action,
  hasDivider,
  onPress,
}) {
  const { colors } = useTheme();
  const handlePress = useGuardedPress(onPress);
  const hasLargeText = useHasLargeText();
  const minWidth = MIN_TIMES_WIDTH * useWindowDimensions().fontScale;
  const times = (
    <View style={hasLargeText ? styles.timesAbove : [styles.timesBeside, { minWidth }]}>
      <Text variant="captionStrong">{time}</Text>
      {secondaryTime && (
        <Text variant="caption" color="muted">
          {secondaryTime}
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.row}>
      {hasDivider && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
      <TouchableRipple
        role="button"
        onPress={handlePress}
        style={[styles.main, hasLargeText && styles.wideMain]}
      >
        <View style={styles.content}>
          {!hasLargeText && times}
          <View style={[styles.bar, { backgroundColor: colors[tone] }]} />
          <View style={styles.details}>
            <View style={[styles.texts, hasLargeText && styles.wideTexts]}>
              {hasLargeText && times}
              <Text variant="bodyStrong" numberOfLines={3} style={isStruck && styles.struck}>
                {title}
              </Text>
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            </View>
            {mark}
          </View>
        </View>
      </TouchableRipple>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  divider: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg, height: 1 },
  main: { flexGrow: 1, flexBasis: '68%' },
  // An icon button still fits beside it, and a labelled one moves below.
  wideMain: { flexBasis: '80%' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  timesAbove: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  timesBeside: { maxWidth: '36%' },
  bar: { alignSelf: 'stretch', width: 4, borderRadius: RADIUS.round },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  // The mark moves below the texts before they wrap.
  texts: { flexGrow: 1, flexShrink: 1 },
  wideTexts: { flexBasis: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
