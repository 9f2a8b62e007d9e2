import { parseSetupLink } from '@standup/domain/setup-link';
import * as v from 'valibot';
import { useAccounts } from '../../data/accounts.ts';
import { connect } from '../../data/connection.ts';
import { useForm } from '../../data/use-form.ts';
import { useDevice } from '../../device/device.ts';
import { useNavigator, useParams } from '../../navigation/hooks.ts';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Entrance } from './entrance.tsx';
import { useStrings } from './strings.ts';

const createServerSchema = (errorMessage: string) =>
  v.object({
    server: v.pipe(
      v.string(),
      v.trim(),
      v.transform((input) => (/^https?:\/\//i.test(input) ? input : `https://${input}`)),
      v.url(errorMessage),
    ),
  });

/** The `server` parameter only prefills the field, so the user confirms where the password goes. */
export function ConnectScreen() {
  const t = useStrings();
  const navigation = useNavigator();
  const { accounts } = useAccounts();
  const { ownServer } = useDevice();
  const [{ server }] = useParams('Connect');
  const form = useForm({
    schema: createServerSchema(t('serverInvalid')),
    initial: { server: ownServer ?? server ?? '' },
    async onSubmit({ server: link }) {
      const { origin: serverUrl, searchParams } = new URL(link);
      await connect({ serverUrl }).checkHealth();
      if (parseSetupLink(link)) return navigation.navigate('Setup', { link });
      await accounts.chooseServer(serverUrl);
      navigation.popTo('SignIn', { invited: searchParams.get('invited') ?? undefined });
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
      <FormFooter form={form} submitLabel={t('continue')} />
    </Entrance>
  );
}
