import type { PersonSummary } from '@standup/contract/people';
import FileUp from '@lucide/icons/icons/file-up';
import ListChecks from '@lucide/icons/icons/list-checks';
import Search from '@lucide/icons/icons/search';
import UserPlus from '@lucide/icons/icons/user-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../data/loaded.tsx';
import { loadNextPage } from '../../data/pagination.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { LongList } from '../../ui/long-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { CheckMark } from '../../ui/toggles.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { useShortcuts } from '../../ui/use-shortcuts';
import { AddButton } from '../admin/add-button.tsx';
import { OfflineNotice } from '../admin/offline-notice.tsx';
import { BulkActions } from './bulk-actions.tsx';
import { PeopleFilters, usePeopleFilter } from './people-filters.tsx';
import { PersonRow } from './person-row.tsx';
import { usePeopleStrings } from './strings.ts';
import { usePeople } from './use-people.ts';

interface Props {
  openPersonId: string | undefined;
  onOpen: (personId: string) => void;
}

export function PeopleList({ openPersonId, onOpen }: Props) {
  const t = usePeopleStrings();
  const navigation = useNavigator();
  const [search, setSearch] = useState('');
  const filter = { ...usePeopleFilter(), search: useDebouncedValue(search.trim()) };
  const query = usePeople(filter);
  // Null outside selection mode.
  const [checkedIds, setCheckedIds] = useState<string[] | null>(null);
  const canSelect = filter.status !== 'deactivated';
  const loadedIds = query.data?.map(({ id }) => id) ?? [];

  useShortcuts({ Escape: () => setCheckedIds(null) });

  function renderRow(person: PersonSummary) {
    const { id } = person;
    if (!checkedIds || !canSelect) {
      return (
        <PersonRow
          person={person}
          selected={id === openPersonId}
          onPress={() => onOpen(id)}
          onLongPress={canSelect ? () => setCheckedIds([id]) : undefined}
        />
      );
    }
    const isChecked = checkedIds.includes(id);
    const otherIds = checkedIds.filter((checkedId) => checkedId !== id);
    return (
      <PersonRow
        person={person}
        role="checkbox"
        aria-checked={isChecked}
        leading={<CheckMark checked={isChecked} />}
        onPress={() => setCheckedIds(isChecked ? otherIds : [...otherIds, id])}
      />
    );
  }

  const browseProps = {
    title: t('title'),
    actions: (
      <>
        {canSelect && (
          <IconButton label={t('select')} icon={ListChecks} onPress={() => setCheckedIds([])} />
        )}
        <AddButton
          label={t('invite')}
          icon={UserPlus}
          onPress={() =>
            navigation.navigate('InvitePerson', {
              team: filter.teamId,
              location: filter.locationId,
            })
          }
        />
      </>
    ),
  };
  const selectionProps = checkedIds && {
    title: t('selectedCount', { count: checkedIds.length }),
    onClose: () => setCheckedIds(null),
    actions: (
      <Button
        small
        kind="quiet"
        label={query.hasNextPage ? t('selectLoaded', { count: loadedIds.length }) : t('selectAll')}
        onPress={() => setCheckedIds([...new Set([...checkedIds, ...loadedIds])])}
      />
    ),
    footer: <BulkActions userIds={checkedIds} onDone={() => setCheckedIds(null)} />,
  };

  return (
    <Screen
      {...(canSelect && selectionProps ? selectionProps : browseProps)}
      documentTitle={t('title')}
      scroll={false}
      toolbar={
        <>
          <SearchField label={t('searchPeople')} value={search} onChange={setSearch} />
          <PeopleFilters />
          <OfflineNotice />
        </>
      }
    >
      <Loaded inset query={query}>
        {(people) => (
          <LongList
            // Remounting resets the scroll offset when the filter changes.
            key={JSON.stringify(filter)}
            items={people}
            keyExtractor={({ id }) => id}
            renderRow={renderRow}
            onEndReached={() => loadNextPage(query)}
            onEndReachedThreshold={2}
            onRefresh={query.refetch}
            ListEmptyComponent={<EmptyState icon={Search} message={t('noMatches')} />}
            ListFooterComponent={
              query.hasNextPage ? null : (
                <Button
                  small
                  kind="quiet"
                  icon={FileUp}
                  label={t('importPeople')}
                  onPress={() => navigation.navigate('PeopleImport')}
                  style={styles.importButton}
                />
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ importButton: { marginTop: 12 } });
