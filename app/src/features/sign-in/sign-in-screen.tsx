import { passwordForm } from '@standup/contract/sign-in';
import { useAccounts } from '../../data/accounts.ts';
import { isRefusal } from '../../data/failures.ts';
import { useForm } from '../../data/use-form.ts';
import { useDevice } from '../../device/device.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/states.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { ConnectScreen } from './connect-screen.tsx';
import { Entrance } from './entrance.tsx';
import { useStrings } from './strings.ts';

export function SignInScreen() {
  const t = useStrings();
  const { ownServer } = useDevice();
  const { accounts, serverUrl, ended } = useAccounts();
  const form = useForm({
    schema: passwordForm,
    initial: { identifier: '', password: '' },
    onSubmit: async (values) =>
      accounts.signIn(await accounts.api.signIn.password({ ...values, ...accounts.delivery })),
    explain: (error) => (isRefusal(error) ? undefined : t('unreachable')),
  });

  if (!serverUrl) return <ConnectScreen />;
  return (
    <Entrance title={t('title')} lead={t('lead')}>
      {ended && <Notice tone="warning" message={t(ended)} />}
      <TextField
        label={t('identifier')}
        {...form.textField('identifier')}
        autoComplete="username"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <TextField
        label={t('password')}
        {...form.textField('password')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {form.failure !== undefined && <Notice tone="danger" message={form.failure} />}
      <Button kind="primary" label={t('submit')} busy={form.busy} onPress={form.submit} />
      {!ownServer && (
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
