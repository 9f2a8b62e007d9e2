import type { DigestChanges, DigestSettings } from '@standup/contract/digest';
import type { Me } from '@standup/contract/me';
import { useState } from 'react';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { Card, RowGroup, Section } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { TimeField } from '../../ui/time-field.tsx';
import { SwitchRow } from '../../ui/toggles.tsx';
import { formatZoneName } from '../organisation/time-zone-field.tsx';
import { DeliveryStatus } from './delivery-status.tsx';
import { useStrings } from './strings.ts';
import { WebhookSheet } from './webhook-sheet.tsx';

interface Props {
  team: Me['ledTeams'][number];
  settings: DigestSettings;
}

interface ChannelProps extends Props {
  isDisabled: boolean;
  onChange: (changes: DigestChanges) => void;
}

function EmailChannel({ team, settings: { email }, isDisabled, onChange }: ChannelProps) {
  const t = useStrings();
  const { enabled, recipient, lastDelivery } = email;
  return (
    <RowGroup>
      <SwitchRow
        title={t('email')}
        subtitle={recipient ? t('emailHint', { recipient }) : t('emailUnavailable')}
        value={enabled}
        disabled={isDisabled || (!recipient && !enabled)}
        onChange={(emailEnabled) => onChange({ emailEnabled })}
      />
      {enabled && <DeliveryStatus teamId={team.id} channel="email" delivery={lastDelivery} />}
    </RowGroup>
  );
}

function ChatChannel({ team, settings: { chat }, isDisabled, onChange }: ChannelProps) {
  const t = useStrings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasWebhook = chat.webhookHost !== null;
  return (
    <>
      <RowGroup>
        <SwitchRow
          title={t('chat')}
          subtitle={t(team.shares ? 'chatHint' : 'chatNeedsSharing')}
          value={chat.enabled}
          disabled={isDisabled || !team.shares}
          onChange={(chatEnabled) =>
            hasWebhook ? onChange({ chatEnabled }) : setIsSheetOpen(true)
          }
        />
        {hasWebhook && (
          <ListRow
            title={t('webhook')}
            subtitle={`${chat.webhookHost}/…`}
            chevron
            disabled={isDisabled}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {chat.enabled && (
          <DeliveryStatus teamId={team.id} channel="chat" delivery={chat.lastDelivery} />
        )}
      </RowGroup>
      {isSheetOpen && (
        <WebhookSheet teamId={team.id} chat={chat} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

export function DigestSection({ team, settings }: Props) {
  const t = useStrings();
  const { api, queries } = useSession();
  const isDisabled = !useOnline();
  const update = useAction(
    (changes: DigestChanges) => api.digest.update({ id: team.id, ...changes }),
    {
      refreshes: [queries.digest.key()],
    },
  );
  const channelProps = { team, settings, isDisabled, onChange: update.run };

  return (
    <Section title={t('digest')}>
      <Card>
        <TimeField
          label={t('sendTime')}
          hint={t('sendTimeHint', { timezone: formatZoneName(settings.timezone) })}
          value={settings.sendTime}
          disabled={isDisabled}
          onChange={(sendTime) => update.run({ sendTime })}
        />
      </Card>
      <EmailChannel {...channelProps} />
      <ChatChannel {...channelProps} />
    </Section>
  );
}
