import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { Text } from '../Theme/Text.jsx';

const MAX_COUNT = 99;

/** Hidden from screen readers: the control that carries it states the count in its label. */
export function CountBadge({ count, style, testID }) {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View
      aria-hidden
      testID={testID}
      style={[styles.badge, { backgroundColor: colors.danger, borderColor: colors.surface }, style]}
    >
      <Text variant="label" color="onDanger" maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
});
