import type { Inputs } from '@standup/contract';
import type { UserSettings } from '@standup/contract/settings';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { RowGroup, Section } from '../../ui/card.tsx';
import { Column } from '../../ui/stack.tsx';
import { TimeField } from '../../ui/time-field.tsx';
import { SwitchRow } from '../../ui/toggles.tsx';
import { ReminderPermissionNotice } from '../reminders/permission-notices.tsx';
import { useStrings } from './strings.ts';

export function ReminderSection({ settings }: { settings: UserSettings }) {
  const t = useStrings();
  const isOnline = useOnline();
  const { api, queries } = useSession();
  // The phone schedules its local reminders from Home's schedule.
  const update = useAction((input: Inputs['settings']['update']) => api.settings.update(input), {
    refreshes: [queries.settings.key(), queries.home.key()],
  });
  const canSendEmail = settings.channels.includes('email');

  return (
    <Section title={t('reminders')}>
      <ReminderPermissionNotice />
      <RowGroup>
        <Column padding={16}>
          <TimeField
            label={t('reminderTime')}
            hint={t('reminderHint')}
            placeholder={t('atShiftStart')}
            value={settings.reminderTime}
            disabled={!isOnline}
            onChange={(reminderTime) => update.run({ reminderTime })}
            onClear={() => update.run({ reminderTime: null })}
          />
        </Column>
        <SwitchRow
          title={t('remindByEmail')}
          subtitle={t(canSendEmail ? 'remindByEmailHint' : 'remindByEmailUnavailable')}
          value={canSendEmail && settings.remindByEmail}
          disabled={!isOnline || !canSendEmail}
          aria-busy={update.busy}
          onChange={(remindByEmail) => update.run({ remindByEmail })}
        />
      </RowGroup>
    </Section>
  );
}
