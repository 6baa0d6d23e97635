import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TEXT_VARIANTS } from '../../constants/theme.js';

const variantStyles = StyleSheet.create(TEXT_VARIANTS);

// Like the system's own titles, large text grows less, so that a long word still fits on a line.
const MAX_FONT_SCALES = { display: 1.2, title: 1.5, heading: 1.6, subheading: 1.8 };

/** `variant` is a key of TEXT_VARIANTS and `color` is a theme token. */
export function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[variantStyles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
