import type { CodeRequest } from '@standup/contract/sign-in';
import { sixDigitCodeForm } from '@standup/contract/two-step';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { Column } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { SixDigitCodeField } from './fields.tsx';
import { useStrings } from './strings.ts';
import type { CodeRequestState } from './use-code-request.ts';
import { useSignInErrorMessage } from './use-sign-in.ts';

interface SendButtonsProps {
  state: CodeRequestState;
  onSend: () => void;
}

/** The result of the last send, and the buttons that send a code on either channel. */
export function SendCodeButtons({ state, onSend }: SendButtonsProps) {
  const t = useStrings();
  const { request, errorMessage, isResent, isSending, otherChannel, sendCode } = state;
  return (
    <Column gap={8}>
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {isResent && !isSending && errorMessage === undefined && (
        <Notice tone="success" message={t('codeResent')} />
      )}
      <Button
        kind={request ? 'secondary' : 'primary'}
        label={t(request ? 'resendCode' : 'sendCode')}
        busy={isSending}
        onPress={onSend}
      />
      {otherChannel !== null && (
        <Button
          label={t(`switchTo_${otherChannel}`)}
          disabled={isSending}
          onPress={() => void sendCode(otherChannel)}
        />
      )}
    </Column>
  );
}

interface EntryFormProps {
  state: CodeRequestState;
  request: CodeRequest;
  onVerify: (input: { requestId: string; code: string }) => Promise<unknown>;
}

export function CodeEntryForm({ state, request, onVerify }: EntryFormProps) {
  const t = useStrings();
  const form = useForm({
    schema: sixDigitCodeForm,
    initial: { code: '' },
    onSubmit: ({ code }) => onVerify({ requestId: request.requestId, code }),
    explain: useSignInErrorMessage(),
  });
  return (
    <>
      <SixDigitCodeField autoFocus {...form.textField('code')} onSubmitEditing={form.submit} />
      <Column gap={8}>
        <FormFooter form={form} submitLabel={t('verify')} />
        <SendCodeButtons state={state} onSend={() => void state.sendCode(request.channel)} />
      </Column>
    </>
  );
}
