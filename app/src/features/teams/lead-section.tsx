import type { Team } from '@standup/contract/teams';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { useState } from 'react';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/states.tsx';
import { useConfirmChange } from '../admin/use-confirm-change.ts';
import { PersonPickerSheet, type PickedPerson } from '../people/person-picker-field.tsx';
import { useStrings } from './strings.ts';

export function LeadSection({ team: { id, name, lead, memberCount } }: { team: Team }) {
  const t = useStrings();
  const { api } = useSession();
  const navigation = useNavigator();
  const confirmChange = useConfirmChange();
  const isOnline = useOnline();
  const [isPicking, setIsPicking] = useState(false);
  const openPicker = () => setIsPicking(true);
  const appointment = useAction(async (person: PickedPerson) => {
    await api.teams.update({ id, leadId: person.id });
    await confirmChange(t('appointed', { lead: person.name, team: name }));
  });

  return (
    <Section title={t('lead')}>
      {lead ? (
        <RowGroup>
          <ListRow
            chevron
            title={lead.name}
            leading={<Avatar name={lead.name} />}
            onPress={() => navigation.push('People', { person: lead.id })}
          />
          <ListRow
            title={t('changeLead')}
            titleColor="accent"
            disabled={!isOnline || appointment.busy}
            onPress={openPicker}
          />
        </RowGroup>
      ) : (
        <Notice tone="warning" icon={TriangleAlert} message={t('noLeadWarning')}>
          <Button
            small
            ground="surface"
            label={t('appointLead')}
            disabled={!isOnline}
            busy={appointment.busy}
            onPress={openPicker}
          />
        </Notice>
      )}
      {isPicking && (
        <PersonPickerSheet
          label={t('leadOf', { team: name })}
          value={lead}
          suggestedTeamId={memberCount > 0 ? id : undefined}
          onChange={appointment.run}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
