import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { Button } from '../Controls/Button.jsx';
import { Icon } from '../Theme/Icon.jsx';
import { Text } from '../Theme/Text.jsx';

// Beside an action, a longer message would become a narrow column on a small phone.
const MAX_INLINE_MESSAGE_LENGTH = 80;

/** A tinted message with an optional action. */
export function Banner({ tone = 'warning', icon, message, actionLabel, onAction, style }) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isActionBelow =
    Boolean(actionLabel) && (hasLargeText || message.length > MAX_INLINE_MESSAGE_LENGTH);
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <View style={[styles.content, isActionBelow && styles.fullWidth]}>
        {!hasLargeText && <Icon name={icon} size={22} color={tone} />}
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
      </View>
      {actionLabel && <Button variant="text" label={actionLabel} onPress={onAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: '60%',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TARGET_SIZE,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  fullWidth: { flexBasis: '100%', paddingTop: SPACING.md, paddingBottom: 0 },
  message: { flex: 1 },
});
