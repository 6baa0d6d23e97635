import { createContext, use, useCallback, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { contentStyles } from '../Layout/contentStyles.js';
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
          action={toast.actionLabel && { label: toast.actionLabel, onPress: toast.onAction }}
          wrapperStyle={[contentStyles.column, { bottom: keyboardHeight + BOTTOM_OFFSET }]}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}
