import { twoStepCodeForm } from '@standup/contract/two-step';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { useRefreshSettings } from '../settings/use-settings.ts';
import { TwoStepCodeField } from '../sign-in/fields.tsx';
import { RecoveryCodeList } from './recovery-code-list.tsx';
import { useStrings } from './strings.ts';

interface CodeFormProps {
  instruction: string;
  submitLabel: string;
  onSubmit: (input: { code: string }) => Promise<void>;
}

function CodeConfirmationForm({ instruction, submitLabel, onSubmit }: CodeFormProps) {
  const form = useForm({ schema: twoStepCodeForm, initial: { code: '' }, onSubmit });
  return (
    <>
      <Text color="textMuted">{instruction}</Text>
      <TwoStepCodeField {...form.textField('code')} onSubmitEditing={form.submit} />
      <FormFooter form={form} submitLabel={submitLabel} />
    </>
  );
}

export function DisableTwoStepSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings();
  const { api } = useSession();
  const refreshSettings = useRefreshSettings();

  async function disableTwoStep(input: { code: string }) {
    await api.twoStep.disable(input);
    await refreshSettings();
    onClose();
  }

  return (
    <Sheet title={t('turnOffTitle')} onClose={onClose}>
      <CodeConfirmationForm
        instruction={t('turnOffInstruction')}
        submitLabel={t('turnOff')}
        onSubmit={disableTwoStep}
      />
    </Sheet>
  );
}

export function RecoveryCodesSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings();
  const { api } = useSession();
  const refreshSettings = useRefreshSettings();
  const [codes, setCodes] = useState<string[]>();

  async function replaceCodes(input: { code: string }) {
    setCodes((await api.twoStep.replaceRecoveryCodes(input)).recoveryCodes);
    await refreshSettings();
  }

  return (
    <Sheet title={t('replaceTitle')} onClose={onClose}>
      {codes ? (
        <RecoveryCodeList codes={codes} onDone={onClose} />
      ) : (
        <CodeConfirmationForm
          instruction={t('replaceInstruction')}
          submitLabel={t('replace')}
          onSubmit={replaceCodes}
        />
      )}
    </Sheet>
  );
}
