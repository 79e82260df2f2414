import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAnnouncement } from './use-announcement';

interface ToastAction {
  label: string;
  onPress: () => void;
}

type ShowToast = (message: string, action?: ToastAction) => void;

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar and the footer above it. */
const TOAST_BOTTOM_OFFSET = 124;

const ToastContext = createContext<ShowToast>(() => undefined);

/** Returns a function that shows a short message, which replaces any earlier one. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ key: number; message: string; action?: ToastAction } | null>(null);
  const showToast = useCallback<ShowToast>((message, action) => {
    // An open keyboard would cover the toast.
    Keyboard.dismiss();
    setToast((previous) => ({ key: (previous?.key ?? 0) + 1, message, action }));
  }, []);
  useAnnouncement(toast?.message);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.key}
          visible
          action={toast.action}
          duration={TOAST_DURATION_MS}
          wrapperStyle={styles.toast}
          onDismiss={() => setToast(null)}
        >
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({ toast: { bottom: TOAST_BOTTOM_OFFSET } });
