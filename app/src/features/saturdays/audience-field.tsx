import type { SaturdayAudience } from '@standup/contract/saturdays';
import { useSession } from '../../data/session.ts';
import { useFailureMessage } from '../../data/strings.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { PickerField } from '../../ui/picker.tsx';
import { useStrings } from './strings.ts';

interface Props {
  value: SaturdayAudience;
  onChange: (audience: SaturdayAudience) => void;
}

export function AudienceField({ value, onChange }: Props) {
  const t = useStrings();
  const { queries } = useSession();
  const getFailureMessage = useFailureMessage();
  const locationsQuery = useScreenQuery(queries.locations.list.queryOptions());
  const teamsQuery = useScreenQuery(queries.teams.list.queryOptions());
  const locations = locationsQuery.data?.items ?? [];
  const teams = teamsQuery.data?.items ?? [];
  const error = locationsQuery.error ?? teamsQuery.error;

  function handleChange(id: string | null) {
    const isTeam = teams.some((team) => team.id === id);
    onChange(isTeam ? { teamId: id, locationId: null } : { teamId: null, locationId: id });
  }

  return (
    <PickerField
      label={t('appliesTo')}
      error={error ? getFailureMessage(error) : undefined}
      options={[
        { value: null, label: t('everyone') },
        ...locations.map(({ id, name }) => ({ value: id, label: name, detail: t('location') })),
        ...teams.map(({ id, name }) => ({ value: id, label: name, detail: t('team') })),
      ]}
      value={value.teamId ?? value.locationId}
      onChange={handleChange}
    />
  );
}
