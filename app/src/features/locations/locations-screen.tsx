import type { Location } from '@standup/contract/locations';
import { searchKey } from '@standup/domain/search-key';
import MapPin from '@lucide/icons/icons/map-pin';
import { useState } from 'react';
import { useSession } from '../../data/session.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useSelection } from '../../navigation/hooks.ts';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Panes } from '../../ui/panes.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { GroupList } from '../admin/group-list.tsx';
import { useAdminStrings } from '../admin/strings.ts';
import { formatZoneName } from '../organisation/time-zone-field.tsx';
import { LocationDetail } from './location-detail.tsx';
import { LocationSheet } from './location-sheet.tsx';
import { useStrings } from './strings.ts';

export function LocationsScreen() {
  const t = useStrings();
  const adminText = useAdminStrings();
  const { selected, select, close } = useSelection('Locations', 'location');
  const [isCreating, setIsCreating] = useState(false);
  const [search, setSearch] = useState('');
  const { data, error, refetch } = useScreenQuery(
    useSession().queries.locations.list.queryOptions(),
  );
  const location = data?.items.find(({ id }) => id === selected);
  const matches = data?.items.filter(({ name }) =>
    searchKey(name).includes(searchKey(search.trim())),
  );

  function renderRow({ id, name, timezone, memberCount }: Location) {
    return (
      <ListRow
        oneLine
        title={name}
        subtitle={`${formatZoneName(timezone)} · ${adminText('memberCount', { count: memberCount })}`}
        leading={<IconTile glyph={MapPin} />}
        selected={id === selected}
        onPress={() => select(id)}
      />
    );
  }

  return (
    <>
      <Panes
        list={
          <GroupList
            title={t('title')}
            addLabel={t('add')}
            emptyIcon={MapPin}
            emptyMessage={t('empty')}
            query={{ data: matches, error, refetch }}
            unfilteredCount={data?.items.length}
            search={search}
            onSearchChange={setSearch}
            renderRow={renderRow}
            onAdd={() => setIsCreating(true)}
          />
        }
        detail={location && <LocationDetail key={selected} location={location} onDeleted={close} />}
        placeholder={<EmptyState icon={MapPin} message={t('choose')} />}
        onCloseDetail={close}
      />
      {isCreating && <LocationSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}
