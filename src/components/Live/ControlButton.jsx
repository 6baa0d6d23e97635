import { Pressable, StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING, THEMES } from '../../constants/theme.js';
import { CountBadge } from '../Feedback/CountBadge.jsx';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

const { dark, light } = THEMES;

// Smaller than the touch target, so that six circles stay apart on the narrowest phone.
const CIRCLE_SIZE = 44;

const TONES = {
  neutral: { background: dark.colors.mutedTint, foreground: dark.colors.text },
  primary: { background: dark.colors.primary, foreground: dark.colors.onPrimary },
  gold: { background: dark.colors.gold, foreground: dark.colors.onGold },
  danger: { background: light.colors.danger, foreground: light.colors.onDanger },
};

/** A round call control with its label below. `isOverVideo` puts the label on a scrim. */
export function ControlButton({
  icon,
  label,
  tone = 'neutral',
  badgeCount,
  isOverVideo = false,
  onPress,
  style,
  ...pressableProps
}) {
  const { background, foreground } = TONES[tone];
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, style]}
      {...pressableProps}
    >
      <View style={[styles.circle, { backgroundColor: background }]}>
        <Icon name={icon} color={foreground} />
      </View>
      <Text
        variant="label"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={isOverVideo && styles.scrimLabel}
      >
        {label}
      </Text>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: SPACING.xs, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: RADIUS.round,
  },
  badge: { position: 'absolute', top: -SPACING.xs, left: '50%', marginLeft: 6 },
  scrimLabel: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
    backgroundColor: dark.colors.scrim,
  },
});
