import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Button, IconButton } from './button.tsx';
import { type Glyph, Icon } from './icon.tsx';
import { KeyboardAvoidingView } from './keyboard';
import { ListRow } from './list-row.tsx';
import { Column, Row } from './stack.tsx';
import { useUiStrings } from './strings.ts';
import { Text } from './text.tsx';
import { themedStyles } from './theme.ts';
import { FLOATING_SHADOW, radius } from './tokens.ts';
import { useLayout } from './use-layout.ts';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stay in view above and below the scrolling content. */
  header?: ReactNode;
  footer?: ReactNode;
  /** For rows, which bring their own padding. */
  flush?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on phones and a dialog elsewhere. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, header, footer, flush, children }: SheetProps) {
  const t = useUiStrings();
  const styles = useStyles();
  const { twoPanes: centred } = useLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
      supportedOrientations={['portrait', 'landscape']}
    >
      <SafeAreaProvider>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.stage, centred && styles.centredStage]}
        >
          <View
            style={styles.scrim}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <SafeAreaView
            edges={centred ? [] : ['bottom']}
            style={[styles.sheet, centred && styles.dialog]}
          >
            <Row style={styles.titleRow}>
              <Text preset="heading" headingLevel={2} grow numberOfLines={3}>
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
            {footer && (
              <Column gap={8} style={styles.footer}>
                {footer}
              </Column>
            )}
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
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

export interface MenuAction {
  label: string;
  icon: Glyph;
  destructive?: boolean;
  onPress: () => void;
}

export function MenuSheet({
  actions,
  ...sheet
}: Pick<SheetProps, 'title' | 'onClose' | 'header'> & { actions: MenuAction[] }) {
  return (
    <Sheet {...sheet} flush>
      {actions.map(({ label, icon, destructive, onPress }) => {
        const color = destructive ? 'danger' : undefined;
        const choose = () => {
          sheet.onClose();
          onPress();
        };
        return (
          <ListRow
            key={label}
            title={label}
            titleColor={color}
            leading={<Icon glyph={icon} color={color} />}
            onPress={choose}
          />
        );
      })}
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centredStage: { justifyContent: 'center' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: 600,
    maxHeight: '88%',
    backgroundColor: colors.raised,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: FLOATING_SHADOW,
    overflow: 'hidden',
  },
  dialog: { maxWidth: 460, borderRadius: radius.sheet },
  titleRow: { paddingLeft: 16, padding: 8 },
  inset: { paddingHorizontal: 16, paddingBottom: 16, gap: 16 },
  flush: { paddingBottom: 8 },
  footer: { padding: 16, paddingTop: 8 },
}));
