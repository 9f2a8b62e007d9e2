import { useState } from 'react';
import { useMe } from '../../data/use-me.ts';
import { isAdmin } from '../../navigation/feature.ts';
import { PickerSheet } from '../../ui/picker.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { TeamPickerSheet } from '../teams/team-picker.tsx';
import { useTeamName, useTeams } from '../teams/use-teams.ts';
import { FilterItem } from './filter-bar.tsx';
import { type AttendanceScope, getScopeTeamId, ORGANISATION_SCOPE, OWN_SCOPE } from './scope.ts';
import { useAttendanceStrings } from './strings.ts';

const TEAM_SEGMENT = 'team';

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
  const loadedTeams = useTeams().data;
  const teams = (isAdmin(me) && loadedTeams) || me.ledTeams;
  const [isPickingTeam, setIsPickingTeam] = useState(false);
  const teamId = getScopeTeamId(value);
  const onlyTeam = teams.length === 1 ? teams[0] : undefined;
  const teamName = useTeamName(teamId) ?? onlyTeam?.name;

  const options = [{ value: OWN_SCOPE, label: t('mine') }];
  if (teams.length > 0) options.push({ value: TEAM_SEGMENT, label: teamName ?? t('team') });
  if (withOrganisation && isAdmin(me))
    options.push({ value: ORGANISATION_SCOPE, label: t('organisation') });
  if (options.length === 1) return null;

  function handleChange(segment: string) {
    if (segment !== TEAM_SEGMENT) onChange(segment);
    else if (onlyTeam) onChange(onlyTeam.id);
    else setIsPickingTeam(true);
  }

  function renderTeamSheet() {
    const onClose = () => setIsPickingTeam(false);
    const sheetProps = { title: t('team'), value: teamId, onChange, onClose };
    if (isAdmin(me)) return <TeamPickerSheet {...sheetProps} />;
    const ledTeamOptions = me.ledTeams.map(({ id, name }) => ({ value: id, label: name }));
    return <PickerSheet {...sheetProps} options={ledTeamOptions} />;
  }

  return (
    <FilterItem>
      <Segmented
        label={t('whose')}
        options={options}
        value={teamId ? TEAM_SEGMENT : value}
        onChange={handleChange}
      />
      {isPickingTeam && renderTeamSheet()}
    </FilterItem>
  );
}
