import type { Team } from '@standup/contract/teams';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { Screen } from '../../ui/screen.tsx';
import { DeleteButton } from '../admin/delete-button.tsx';
import { MembersSection } from '../admin/members-section.tsx';
import { EditButton } from '../admin/edit-button.tsx';
import { OfflineNotice } from '../admin/offline-notice.tsx';
import { LeadSection } from './lead-section.tsx';
import { TeamSheet } from './team-sheet.tsx';

export function TeamDetail({ team, onDeleted }: { team: Team; onDeleted: () => void }) {
  const { api } = useSession();
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = () => setIsEditing(true);
  const { id, name, memberCount } = team;

  return (
    <Screen title={name} actions={<EditButton onPress={openEditor} />}>
      <OfflineNotice />
      <LeadSection team={team} />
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
