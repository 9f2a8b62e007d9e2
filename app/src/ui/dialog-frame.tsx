import { createContext, type ReactNode, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { themedStyles } from './theme.ts';
import { FLOATING_SHADOW, radius } from './tokens.ts';
import { useDialogFocus } from './focus/use-dialog-focus';
import { useLayout } from './use-layout.ts';
import { useShortcuts } from './use-shortcuts';

/** The distance from a floating dialog to the bottom of the window. It is 0 anywhere else. */
export const DialogMarginContext = createContext(0);

/** Renders a `dialog` screen: full size on a phone, otherwise at most 640 wide. */
export function DialogFrame({
  label,
  maxHeight = 860,
  onClose,
  children,
}: {
  label: string;
  /** Applies on a tablet. */
  maxHeight?: number;
  onClose: () => void;
  children: ReactNode;
}) {
  const styles = useStyles();
  const isFloating = useLayout().twoPanes;
  const dialogRef = useRef<View>(null);
  const [verticalMargin, setVerticalMargin] = useState(0);
  // A tablet needs spare height to scroll a field above its keyboard. A browser fits the content.
  const heightStyle = Platform.select<ViewStyle>({
    web: { height: 'auto', minHeight: 280, maxHeight: '92%' },
    default: { height: '92%', maxHeight },
  });
  useDialogFocus(dialogRef);
  useShortcuts({ Escape: onClose });
  return (
    <View style={styles.container}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <View
        ref={dialogRef}
        role="dialog"
        aria-label={label}
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        onLayout={(event) => setVerticalMargin(event.nativeEvent.layout.y)}
        style={[styles.frame, isFloating && [styles.floating, heightStyle]]}
      >
        <DialogMarginContext value={isFloating ? verticalMargin : 0}>
          {children}
        </DialogMarginContext>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: { width: '100%', height: '100%', backgroundColor: colors.canvas },
  floating: {
    width: '94%',
    maxWidth: 640,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    boxShadow: FLOATING_SHADOW,
  },
}));
