import { Button } from '../../ui/button.tsx';
import { PickerField } from '../../ui/picker.tsx';
import { Notice } from '../../ui/states.tsx';
import { createAreaOptions, useCountries } from './countries.ts';
import { useStrings } from './strings.ts';

export interface HolidayCalendarValue {
  holidayCountry: string | null;
  holidayRegion: string | null;
}

interface Props {
  value: HolidayCalendarValue;
  onChange: (value: HolidayCalendarValue) => void;
}

/** A country picker, and a region picker when the country has regions. */
export function HolidayCalendarFields({ value, onChange }: Props) {
  const t = useStrings();
  const query = useCountries();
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
        options={createAreaOptions(t('noCountry'), countries)}
        value={holidayCountry}
        disabled={query.isPending}
        onChange={handleCountryChange}
      />
      {country && country.regions.length > 0 && (
        <PickerField
          label={t('region')}
          placeholder={t('chooseRegion')}
          options={createAreaOptions(t('noRegion'), country.regions)}
          value={isRegionMissing ? undefined : holidayRegion}
          onChange={(code) => onChange({ holidayCountry, holidayRegion: code })}
        />
      )}
      {isRegionMissing && <Notice tone="warning" message={t('regionNeeded')} />}
    </>
  );
}
