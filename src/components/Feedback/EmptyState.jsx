import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { Pip } from '../Brand/Pip.jsx';
import { Button } from '../Controls/Button.jsx';
import { Text } from '../Theme/Text.jsx';

export function EmptyState({ mood = 'calm', title, message, actionLabel, actionIcon, onAction }) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.container, hasLargeText && styles.compact]}>
      <Pip mood={mood} size={hasLargeText ? 80 : 120} />
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {actionLabel && (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  compact: { padding: SPACING.sm },
  action: { minWidth: 140 },
  message: { maxWidth: 340, marginBottom: SPACING.sm },
});
