import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import { Text } from '../Theme/Text.jsx';

export function FunnelRow({ label, count, maxCount, onPress }) {
  const { colors } = useTheme();
  const barStyle = { width: `${(100 * count) / maxCount}%`, backgroundColor: colors.primary };
  return (
    <TouchableRipple role="button" onPress={onPress}>
      <View style={styles.row}>
        <Text style={styles.label}>{label}</Text>
        <View style={[styles.track, { backgroundColor: colors.mutedTint }]}>
          {count > 0 && <View style={[styles.bar, barStyle]} />}
        </View>
        <Text variant="bodyStrong" align="right" style={styles.count}>
          {count}
        </Text>
      </View>
    </TouchableRipple>
  );
}

// The track has a fixed width and wraps below a long label, so that all bars keep one scale.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
  },
  label: { minWidth: '36%', paddingRight: SPACING.xs },
  track: { width: '48%', height: SPACING.lg, borderRadius: SPACING.xs },
  bar: { minWidth: SPACING.xs, height: '100%', borderRadius: SPACING.xs },
  count: { flexGrow: 1 },
});
