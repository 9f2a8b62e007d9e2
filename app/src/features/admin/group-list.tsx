import type { UseQueryResult } from '@tanstack/react-query';
import Plus from '@lucide/icons/icons/plus';
import Search from '@lucide/icons/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { Button } from '../../ui/button.tsx';
import type { Glyph } from '../../ui/icon.tsx';
import { LongList } from '../../ui/long-list.tsx';
import { MIN_SEARCHABLE_COUNT } from '../../ui/picker.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useUiStrings } from '../../ui/strings.ts';
import { SearchField } from '../../ui/text-field.tsx';
import { AddButton } from './add-button.tsx';
import { OfflineNotice } from './offline-notice.tsx';

interface Props<Group> {
  title: string;
  addLabel: string;
  emptyIcon: Glyph;
  emptyMessage: string;
  /** `data` holds the groups that match `search` and the filters in `toolbar`. */
  query: Pick<UseQueryResult<Group[]>, 'data' | 'error'> & { refetch: () => Promise<unknown> };
  /** How many groups are loaded with no search or filter. */
  unfilteredCount: number | undefined;
  search: string;
  toolbar?: ReactNode;
  renderRow: (group: Group) => ReactElement;
  onSearchChange: (search: string) => void;
  onEndReached?: () => void;
  onAdd: () => void;
}

/** The list pane of Teams and of Locations. */
export function GroupList<Group extends { id: string }>(props: Props<Group>) {
  const { title, addLabel, query, unfilteredCount, search, toolbar, renderRow, onAdd } = props;
  const t = useUiStrings();
  const isSearchable = search !== '' || (unfilteredCount ?? 0) >= MIN_SEARCHABLE_COUNT;

  return (
    <Screen
      title={title}
      scroll={false}
      actions={<AddButton label={addLabel} icon={Plus} onPress={onAdd} />}
      toolbar={
        <>
          {isSearchable && (
            <SearchField label={t('search')} value={search} onChange={props.onSearchChange} />
          )}
          {toolbar}
          <OfflineNotice />
        </>
      }
    >
      <Loaded inset query={query}>
        {(groups) =>
          unfilteredCount === 0 ? (
            <EmptyState
              icon={props.emptyIcon}
              message={props.emptyMessage}
              action={<Button small label={addLabel} onPress={onAdd} />}
            />
          ) : (
            <LongList
              items={groups}
              keyExtractor={({ id }) => id}
              renderRow={renderRow}
              onEndReached={props.onEndReached}
              onEndReachedThreshold={2}
              onRefresh={query.refetch}
              ListEmptyComponent={<EmptyState icon={Search} message={t('noMatches')} />}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
