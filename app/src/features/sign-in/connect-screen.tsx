import * as v from 'valibot';
import { useAccounts } from '../../data/accounts.ts';
import { connect } from '../../data/connection.ts';
import { useForm } from '../../data/use-form.ts';
import { useDevice } from '../../device/device.ts';
import { useNavigator, useParams } from '../../navigation/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/states.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Entrance } from './entrance.tsx';
import { useStrings } from './strings.ts';

const serverForm = (whenInvalid: string) =>
  v.object({
    server: v.pipe(
      v.string(),
      v.trim(),
      v.transform((typed) => (/^https?:\/\//i.test(typed) ? typed : `https://${typed}`)),
      v.url(whenInvalid),
      v.transform((address) => new URL(address).origin),
    ),
  });

/** A link only fills the address in. The person sees it, and decides where their password goes. */
export function ConnectScreen() {
  const t = useStrings();
  const navigation = useNavigator();
  const { accounts } = useAccounts();
  const { ownServer } = useDevice();
  const [{ server }] = useParams('Connect');
  const form = useForm({
    schema: serverForm(t('serverInvalid')),
    initial: { server: ownServer ?? server ?? '' },
    async onSubmit({ server: serverUrl }) {
      await connect({ serverUrl }).checkHealth();
      await accounts.chooseServer(serverUrl);
      navigation.popTo('SignIn');
    },
    explain: () => t('serverUnreachable'),
  });

  return (
    <Entrance title={t('connectTitle')} lead={t('connectLead')}>
      <TextField
        label={t('server')}
        placeholder={t('serverExample')}
        {...form.textField('server')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {form.failure !== undefined && <Notice tone="danger" message={form.failure} />}
      <Button kind="primary" label={t('continue')} busy={form.busy} onPress={form.submit} />
    </Entrance>
  );
}
