import { createContext, useCallback, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/components/theme';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

import { Toast, type ToastOptions } from './Toast';

type ShowToast = (options: ToastOptions) => void;

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 8000;
// Clears both the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84;

const ToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time; a new toast replaces the current one. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  const showToast = useCallback<ShowToast>((options) => {
    setToast({ ...options });
    AccessibilityInfo.announceForAccessibility(options.message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  return (
    <ToastContext value={showToast}>
      {children}
      <View style={[styles.container, { bottom }]}>
        {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
      </View>
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.page,
    right: SPACING.page,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
