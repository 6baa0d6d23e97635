import { StyleSheet, View } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { InlineError } from '../Feedback/InlineError.jsx';
import { Text } from '../Theme/Text.jsx';

/** An outlined input with its hint or error below. `trailing` is an IconButton inside its right edge. */
export function TextField({ label, hint, errorMessage, trailing, ...inputProps }) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.container, hasLargeText && styles.belowLargeLabel]}>
      <View>
        <TextInput
          mode="outlined"
          label={label}
          aria-label={label}
          aria-invalid={Boolean(errorMessage)}
          error={Boolean(errorMessage)}
          outlineStyle={[styles.outline, inputProps.disabled && { borderColor: colors.divider }]}
          contentStyle={trailing && styles.contentWithTrailing}
          style={{ backgroundColor: colors.surface }}
          {...inputProps}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <InlineError message={errorMessage} />
      {hint && !errorMessage ? (
        <Text variant="caption" color="muted" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  belowLargeLabel: { paddingTop: SPACING.xs },
  outline: { borderRadius: RADIUS.field },
  contentWithTrailing: { paddingRight: MIN_TARGET_SIZE + SPACING.xs },
  trailing: {
    position: 'absolute',
    // Paper reserves this space above the outline for the floating label.
    top: 6,
    bottom: 0,
    right: SPACING.xs,
    justifyContent: 'center',
  },
  hint: { paddingHorizontal: SPACING.xs },
});
