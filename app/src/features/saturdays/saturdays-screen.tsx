import { SATURDAY_PERIODS, type WorkingSaturday } from '@standup/contract/saturdays';
import { getYear } from '@standup/domain/calendar-year';
import CalendarPlus from '@lucide/icons/icons/calendar-plus';
import Plus from '@lucide/icons/icons/plus';
import { useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { loadNextPage } from '../../data/pagination.ts';
import { useNavigator, useParams } from '../../navigation/hooks.ts';
import { joinDetails } from '../../ui/bidi.ts';
import { formatShift } from '../../ui/dates.ts';
import { ListRow } from '../../ui/list-row.tsx';
import { LongList } from '../../ui/long-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { AddButton } from '../admin/add-button.tsx';
import { OfflineNotice } from '../admin/offline-notice.tsx';
import { DateTile } from '../calendar/date-tile.tsx';
import { RemoveSaturdaySheet } from './remove-saturday-sheet.tsx';
import { useStrings } from './strings.ts';
import { useSaturdays } from './use-saturdays.ts';

interface SaturdayRowProps {
  saturday: WorkingSaturday;
  isPast: boolean;
  onPress: () => void;
}

function SaturdayRow({ saturday, isPast, onPress }: SaturdayRowProps) {
  const t = useStrings();
  const { date, team, location, shift } = saturday;
  const audience = team ?? location;
  const details = [
    String(getYear(date)),
    shift ? formatShift(shift) : t('usualHours'),
    audience && t(team ? 'team' : 'location'),
  ];
  return (
    <ListRow
      title={audience?.name ?? t('everyone')}
      subtitle={joinDetails(details)}
      leading={<DateTile date={date} isMuted={isPast} />}
      chevron={!isPast}
      onPress={isPast ? undefined : onPress}
    />
  );
}

export function SaturdaysScreen() {
  const t = useStrings();
  const navigation = useNavigator();
  const [{ period = 'upcoming' }, setParams] = useParams('Saturdays');
  const [selected, setSelected] = useState<WorkingSaturday | null>(null);
  const query = useSaturdays(period);
  const hasRows = !!query.data?.length;

  const addButton = (
    <AddButton icon={Plus} label={t('add')} onPress={() => navigation.navigate('AddSaturdays')} />
  );
  const toolbar = (
    <>
      <Segmented
        label={t('period')}
        options={SATURDAY_PERIODS.map((value) => ({ value, label: t(value) }))}
        value={period}
        onChange={(value) => setParams({ period: value })}
      />
      <OfflineNotice />
    </>
  );

  return (
    <Screen title={t('title')} actions={addButton} toolbar={toolbar} scroll={!hasRows}>
      <Loaded inset={hasRows} query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon={CalendarPlus} message={t(`${period}Empty`)} />
          ) : (
            <LongList
              key={period}
              items={items}
              keyExtractor={({ id }) => id}
              renderRow={(saturday) => (
                <SaturdayRow
                  saturday={saturday}
                  isPast={period === 'past'}
                  onPress={() => setSelected(saturday)}
                />
              )}
              onEndReached={() => loadNextPage(query)}
              onRefresh={query.refetch}
            />
          )
        }
      </Loaded>
      {selected && <RemoveSaturdaySheet saturday={selected} onClose={() => setSelected(null)} />}
    </Screen>
  );
}
