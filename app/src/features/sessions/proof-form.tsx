import { passwordProofForm } from '@standup/contract/sessions';
import type { UserSettings } from '@standup/contract/settings';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { Column } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useRefreshSettings } from '../settings/use-settings.ts';
import { CodeEntryForm, SendCodeButtons } from '../sign-in/code-forms.tsx';
import { PasswordField } from '../sign-in/fields.tsx';
import { useStrings as useSignInStrings } from '../sign-in/strings.ts';
import { useCodeRequest } from '../sign-in/use-code-request.ts';
import { useStrings } from './strings.ts';

interface MethodProps {
  onVerified: () => Promise<unknown>;
}

function ProofHeading({ instruction }: { instruction: string }) {
  const t = useStrings();
  return (
    <Column gap={2}>
      <Text weight="strong" headingLevel={2}>
        {t('proofTitle')}
      </Text>
      <Text color="textMuted">{instruction}</Text>
    </Column>
  );
}

function PasswordProof({ onVerified }: MethodProps) {
  const t = useStrings();
  const { api } = useSession();
  const form = useForm({
    schema: passwordProofForm,
    initial: { password: '' },
    onSubmit: (input) => api.sessions.provePassword(input).then(onVerified),
  });
  return (
    <>
      <ProofHeading instruction={t('proofByPassword')} />
      <PasswordField
        autoFocus
        label={t('currentPassword')}
        {...form.textField('password')}
        onSubmitEditing={form.submit}
      />
      <FormFooter form={form} submitLabel={t('confirm')} />
    </>
  );
}

function CodeProof({ onVerified }: MethodProps) {
  const t = useStrings();
  const tSignIn = useSignInStrings();
  const { api } = useSession();
  const state = useCodeRequest((channel) => api.sessions.requestProofCode({ channel }));
  const { request } = state;

  if (!request) {
    return (
      <>
        <ProofHeading instruction={t('proofByCode')} />
        <SendCodeButtons state={state} onSend={() => void state.sendCode()} />
      </>
    );
  }
  return (
    <>
      <ProofHeading instruction={tSignIn(`sentLead_${request.channel}`)} />
      <CodeEntryForm
        key={request.requestId}
        state={state}
        request={request}
        onVerify={(input) => api.sessions.proveCode(input).then(onVerified)}
      />
    </>
  );
}

/** Re-authenticates the session, then refetches the settings, which hold the proof's expiry. */
export function ProofForm({ settings: { hasPassword, channels } }: { settings: UserSettings }) {
  const t = useStrings();
  const tSignIn = useSignInStrings();
  const refreshSettings = useRefreshSettings();
  const [prefersCode, setPrefersCode] = useState(false);
  const canSendCode = channels.length > 0;
  const usesPassword = hasPassword && !prefersCode;

  if (!hasPassword && !canSendCode)
    return <Notice tone="warning" message={t('proofUnavailable')} />;
  return (
    <Column gap={16}>
      {usesPassword ? (
        <PasswordProof onVerified={refreshSettings} />
      ) : (
        <CodeProof onVerified={refreshSettings} />
      )}
      {hasPassword && canSendCode && (
        <Button
          small
          kind="quiet"
          label={tSignIn(usesPassword ? 'useCode' : 'usePassword')}
          onPress={() => setPrefersCode(!prefersCode)}
        />
      )}
    </Column>
  );
}
