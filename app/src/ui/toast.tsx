import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button.tsx';
import { KeyboardStickyView } from './keyboard';
import { useIsAnySheetOpen } from './sheet-stack.ts';
import { Row } from './stack.tsx';
import { useUiStrings } from './strings.ts';
import { Text } from './text.tsx';
import { themedStyles } from './theme.ts';
import { FLOATING_SHADOW, radius, TOUCH_TARGET } from './tokens.ts';
import { useUndoShortcut } from './use-undo-shortcut';

interface Toast {
  message: string;
  failed?: boolean;
  action?: { label: string; onPress: () => void };
}

const TOAST_DURATION_MS = 6000;
const TAB_BAR_CLEARANCE = 76;

const SetToastContext = createContext<(toast: Toast | null) => void>(() => undefined);
const ToastContext = createContext<Toast | null>(null);

/** Returns a function that shows one line with at most one action, such as Undo. */
export const useToast = () => use(SetToastContext);

/** The live region stays mounted without a toast, because browsers announce only its changes. */
function ToastRegion({ toast, style }: { toast: Toast | null; style?: ViewStyle[] }) {
  const t = useUiStrings();
  const styles = useStyles();
  const setToast = useToast();

  function handleActionPress() {
    setToast(null);
    toast?.action?.onPress();
  }
  useUndoShortcut(toast?.action?.label === t('undo') ? handleActionPress : undefined);

  return (
    <View role="status" style={[styles.region, style]}>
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
          {toast.action && (
            <Button small kind="quiet" label={toast.action.label} onPress={handleActionPress} />
          )}
        </Row>
      )}
    </View>
  );
}

/** A sheet covers `ToastHost`, so the topmost one shows new toasts at the top of the window. */
export function SheetToast({ isCovered }: { isCovered: boolean }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = use(ToastContext);
  const [toastBeforeOpening] = useState(toast);
  const isVisible = !isCovered && toast !== toastBeforeOpening;
  return <ToastRegion toast={isVisible ? toast : null} style={[styles.anchor, { top: top + 8 }]} />;
}

export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  const isAnySheetOpen = useIsAnySheetOpen();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        style={[styles.anchor, { bottom: bottom + TAB_BAR_CLEARANCE }]}
      >
        <ToastRegion toast={isAnySheetOpen ? null : toast} />
      </KeyboardStickyView>
    </SetToastContext>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { position: 'absolute', left: 16, right: 16, pointerEvents: 'box-none' },
  region: { alignItems: 'center', pointerEvents: 'box-none' },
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
