import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, RADIUS } from '../../constants/theme.js';
import { CountBadge } from '../Feedback/CountBadge.jsx';
import { Icon } from '../Theme/Icon.jsx';

/** `label` is the accessible name. `color` and `background` are theme tokens. */
export function IconButton({
  icon,
  iconSize,
  label,
  color = 'text',
  background,
  badgeCount = 0,
  disabled,
  onPress,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  return (
    <View style={[disabled && styles.disabled, style]}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={label}
        disabled={disabled}
        onPress={() => onPress()}
        style={[styles.button, background && { backgroundColor: colors[background] }]}
        {...pressableProps}
      >
        <Icon name={icon} size={iconSize} color={color} />
      </TouchableRipple>
      <CountBadge count={badgeCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.round,
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: 2, right: 2 },
});
