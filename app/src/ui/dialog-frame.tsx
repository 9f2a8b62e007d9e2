import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from './theme.ts';
import { FLOATING_SHADOW, radius } from './tokens.ts';
import { useLayout } from './use-layout.ts';
import { useShortcuts } from './use-shortcuts';

/** Holds a screen whose place is `dialog`: all of a phone's window, and a 640-wide dialog elsewhere. */
export function DialogFrame({
  label,
  onClose,
  children,
}: {
  label: string;
  onClose: () => void;
  children: ReactNode;
}) {
  const styles = useStyles();
  const floating = useLayout().twoPanes;
  useShortcuts({ Escape: onClose });
  return (
    <View style={styles.stage}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <View
        role="dialog"
        aria-label={label}
        accessibilityViewIsModal
        style={[styles.frame, floating && styles.floating]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: { width: '100%', height: '100%', backgroundColor: colors.canvas },
  floating: {
    width: '94%',
    maxWidth: 640,
    height: '92%',
    maxHeight: 860,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    boxShadow: FLOATING_SHADOW,
  },
}));
