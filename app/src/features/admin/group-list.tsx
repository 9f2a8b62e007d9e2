import { searchKey } from '@standup/domain/search-key';
import type { UseQueryResult } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { Button } from '../../ui/button.tsx';
import type { Glyph } from '../../ui/icon.tsx';
import { LongList } from '../../ui/long-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useUiStrings } from '../../ui/strings.ts';
import { SearchField } from '../../ui/text-field.tsx';
import { AddButton } from './add-button.tsx';
import { OfflineNotice } from './offline-notice.tsx';

const SEARCH_THRESHOLD = 8;

interface Props<Group> {
  title: string;
  addLabel: string;
  emptyIcon: Glyph;
  emptyMessage: string;
  query: UseQueryResult<{ items: Group[] }>;
  /** A filter control, and the predicate that it sets. */
  toolbar?: ReactNode;
  isIncluded?: (group: Group) => boolean;
  renderRow: (group: Group) => ReactElement;
  onAdd: () => void;
}

/** The list pane of Teams and of Locations. Both load whole, so search runs on the device. */
export function GroupList<Group extends { id: string; name: string }>(props: Props<Group>) {
  const { title, addLabel, emptyIcon, emptyMessage, query, toolbar, renderRow, onAdd } = props;
  const t = useUiStrings();
  const [search, setSearch] = useState('');
  const isSearchable = search !== '' || (query.data?.items.length ?? 0) > SEARCH_THRESHOLD;

  function isMatch(group: Group): boolean {
    const hasName = searchKey(group.name).includes(searchKey(search.trim()));
    return hasName && (props.isIncluded?.(group) ?? true);
  }

  return (
    <Screen
      title={title}
      scroll={false}
      actions={<AddButton label={addLabel} icon={Plus} onPress={onAdd} />}
      toolbar={
        <>
          {isSearchable && <SearchField label={t('search')} value={search} onChange={setSearch} />}
          {toolbar}
          <OfflineNotice />
        </>
      }
    >
      <Loaded inset query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={emptyIcon}
              message={emptyMessage}
              action={<Button small label={addLabel} onPress={onAdd} />}
            />
          ) : (
            <LongList
              items={items.filter(isMatch)}
              keyExtractor={({ id }) => id}
              renderRow={renderRow}
              onRefresh={query.refetch}
              ListEmptyComponent={<EmptyState icon={Search} message={t('noMatches')} />}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
