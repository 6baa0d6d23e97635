import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { contentStyles } from '../Layout/contentStyles.js';
import { Text } from '../Theme/Text.jsx';

export function FunnelRow({ label, count, maxCount, onPress }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <TouchableRipple
      role="button"
      aria-label={`${label}: ${t('screens.applicants.total', { count })}`}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={styles.labels}>
          <Text style={contentStyles.fill}>{label}</Text>
          <Text variant="bodyStrong">{count}</Text>
        </View>
        <View style={[styles.bar, { backgroundColor: colors.background }]}>
          {count > 0 && (
            <View
              style={[
                styles.bar,
                { width: `${(100 * count) / maxCount}%`, backgroundColor: colors.primary },
              ]}
            />
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  labels: { flexDirection: 'row', gap: SPACING.sm },
  bar: { minWidth: SPACING.sm, height: SPACING.md, borderRadius: SPACING.xs },
});
