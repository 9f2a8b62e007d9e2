import { DAY } from '@standup/domain/time';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../data/session.ts';
import { type Option, PickerField } from '../../ui/picker.tsx';
import { useStrings } from './strings.ts';

export function formatZoneName(name: string): string {
  return name.replace(/_/g, ' ');
}

interface Props {
  value: string;
  hint?: string;
  error?: string;
  onChange: (timezone: string) => void;
}

export function TimeZoneField({ value, hint, error, onChange }: Props) {
  const t = useStrings();
  const { organisation } = useSession().queries;
  const query = useQuery(organisation.timeZones.queryOptions({ staleTime: DAY }));
  const options: Option<string>[] = (query.data?.items ?? []).map((zone) => ({
    value: zone.name,
    label: formatZoneName(zone.name),
    detail: `${zone.description} · ${zone.offset}`,
  }));

  return (
    <PickerField
      label={t('timezone')}
      hint={hint}
      error={query.isLoadingError ? t('timeZonesFailed') : error}
      // Shows `value` while the list loads, and when it is an alias that the list omits.
      placeholder={formatZoneName(value) || undefined}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
