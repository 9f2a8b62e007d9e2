import type { Location } from '@standup/contract/locations';
import { useQuery } from '@tanstack/react-query';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { Button } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { DeleteButton } from '../admin/delete-button.tsx';
import { DetailRow } from '../admin/detail-row.tsx';
import { MembersSection } from '../admin/members-section.tsx';
import { useAdminStrings } from '../admin/strings.ts';
import { formatZoneName } from '../organisation/time-zone-field.tsx';
import { LocationSheet } from './location-sheet.tsx';
import { useStrings } from './strings.ts';

/** Such as "England, United Kingdom". It is the country code until the names have loaded. */
function useCalendarName({ holidayCountry, holidayRegion }: Location): string | null {
  const { holidays } = useSession().queries;
  const countries = useQuery(holidays.countries.queryOptions({ staleTime: Infinity })).data?.items;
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
  const adminText = useAdminStrings();
  const { api } = useSession();
  const calendarName = useCalendarName(location);
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = () => setIsEditing(true);
  const { id, name, timezone, memberCount } = location;

  return (
    <Screen
      title={name}
      actions={<Button small icon={PenLine} label={adminText('edit')} onPress={openEditor} />}
    >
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
