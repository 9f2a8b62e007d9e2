import { byId } from '@standup/contract/fields';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useForm } from '../../data/use-form.ts';
import { Button } from '../../ui/button.tsx';
import { CopyButton } from '../../ui/copy-button.tsx';
import { QrCode } from '../../ui/qr-code.tsx';
import { SecretText } from '../../ui/secret-text.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Notice } from '../../ui/states.tsx';
import { Text } from '../../ui/text.tsx';
import { useStrings } from './strings.ts';

interface Props {
  userId: string;
  name: string;
  onClose: () => void;
}

export function SetupLinkSheet({ userId, name, onClose }: Props) {
  const t = useStrings();
  const { api } = useSession();
  const [url, setUrl] = useState<string>();
  const form = useForm({
    schema: byId,
    initial: { id: userId },
    onSubmit: async (input) => setUrl((await api.invitations.issueSetupLink(input)).url),
  });

  // Both branches render a Sheet, because iOS drops a modal that opens while another closes.
  if (url === undefined) {
    const issueButton = (
      <Button kind="primary" label={t('issueConfirm')} busy={form.busy} onPress={form.submit} />
    );
    return (
      <Sheet title={t('issueTitle', { name })} onClose={onClose} footer={issueButton}>
        <Text color="textMuted">{t('issueMessage')}</Text>
        {form.failure !== undefined && <Notice tone="danger" message={form.failure} />}
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('linkTitle', { name })}
      onClose={onClose}
      footer={<CopyButton kind="primary" label={t('copyLink')} text={url} />}
    >
      <Text color="textMuted">{t('linkMessage')}</Text>
      <QrCode label={t('linkQrCode')} value={url} />
      <SecretText>{url}</SecretText>
    </Sheet>
  );
}
