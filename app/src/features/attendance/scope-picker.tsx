import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { isAdmin } from '../../navigation/feature.ts';
import { PickerSheet } from '../../ui/picker.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { FilterItem } from './filter-bar.tsx';
import { type AttendanceScope, getScopeTeamId, ORGANISATION_SCOPE, OWN_SCOPE } from './scope.ts';
import { useAttendanceStrings } from './strings.ts';

const TEAM_SEGMENT = 'team';

/** Every team for an admin, otherwise the teams that the user leads. */
export function useOverseenTeams(): { id: string; name: string }[] {
  const me = useMe();
  const query = useScreenQuery({
    ...useSession().queries.teams.list.queryOptions(),
    enabled: isAdmin(me),
  });
  return (isAdmin(me) && query.data?.items) || me.ledTeams;
}

interface Props {
  value: AttendanceScope;
  onChange: (scope: AttendanceScope) => void;
  /** Offers the whole organisation to admins. */
  withOrganisation?: boolean;
}

/** Renders nothing for a user who can see only their own attendance. */
export function ScopePicker({ value, onChange, withOrganisation }: Props) {
  const t = useAttendanceStrings();
  const me = useMe();
  const teams = useOverseenTeams();
  const [isPickingTeam, setIsPickingTeam] = useState(false);
  const teamId = getScopeTeamId(value);
  const onlyTeam = teams.length === 1 ? teams[0] : undefined;
  const namedTeam = onlyTeam ?? teams.find(({ id }) => id === teamId);

  const options = [{ value: OWN_SCOPE, label: t('mine') }];
  if (teams.length > 0) options.push({ value: TEAM_SEGMENT, label: namedTeam?.name ?? t('team') });
  if (withOrganisation && isAdmin(me))
    options.push({ value: ORGANISATION_SCOPE, label: t('organisation') });
  if (options.length === 1) return null;

  function handleChange(segment: string) {
    if (segment !== TEAM_SEGMENT) onChange(segment);
    else if (onlyTeam) onChange(onlyTeam.id);
    else setIsPickingTeam(true);
  }

  return (
    <FilterItem>
      <Segmented
        label={t('whose')}
        options={options}
        value={teamId ? TEAM_SEGMENT : value}
        onChange={handleChange}
      />
      {isPickingTeam && (
        <PickerSheet
          title={t('team')}
          options={teams.map(({ id, name }) => ({ value: id, label: name }))}
          value={teamId}
          onChange={onChange}
          onClose={() => setIsPickingTeam(false)}
        />
      )}
    </FilterItem>
  );
}
