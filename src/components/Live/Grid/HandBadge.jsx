import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../../constants/theme.js';
import { Icon } from '../../Theme/Icon.jsx';
import { Text } from '../../Theme/Text.jsx';

/** A raised hand with its `position` in the queue. Its tile or row says so to screen readers. */
export function HandBadge({ position, style }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.gold }, style]}>
      <Icon name="hand-back-right" size={14} color="onGold" />
      <Text variant="label" color="onGold" maxFontSizeMultiplier={1.5}>
        {position}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
});
