import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useIsSlow } from '../../hooks/useIsSlow.js';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryTint', foreground: 'primary' },
  gold: { background: 'gold', foreground: 'onGold' },
  danger: { background: 'danger', foreground: 'onDanger' },
  outlined: { border: 'muted', foreground: 'primary' },
  outlinedOnGradient: { border: 'onGradientMuted', foreground: 'onGradient' },
  text: { foreground: 'primary' },
  textDanger: { foreground: 'danger' },
  textOnGradient: { foreground: 'onGradient' },
};

const getDisabledTokens = ({ background, border }) => ({
  background: background && 'mutedTint',
  border: border && 'divider',
  foreground: 'muted',
});

/** Unlike Paper's Button, the label wraps, so Spanish and large text are never cut off. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isPending = false,
  disabled = false,
  onPress,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const isSlow = useIsSlow(isPending);
  const hasLargeText = useHasLargeText();
  const { background, border, foreground } = disabled
    ? getDisabledTokens(VARIANTS[variant])
    : VARIANTS[variant];

  return (
    <TouchableRipple
      borderless
      role="button"
      // Without a label, Android keeps "busy" as the description after the action has ended.
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled}
      onPress={() => isPending || onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && [styles.outlined, { borderColor: colors[border] }],
        style,
      ]}
      {...pressableProps}
    >
      <View style={[styles.content, !background && !border && styles.textContent]}>
        {isSlow && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {!isSlow && !hasLargeText && icon && <Icon name={icon} size={20} color={foreground} />}
        <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    borderRadius: MIN_TARGET_SIZE / 2,
  },
  outlined: { borderWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
  },
  textContent: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
