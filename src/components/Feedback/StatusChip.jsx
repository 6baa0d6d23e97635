import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

/** `tone` is primary, muted, success, warning, danger, info or personal. */
export function StatusChip({ label, tone, icon }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="label" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
