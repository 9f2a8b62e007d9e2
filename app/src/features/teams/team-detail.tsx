import type { Team } from '@standup/contract/teams';
import PenLine from 'lucide-react-native/icons/pen-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { Button } from '../../ui/button.tsx';
import { RowGroup, Section } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Notice } from '../../ui/states.tsx';
import { DeleteButton } from '../admin/delete-button.tsx';
import { MembersSection } from '../admin/members-section.tsx';
import { useAdminStrings } from '../admin/strings.ts';
import { useStrings } from './strings.ts';
import { TeamSheet } from './team-sheet.tsx';

export function TeamDetail({ team, onDeleted }: { team: Team; onDeleted: () => void }) {
  const t = useStrings();
  const adminText = useAdminStrings();
  const { api } = useSession();
  const navigation = useNavigator();
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = () => setIsEditing(true);
  const { id, name, lead, memberCount } = team;

  return (
    <Screen
      title={name}
      actions={<Button small icon={PenLine} label={adminText('edit')} onPress={openEditor} />}
    >
      <Section title={t('lead')}>
        {lead ? (
          <RowGroup>
            <ListRow
              chevron
              title={lead.name}
              leading={<Avatar name={lead.name} />}
              onPress={() => navigation.push('People', { person: lead.id })}
            />
          </RowGroup>
        ) : (
          <Notice tone="warning" icon={TriangleAlert} message={t('noLeadWarning')}>
            <Button small ground="surface" label={t('appointLead')} onPress={openEditor} />
          </Notice>
        )}
      </Section>
      <MembersSection kind="team" group={team} />
      {memberCount === 0 && (
        <DeleteButton
          name={name}
          sendRequest={() => api.teams.remove({ id })}
          onDeleted={onDeleted}
        />
      )}
      {isEditing && <TeamSheet team={team} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
