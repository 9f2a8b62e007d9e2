import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from './theme.ts';
import { FLOATING_SHADOW, radius } from './tokens.ts';
import { useLayout } from './use-layout.ts';
import { useShortcuts } from './use-shortcuts';

/** Renders a `dialog` screen: full size on a phone, otherwise at most 640 by `maxHeight`. */
export function DialogFrame({
  label,
  maxHeight = 860,
  onClose,
  children,
}: {
  label: string;
  maxHeight?: number;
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
        style={[styles.frame, floating && [styles.floating, { maxHeight }]]}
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
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    boxShadow: FLOATING_SHADOW,
  },
}));
