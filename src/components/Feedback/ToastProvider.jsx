import { createContext, use, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { contentStyles } from '../Layout/contentStyles.js';

const DEFAULT_DURATION_MS = 5000;

const ToastContext = createContext(null);

/** Returns `showToast({ message, actionLabel, onAction, durationMs })`. A toast outlives its screen. */
export const useToast = () => use(ToastContext);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback(
    (nextToast) => setToast((current) => ({ ...nextToast, id: (current?.id ?? 0) + 1 })),
    []
  );
  const dismissToast = () => setToast((current) => (current === toast ? null : current));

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
          wrapperStyle={[contentStyles.column, styles.wrapper]}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

// The offset clears the tab bar and screen footers.
const styles = StyleSheet.create({ wrapper: { bottom: 76 } });
