import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TEXT_VARIANTS } from '../../constants/theme.js';

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

/** `variant` is a key of TEXT_VARIANTS and `color` is a theme token. */
export function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
