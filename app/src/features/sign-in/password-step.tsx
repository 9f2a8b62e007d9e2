import { passwordForm } from '@standup/contract/sign-in';
import { useRef } from 'react';
import { useAccounts } from '../../data/accounts.ts';
import { useForm } from '../../data/use-form.ts';
import { useDevice } from '../../device/device.ts';
import { Button } from '../../ui/button.tsx';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { Column } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import type { Focusable } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET } from '../../ui/tokens.ts';
import { Entrance } from './entrance.tsx';
import { IdentifierField, PasswordField } from './fields.tsx';
import { useStrings } from './strings.ts';
import { type SignInResultHandler, useSignInErrorMessage } from './use-sign-in.ts';

interface Props {
  initialIdentifier: string;
  /** Undefined while the server's channels are loading. */
  canSendCodes: boolean | undefined;
  onResult: SignInResultHandler;
  onUseCode: (purpose: 'code' | 'reset', identifier: string) => void;
}

// Reserved for the two code buttons, so that the form does not move when they appear.
const CODE_BUTTONS_HEIGHT = 2 * TOUCH_TARGET + 8;

export function PasswordStep({ initialIdentifier, canSendCodes, onResult, onUseCode }: Props) {
  const t = useStrings();
  const { ownServer } = useDevice();
  const { accounts, serverUrl, ended } = useAccounts();
  const form = useForm({
    schema: passwordForm,
    initial: { identifier: initialIdentifier, password: '' },
    onSubmit: (values) =>
      accounts.api.signIn.password({ ...values, ...accounts.delivery }).then(onResult),
    explain: useSignInErrorMessage(),
  });
  const { identifier, password } = form.values;
  // `useForm` looks for the first invalid field in the order of these calls.
  const identifierField = form.textField('identifier');
  const passwordField = form.textField('password');
  const passwordInput = useRef<Focusable>(null);

  function setPasswordInput(input: Focusable | null) {
    passwordInput.current = input;
    passwordField.ref(input);
  }

  function handleIdentifierSubmit() {
    if (password === '') passwordInput.current?.focus();
    else form.submit();
  }

  return (
    <Entrance title={t('title')} lead={t('lead')}>
      {ended && <Notice tone="warning" message={t(ended)} />}
      <IdentifierField
        {...identifierField}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={handleIdentifierSubmit}
      />
      <PasswordField
        label={t('password')}
        {...passwordField}
        ref={setPasswordInput}
        onSubmitEditing={form.submit}
      />
      <Column gap={8}>
        <FormFooter form={form} submitLabel={t('submit')} />
        <Column gap={8} justify="center" style={{ minHeight: CODE_BUTTONS_HEIGHT }}>
          {canSendCodes && (
            <>
              <Button label={t('useCode')} onPress={() => onUseCode('code', identifier)} />
              <Button
                small
                kind="quiet"
                label={t('forgotPassword')}
                onPress={() => onUseCode('reset', identifier)}
              />
            </>
          )}
          {canSendCodes === false && (
            <Text preset="secondary" color="textMuted" center>
              {t('askForSetupLink')}
            </Text>
          )}
        </Column>
      </Column>
      {!ownServer && serverUrl !== null && (
        <Button
          small
          kind="quiet"
          label={t('changeServer', { host: new URL(serverUrl).host })}
          onPress={() => void accounts.chooseServer(null)}
        />
      )}
    </Entrance>
  );
}
