import type { SaturdayAudience } from '@standup/contract/saturdays';
import { useSession } from '../../data/session.ts';
import { useFailureMessage } from '../../data/strings.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { TeamPickerField } from '../teams/team-picker.tsx';
import { useStrings } from './strings.ts';

interface Props {
  value: SaturdayAudience;
  onChange: (audience: SaturdayAudience) => void;
}

export function AudienceField({ value, onChange }: Props) {
  const t = useStrings();
  const { queries } = useSession();
  const getFailureMessage = useFailureMessage();
  const { data, error } = useScreenQuery(queries.locations.list.queryOptions());
  const locations = data?.items ?? [];

  function handleChange(id: string | null) {
    const isLocation = locations.some((location) => location.id === id);
    onChange(isLocation ? { teamId: null, locationId: id } : { teamId: id, locationId: null });
  }

  return (
    <TeamPickerField
      label={t('appliesTo')}
      error={error ? getFailureMessage(error) : undefined}
      otherOptions={[
        { value: null, label: t('everyone') },
        ...locations.map(({ id, name }) => ({ value: id, label: name, detail: t('location') })),
      ]}
      teamDetail={t('team')}
      value={value.teamId ?? value.locationId}
      onChange={handleChange}
    />
  );
}
