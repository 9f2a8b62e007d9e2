import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonGroup } from './button-group.tsx';
import { Button } from './button.tsx';
import { DialogFrame } from './dialog-frame.tsx';
import { Screen } from './screen.tsx';
import { Sheet } from './sheet.tsx';
import { Column } from './stack.tsx';
import { Notice } from './states.tsx';
import { useUiStrings } from './strings.ts';
import { DiscardSheet, UnsavedChangesGuard } from './unsaved-changes.tsx';

interface FooterProps {
  /** The result of `useForm`. */
  form: {
    values: object;
    busy: boolean;
    failure: string | undefined;
    disabledReason: string | undefined;
    submit: () => void;
  };
  submitLabel?: string;
}

interface Props extends FooterProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function useIsDirty(values: object): boolean {
  const [initialValues] = useState(values);
  return JSON.stringify(values) !== JSON.stringify(initialValues);
}

/** `children` are further buttons, shown after the submit button. */
export function FormFooter({
  form,
  submitLabel,
  children,
}: FooterProps & { children?: ReactNode }) {
  const t = useUiStrings();
  return (
    <Column gap={8} style={styles.footer}>
      {form.failure !== undefined && <Notice tone="danger" message={form.failure} />}
      {form.disabledReason !== undefined && <Notice message={form.disabledReason} />}
      <ButtonGroup>
        <Button
          kind="primary"
          label={submitLabel ?? t('save')}
          busy={form.busy}
          disabled={form.disabledReason !== undefined}
          onPress={form.submit}
        />
        {children}
      </ButtonGroup>
    </Column>
  );
}

/** A short form in a sheet. Closing it with edited values asks for confirmation. */
export function FormSheet({ title, onClose, children, ...footer }: Props) {
  const isDirty = useIsDirty(footer.form.values);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      title={title}
      footer={<FormFooter {...footer} />}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
    >
      {children}
      {isConfirming && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </Sheet>
  );
}

/** A long form as a `dialog` screen. Leaving it with edited values asks for confirmation. */
export function FormDialog({ title, onClose, children, ...footer }: Props) {
  const isDirty = useIsDirty(footer.form.values);
  return (
    <DialogFrame label={title} onClose={onClose}>
      <Screen title={title} footer={<FormFooter {...footer} />} onClose={onClose}>
        {children}
      </Screen>
      <UnsavedChangesGuard isDirty={isDirty && !footer.form.busy} />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({ footer: { width: '100%' } });
