import { type DigestSettings, webhookForm } from '@standup/contract/digest';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { ConfirmSheet, Sheet } from '../../ui/sheet.tsx';
import { Notice } from '../../ui/states.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

interface Props {
  teamId: string;
  chat: DigestSettings['chat'];
  onClose: () => void;
}

export function WebhookSheet({ teamId, chat: { webhookHost, allowedHosts }, onClose }: Props) {
  const t = useStrings();
  const { api, cache, queries } = useSession();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const hasWebhook = webhookHost !== null;

  const form = useForm({
    schema: webhookForm,
    initial: { url: '' },
    async onSubmit({ url }) {
      await api.digest.setWebhook({ id: teamId, url });
      // Without a webhook, this sheet was opened by the switch that enables chat.
      if (!hasWebhook) await api.digest.update({ id: teamId, chatEnabled: true });
      await cache.invalidateQueries({ queryKey: queries.digest.key() });
      onClose();
    },
  });
  const remove = useAction(() => api.digest.removeWebhook({ id: teamId }), {
    refreshes: [queries.digest.key()],
  });

  function confirmRemoval() {
    remove.run();
    onClose();
  }

  const footer = (
    <>
      <Button kind="primary" label={t('save')} busy={form.busy} onPress={form.submit} />
      {hasWebhook && (
        <Button kind="danger" label={t('remove')} onPress={() => setIsConfirmingRemoval(true)} />
      )}
    </>
  );

  return (
    <Sheet title={t('webhook')} footer={footer} onClose={onClose}>
      <Text color="textMuted">{t('webhookHint')}</Text>
      <TextField
        autoFocus={!hasWebhook}
        label={t('webhook')}
        hint={
          allowedHosts.length > 0
            ? t('allowedHosts', { hosts: allowedHosts.join(', ') })
            : t('noAllowedHosts')
        }
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={form.submit}
        {...form.textField('url')}
      />
      {form.failure !== undefined && <Notice tone="danger" message={form.failure} />}
      {isConfirmingRemoval && (
        <ConfirmSheet
          destructive
          title={t('removeTitle')}
          message={t('removeMessage')}
          confirmLabel={t('remove')}
          onConfirm={confirmRemoval}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Sheet>
  );
}
