import { newPasswordForm, type UserSettings } from '@standup/contract/settings';
import { LIMITS } from '@standup/domain/limits';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { useMe } from '../../data/use-me.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { Column } from '../../ui/stack.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useToast } from '../../ui/toast.tsx';
import { CheckboxRow } from '../../ui/toggles.tsx';
import { ProofForm } from '../sessions/proof-form.tsx';
import { PasswordField } from '../sign-in/fields.tsx';
import { SettingsDialog } from './settings-dialog.tsx';
import { useStrings } from './strings.ts';
import { useHasFreshProof, useRefreshSettings } from './use-settings.ts';

function PasswordForm({ settings }: { settings: UserSettings }) {
  const t = useStrings();
  const { email, phone } = useMe();
  const { api } = useSession();
  const { goBack } = useNavigator();
  const showToast = useToast();
  const refreshSettings = useRefreshSettings();
  const hasFreshProof = useHasFreshProof(settings);
  const { hasPassword, channels } = settings;
  const form = useForm({
    schema: newPasswordForm,
    initial: { password: '', endOtherSessions: hasPassword },
    async onSubmit(input) {
      await api.settings.changePassword(input);
      showToast({ message: t('passwordSaved') });
      goBack();
      await refreshSettings();
    },
  });

  if (!hasFreshProof) return <ProofForm settings={settings} />;
  return (
    <Column gap={16}>
      <Text color="textMuted">{t('passwordLead', { address: email ?? phone })}</Text>
      <PasswordField
        autoFocus
        label={t('newPassword')}
        hint={t('newPasswordHint', { count: LIMITS.shortestPassword })}
        autoComplete="new-password"
        {...form.textField('password')}
        onSubmitEditing={form.submit}
      />
      {hasPassword && (
        <RowGroup>
          <CheckboxRow
            title={t('endOtherSessions')}
            value={form.values.endOtherSessions}
            onChange={(endOtherSessions) => form.set({ endOtherSessions })}
          />
        </RowGroup>
      )}
      {!hasPassword && channels.length === 0 && <Notice message={t('passwordNeeded')} />}
      <FormFooter form={form} submitLabel={t('savePassword')}>
        <Button kind="quiet" label={t('notNow')} onPress={goBack} />
      </FormFooter>
    </Column>
  );
}

export function PasswordScreen() {
  const t = useStrings();
  return (
    <SettingsDialog title={t('passwordTitle')} maxHeight={480}>
      {(settings) => <PasswordForm settings={settings} />}
    </SettingsDialog>
  );
}
