import type { HolidayYear } from '@standup/contract/holidays';
import { getYear } from '@standup/domain/calendar-year';
import { keepPreviousData } from '@tanstack/react-query';
import CalendarDays from '@lucide/icons/icons/calendar-days';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useParams } from '../../navigation/hooks.ts';
import { RowGroup, Section } from '../../ui/card.tsx';
import { PickerField } from '../../ui/picker.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { Stepper } from '../../ui/stepper.tsx';
import { useUiStrings } from '../../ui/strings.ts';
import { AddButton } from '../admin/add-button.tsx';
import { OfflineNotice } from '../admin/offline-notice.tsx';
import { AddHolidaySheet } from './add-holiday-sheet.tsx';
import { HolidayRow } from './holiday-row.tsx';
import { PublicHolidaySettings } from './public-holiday-settings.tsx';
import { useStrings } from './strings.ts';

/** The total label length that fits on one line of a 360-point screen. */
const MAX_SEGMENT_CHARACTERS = 36;

interface LocationSwitcherProps {
  locations: HolidayYear['locations'];
  locationId: string | undefined;
  onChange: (locationId: string | undefined) => void;
}

function LocationSwitcher({ locations, locationId, onChange }: LocationSwitcherProps) {
  const t = useStrings();
  const { organisation } = useMe();
  if (locations.length === 0) return null;
  const options = [organisation, ...locations].map(({ id, name }) => ({ value: id, label: name }));
  const props = {
    label: t('location'),
    options,
    value: locationId ?? organisation.id,
    onChange: (id: string) => onChange(id === organisation.id ? undefined : id),
  };
  const labelLength = options.map(({ label }) => label).join(' ').length;
  return labelLength <= MAX_SEGMENT_CHARACTERS ? (
    <Segmented {...props} />
  ) : (
    <PickerField {...props} />
  );
}

function HolidayList({ holidayYear }: { holidayYear: HolidayYear }) {
  const t = useStrings();
  const { items, today, year } = holidayYear;
  if (items.length === 0) return <EmptyState icon={CalendarDays} message={t('empty', { year })} />;

  const sections = [
    { title: t('upcoming'), holidays: items.filter(({ date }) => date >= today) },
    { title: t('past'), holidays: items.filter(({ date }) => date < today) },
  ];
  return sections
    .filter(({ holidays }) => holidays.length > 0)
    .map(({ title, holidays }) => (
      <Section key={title} title={title} count={holidays.length}>
        <RowGroup>
          {holidays.map((holiday) => (
            <HolidayRow key={holiday.id} holiday={holiday} holidayYear={holidayYear} />
          ))}
        </RowGroup>
      </Section>
    ));
}

export function HolidaysScreen() {
  const t = useStrings();
  const uiStrings = useUiStrings();
  const { holidays } = useSession().queries;
  const [{ year, locationId }, setParams] = useParams('Holidays');
  const [isAdding, setIsAdding] = useState(false);
  const query = useScreenQuery({
    ...holidays.list.queryOptions({ input: { year, locationId } }),
    placeholderData: keepPreviousData,
  });
  // While offline, the previous year's rows must not stay under the new heading.
  const data = query.isPlaceholderData && query.isPaused ? undefined : query.data;
  const shownYear = Number(year ?? query.data?.year);

  const addButton = data && (
    <AddButton icon={Plus} label={t('add')} onPress={() => setIsAdding(true)} />
  );
  const toolbar = query.data && (
    <>
      <LocationSwitcher
        locations={query.data.locations}
        locationId={locationId}
        onChange={(id) => setParams({ locationId: id })}
      />
      <Stepper
        text={String(shownYear)}
        previousLabel={uiStrings('previousYear')}
        nextLabel={uiStrings('nextYear')}
        onStep={(step) => setParams({ year: String(shownYear + step) })}
      />
    </>
  );

  return (
    <Screen title={t('title')} actions={addButton} toolbar={toolbar} onRefresh={query.refetch}>
      <Loaded query={{ data, error: query.error, refetch: query.refetch }}>
        {(holidayYear) => (
          <>
            <OfflineNotice />
            <PublicHolidaySettings holidayYear={holidayYear} />
            <HolidayList holidayYear={holidayYear} />
            {isAdding && (
              <AddHolidaySheet
                holidayYear={holidayYear}
                onClose={() => setIsAdding(false)}
                onAdded={(holiday) =>
                  setParams({
                    year: String(getYear(holiday.date)),
                    locationId: holiday.locationId ?? locationId,
                  })
                }
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
