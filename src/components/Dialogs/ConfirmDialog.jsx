import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../Controls/Button.jsx';
import { InlineError } from '../Feedback/InlineError.jsx';
import { EntranceView } from '../Layout/EntranceView.jsx';
import { useInputRevealRef } from '../Layout/useInputRevealRef.js';
import { Text } from '../Theme/Text.jsx';
import { ModalBackdrop } from './ModalBackdrop.jsx';

/**
 * Mount it while it is open. It shows a spinner while the promise of `onConfirm` is pending, closes
 * when it resolves, and shows the error when it rejects.
 */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  children,
}) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const scrollRef = useInputRevealRef();
  const { run, isPending, error } = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  const closeIfIdle = () => isPending || onClose();

  return (
    <ModalBackdrop label={title} style={styles.backdrop} onClose={closeIfIdle}>
      <EntranceView
        animation="fadeIn"
        duration={150}
        style={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView
          ref={scrollRef}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, hasLargeText && styles.compactContent]}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          {children}
          <InlineError error={error} />
          <View style={styles.actions}>
            <Button
              variant="outlined"
              label={cancelLabel ?? t('actions.cancel')}
              disabled={isPending}
              onPress={onClose}
              style={styles.button}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              disabled={isConfirmDisabled}
              isPending={isPending}
              onPress={run}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </EntranceView>
    </ModalBackdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center' },
  dialog: { width: '90%', maxWidth: 440, maxHeight: '88%', borderRadius: RADIUS.sheet },
  content: { gap: SPACING.md, padding: SPACING.xl },
  compactContent: { paddingHorizontal: SPACING.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  button: { flexGrow: 1 },
});
