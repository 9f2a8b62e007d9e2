import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../data/session.ts';
import { Button } from '../../ui/button.tsx';
import { type Option, PickerField } from '../../ui/picker.tsx';
import { Notice } from '../../ui/states.tsx';
import { useStrings } from './strings.ts';

export interface HolidayCalendarValue {
  holidayCountry: string | null;
  holidayRegion: string | null;
}

interface Props {
  value: HolidayCalendarValue;
  onChange: (value: HolidayCalendarValue) => void;
}

function createOptions(
  noneLabel: string,
  areas: { code: string; name: string }[],
): Option<string | null>[] {
  const options = areas.map(({ code, name }) => ({ value: code, label: name }));
  return [{ value: null, label: noneLabel }, ...options];
}

/** A country picker, and a region picker when the country has regions. */
export function HolidayCalendarFields({ value, onChange }: Props) {
  const t = useStrings();
  const { holidays } = useSession().queries;
  const query = useQuery(holidays.countries.queryOptions({ staleTime: Infinity }));
  const { holidayCountry, holidayRegion } = value;
  const countries = query.data?.items ?? [];
  const country = countries.find(({ code }) => code === holidayCountry);
  const isRegionMissing = !!country?.needsRegion && holidayRegion === null;

  function handleCountryChange(code: string | null) {
    if (code !== holidayCountry) onChange({ holidayCountry: code, holidayRegion: null });
  }

  if (query.isLoadingError) {
    return (
      <Notice tone="danger" message={t('countriesFailed')}>
        <Button small label={t('retry')} onPress={() => void query.refetch()} />
      </Notice>
    );
  }
  return (
    <>
      <PickerField
        label={t('country')}
        options={createOptions(t('noCountry'), countries)}
        value={holidayCountry}
        disabled={query.isPending}
        onChange={handleCountryChange}
      />
      {country && country.regions.length > 0 && (
        <PickerField
          label={t('region')}
          placeholder={t('chooseRegion')}
          options={createOptions(t('noRegion'), country.regions)}
          value={isRegionMissing ? undefined : holidayRegion}
          onChange={(code) => onChange({ holidayCountry, holidayRegion: code })}
        />
      )}
      {isRegionMissing && <Notice tone="warning" message={t('regionNeeded')} />}
    </>
  );
}
