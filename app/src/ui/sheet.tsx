import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { ButtonGroup } from './button-group.tsx';
import { Button, IconButton } from './button.tsx';
import { KeyboardAvoidingView } from './keyboard';
import { ModalLayer } from './modal-layer.tsx';
import { useSheetRegistration } from './sheet-stack.ts';
import { Row } from './stack.tsx';
import { useUiStrings } from './strings.ts';
import { Text } from './text.tsx';
import { themedStyles } from './theme.ts';
import { SheetToast } from './toast.tsx';
import { FLOATING_SHADOW, MAX_HEADER_TEXT_SCALE, radius } from './tokens.ts';
import { useReturnFocus } from './focus/use-dialog-focus';
import { useLayout } from './use-layout.ts';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stay in view above and below the scrolling content. */
  header?: ReactNode;
  footer?: ReactNode;
  /** For rows, which bring their own padding. */
  flush?: boolean;
  /** Keeps a search field in `header` from moving as its results change. */
  fixedHeight?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on phones and a dialog elsewhere. It is open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  header,
  footer,
  flush,
  fixedHeight,
  children,
}: SheetProps) {
  const t = useUiStrings();
  const styles = useStyles();
  const isCentered = useLayout().twoPanes;
  const { isCovered } = useSheetRegistration();
  useReturnFocus();
  return (
    <ModalLayer label={title} isCovered={isCovered} onClose={onClose}>
      <SafeAreaProvider>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, isCentered && styles.centeredContainer]}
        >
          <View
            style={styles.scrim}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <SafeAreaView
            edges={isCentered ? [] : ['bottom']}
            onAccessibilityEscape={onClose}
            style={[styles.sheet, isCentered && styles.dialog, fixedHeight && styles.fixedHeight]}
          >
            <Row style={styles.titleRow}>
              <Text
                preset="heading"
                headingLevel={2}
                grow
                numberOfLines={3}
                maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
              >
                {title}
              </Text>
              <IconButton label={t('close')} icon={X} onPress={onClose} />
            </Row>
            {header && <View style={styles.inset}>{header}</View>}
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={flush ? styles.flush : styles.inset}
            >
              {children}
            </ScrollView>
            {footer && <ButtonGroup style={styles.footer}>{footer}</ButtonGroup>}
          </SafeAreaView>
        </KeyboardAvoidingView>
        <SheetToast isCovered={isCovered} />
      </SafeAreaProvider>
    </ModalLayer>
  );
}

interface ConfirmProps extends Pick<SheetProps, 'title' | 'onClose' | 'children'> {
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  busy?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  destructive,
  busy,
  onConfirm,
  children,
  ...sheet
}: ConfirmProps) {
  const t = useUiStrings();
  const footer = (
    <>
      <Button
        kind={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
      <Button label={t('cancel')} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Text color="textMuted">{message}</Text>
      {children}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centeredContainer: { justifyContent: 'center' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: 600,
    maxHeight: '88%',
    // In the dark theme, secondary buttons and pressed rows would not show on `raised`.
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
  dialog: {
    maxWidth: 460,
    borderRadius: radius.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  fixedHeight: { height: 640 },
  titleRow: { paddingLeft: 16, padding: 8 },
  inset: { paddingHorizontal: 16, paddingBottom: 16, gap: 16 },
  flush: { paddingBottom: 8 },
  footer: { padding: 16, paddingTop: 8 },
}));
