import type { Team } from '@standup/contract/teams';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import Users from '@lucide/icons/icons/users';
import { useState } from 'react';
import { loadNextPage } from '../../data/pagination.ts';
import { useParams, useSelection } from '../../navigation/hooks.ts';
import { joinDetails } from '../../ui/bidi.ts';
import { Chip } from '../../ui/chip.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Panes } from '../../ui/panes.tsx';
import { Row } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { GroupList } from '../admin/group-list.tsx';
import { useAdminStrings } from '../admin/strings.ts';
import { useStrings } from './strings.ts';
import { TeamDetail } from './team-detail.tsx';
import { TeamSheet } from './team-sheet.tsx';
import { useTeam, useTeams } from './use-teams.ts';

function isMissingLead(team: Team): boolean {
  return team.lead === null && team.memberCount > 0;
}

export function TeamsScreen() {
  const t = useStrings();
  const adminText = useAdminStrings();
  const [{ show }, setParams] = useParams('Teams');
  const { selected, select, close } = useSelection('Teams', 'team');
  const [isCreating, setIsCreating] = useState(false);
  const [search, setSearch] = useState('');
  const isFiltered = show === 'no-lead';
  const query = useTeams({
    search: useDebouncedValue(search.trim()),
    missing: isFiltered ? 'lead' : undefined,
  });
  const unfilteredCount = useTeams().data?.length;
  const hasTeamWithoutLead = !!useTeams({ missing: 'lead' }).data?.length;
  const selectedTeam = useTeam(selected);

  function renderRow(team: Team) {
    const memberCount = adminText('memberCount', { count: team.memberCount });
    return (
      <ListRow
        oneLine
        title={team.name}
        subtitle={joinDetails([team.lead?.name ?? t('noLead'), memberCount])}
        leading={
          isMissingLead(team) ? (
            <IconTile glyph={TriangleAlert} tone="warning" />
          ) : (
            <IconTile glyph={Users} />
          )
        }
        selected={team.id === selected}
        onPress={() => select(team.id)}
      />
    );
  }

  const filterChip = (isFiltered || hasTeamWithoutLead) && (
    <Row>
      <Chip
        label={t('noLead')}
        icon={TriangleAlert}
        checked={isFiltered}
        onPress={() => setParams({ show: isFiltered ? undefined : 'no-lead' })}
      />
    </Row>
  );

  return (
    <>
      <Panes
        list={
          <GroupList
            title={t('title')}
            addLabel={t('add')}
            emptyIcon={Users}
            emptyMessage={t('empty')}
            query={query}
            unfilteredCount={unfilteredCount}
            search={search}
            toolbar={filterChip}
            renderRow={renderRow}
            onSearchChange={setSearch}
            onEndReached={() => loadNextPage(query)}
            onAdd={() => setIsCreating(true)}
          />
        }
        detail={selectedTeam && <TeamDetail key={selected} team={selectedTeam} onDeleted={close} />}
        placeholder={<EmptyState icon={Users} message={t('choose')} />}
        onCloseDetail={close}
      />
      {isCreating && <TeamSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}
