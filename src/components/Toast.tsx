import React, {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describeError } from '@/i18n/common';
import { useServices } from '@/services/services-context';
import { Text } from './Text';

const DURATION_MS = 2500;
const DURATION_WITH_ACTION_MS = 7000;
// Clears a screen's footer button or its floating Add button.
const BOTTOM_OFFSET = 92;

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function ToastProvider({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => setToast(null),
      toast.action
        ? DURATION_WITH_ACTION_MS
        : DURATION_MS + toast.message.length * 40,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  const runAction = (): void => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext.Provider value={setToast}>
      {children}
      {toast && (
        <View
          style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <View
            role="status"
            className="min-h-[44px] max-w-full flex-row items-center gap-4 rounded-3xl bg-foreground px-5"
          >
            <Text variant="label" tone="background" className="shrink py-3">
              {toast.message}
            </Text>
            {toast.action && (
              <Pressable
                role="button"
                onPress={runAction}
                className="min-h-[44px] justify-center active:opacity-60"
              >
                <Text
                  variant="label"
                  weight="bold"
                  tone="background"
                  className="underline"
                >
                  {toast.action.label}
                </Text>
              </Pressable>
            )}
          </View>
        </View>
      )}
    </ToastContext.Provider>
  );
}

export function useShowToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

/** Returns a rejection handler that tells the user what failed. */
export function useShowError(): (error: unknown) => void {
  const showToast = useShowToast();
  const { haptics } = useServices();
  return useCallback(
    error => {
      haptics.playFeedback('error');
      showToast({ message: describeError(error) });
    },
    [haptics, showToast],
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
