import type { Location } from '@standup/contract/locations';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { RowGroup } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { DeleteButton } from '../admin/delete-button.tsx';
import { DetailRow } from '../admin/detail-row.tsx';
import { MembersSection } from '../admin/members-section.tsx';
import { EditButton } from '../admin/edit-button.tsx';
import { OfflineNotice } from '../admin/offline-notice.tsx';
import { useCountries } from '../holidays/countries.ts';
import { formatZoneName } from '../organisation/time-zone-field.tsx';
import { LocationSheet } from './location-sheet.tsx';
import { useStrings } from './strings.ts';

/** Such as "England, United Kingdom". It is the country code until the names have loaded. */
function useCalendarName({ holidayCountry, holidayRegion }: Location): string | null {
  const countries = useCountries().data?.items;
  const country = countries?.find(({ code }) => code === holidayCountry);
  const region = country?.regions.find(({ code }) => code === holidayRegion);
  return country ? [region?.name, country.name].filter(Boolean).join(', ') : holidayCountry;
}

export function LocationDetail({
  location,
  onDeleted,
}: {
  location: Location;
  onDeleted: () => void;
}) {
  const t = useStrings();
  const { api } = useSession();
  const calendarName = useCalendarName(location);
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = () => setIsEditing(true);
  const { id, name, timezone, memberCount } = location;

  return (
    <Screen title={name} actions={<EditButton onPress={openEditor} />}>
      <OfflineNotice />
      <RowGroup>
        <DetailRow label={t('timezone')} value={formatZoneName(timezone)} />
        <DetailRow label={t('holidays')} value={calendarName ?? t('noHolidays')} />
      </RowGroup>
      <MembersSection kind="location" group={location} />
      {memberCount === 0 && (
        <DeleteButton
          name={name}
          sendRequest={() => api.locations.remove({ id })}
          onDeleted={onDeleted}
        />
      )}
      {isEditing && <LocationSheet location={location} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
