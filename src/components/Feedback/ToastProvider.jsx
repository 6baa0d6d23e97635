import { createContext, use, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { RADIUS, SPACING, TEXT_VARIANTS } from '../../constants/theme.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { contentStyles } from '../Layout/contentStyles.js';
import { Text } from '../Theme/Text.jsx';
import { useIosAnnouncement } from './useIosAnnouncement.js';

const DEFAULT_DURATION_MS = 5000;
// Clears the tab bar and screen footers.
const BOTTOM_OFFSET = 76;

const ToastContext = createContext(null);

/**
 * Returns `showToast({ message, actionLabel, onAction, durationMs })`. A toast outlives its screen;
 * `showToast(null)` hides it.
 */
export const useToast = () => use(ToastContext);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    (nextToast) => setToast((current) => nextToast && { ...nextToast, id: (current?.id ?? 0) + 1 }),
    []
  );
  const dismissToast = () => setToast((current) => (current === toast ? null : current));
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const hasLargeText = useHasLargeText();
  useIosAnnouncement(toast?.message);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          duration={toast.durationMs ?? DEFAULT_DURATION_MS}
          onDismiss={dismissToast}
          action={
            toast.actionLabel && {
              label: toast.actionLabel,
              labelStyle: TEXT_VARIANTS.bodyStrong,
              onPress: toast.onAction,
            }
          }
          wrapperStyle={[contentStyles.column, { bottom: keyboardHeight + BOTTOM_OFFSET }]}
          style={styles.toast}
          contentStyle={hasLargeText && styles.wideMessage}
        >
          <Text color="surface">{toast.message}</Text>
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginHorizontal: SPACING.md,
    borderRadius: RADIUS.card,
  },
  // The action wraps below it.
  wideMessage: { flexBasis: '80%' },
});
