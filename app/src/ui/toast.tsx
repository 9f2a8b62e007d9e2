import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button.tsx';
import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { themedStyles } from './theme.ts';
import { FLOATING_SHADOW, radius, TOUCH_TARGET } from './tokens.ts';

interface Toast {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
}

const SHOWN_FOR_MS = 6000;
const ABOVE_TABS = 76;

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

/** Shows one line at the foot of the window, with at most one action, such as Undo. */
export const useToast = () => use(ToastContext);

export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const act = () => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      <View role="status" style={[styles.stage, { bottom: bottom + ABOVE_TABS }]}>
        {toast && (
          <Row gap={0} style={styles.toast}>
            <Text
              preset="secondary"
              weight="medium"
              color={toast.failed ? 'danger' : 'text'}
              style={styles.message}
            >
              {toast.message}
            </Text>
            {toast.action && <Button small kind="quiet" label={toast.action.label} onPress={act} />}
          </Row>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    padding: 2,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: FLOATING_SHADOW,
  },
  message: { maxWidth: 440, paddingHorizontal: 16, paddingVertical: 8 },
}));
