import { codeRequestForm } from '@standup/contract/sign-in';
import { useAccounts } from '../../data/accounts.ts';
import { useForm } from '../../data/use-form.ts';
import { CodeEntryForm, SendCodeButtons } from './code-forms.tsx';
import { Entrance } from './entrance.tsx';
import { IdentifierField } from './fields.tsx';
import { StepBackButton } from './step-back-button.tsx';
import { useStrings } from './strings.ts';
import { useCodeRequest } from './use-code-request.ts';
import type { SignInResultHandler } from './use-sign-in.ts';

interface Props {
  purpose: 'code' | 'reset';
  initialIdentifier: string;
  onResult: SignInResultHandler;
  onUsePassword: (identifier: string) => void;
}

export function CodeStep({ purpose, initialIdentifier, onResult, onUsePassword }: Props) {
  const t = useStrings();
  const { accounts } = useAccounts();
  const form = useForm({
    schema: codeRequestForm,
    initial: { identifier: initialIdentifier },
    onSubmit: (): Promise<void> => state.sendCode(),
  });
  const { identifier } = form.values;
  const state = useCodeRequest((channel) =>
    accounts.api.signIn.requestCode({ identifier, channel }),
  );
  const { request } = state;

  if (request) {
    return (
      <Entrance title={t(`sentTitle_${request.channel}`)} lead={t(`sentLead_${request.channel}`)}>
        <CodeEntryForm
          key={request.requestId}
          state={state}
          request={request}
          onVerify={(input) =>
            accounts.api.signIn.verifyCode({ ...input, ...accounts.delivery }).then(onResult)
          }
        />
        <StepBackButton label={t('back')} onPress={state.resetRequest} />
      </Entrance>
    );
  }
  return (
    <Entrance title={t(`${purpose}Title`)} lead={t(`${purpose}Lead`)}>
      <IdentifierField autoFocus {...form.textField('identifier')} onSubmitEditing={form.submit} />
      <SendCodeButtons state={state} onSend={form.submit} />
      <StepBackButton label={t('usePassword')} onPress={() => onUsePassword(identifier)} />
    </Entrance>
  );
}
