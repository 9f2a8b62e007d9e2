import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import SearchIcon from '@lucide/icons/icons/search';
import { useEffect, useEffectEvent, useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { flattenPages, loadNextPage, PAGED_BY_CURSOR } from '../../data/pagination.ts';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';
import { useParams, useSelection } from '../../navigation/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { LongList } from '../../ui/long-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { UpdatePanes } from '../updates/update-panes.tsx';
import { SearchFilters } from './search-filters.tsx';
import { SearchResultRow } from './search-result-row.tsx';
import { useStrings } from './strings.ts';

interface ResultsProps {
  selectedId: string | undefined;
  onSelect: (updateId: string) => void;
  onClear: () => void;
}

function SearchResults({ selectedId, onSelect, onClear }: ResultsProps) {
  const t = useStrings();
  const { queries } = useSession();
  const [{ q, person, from, to }] = useParams('Search');
  const query = useInfiniteQuery(
    queries.search.updates.infiniteOptions({
      input: (cursor: string | undefined) => ({ q, userId: person, from, to, cursor }),
      ...PAGED_BY_CURSOR,
      // Offline, the previous results would stay on screen as if they matched the new query.
      placeholderData: useOnline() ? keepPreviousData : undefined,
      enabled: useDeferredFocus(),
    }),
  );

  const isFiltered = [q, person, from, to].some(Boolean);
  const emptyState = (
    <EmptyState
      icon={SearchIcon}
      message={t(isFiltered ? 'noMatches' : 'noUpdates')}
      action={isFiltered && <Button small label={t('clearFilters')} onPress={onClear} />}
    />
  );

  return (
    <Loaded query={query} inset>
      {(data) => {
        const results = flattenPages(data);
        if (results.length === 0) return emptyState;
        return (
          <LongList
            // A new key resets the scroll position for a new search.
            key={[q, person, from, to].join()}
            items={results}
            keyExtractor={({ updateId }) => updateId}
            keyboardDismissMode="on-drag"
            onEndReached={() => loadNextPage(query)}
            onRefresh={query.refetch}
            renderRow={(result) => (
              <SearchResultRow
                result={result}
                isSelected={result.updateId === selectedId}
                onPress={() => onSelect(result.updateId)}
              />
            )}
          />
        );
      }}
    </Loaded>
  );
}

export function SearchScreen() {
  const t = useStrings();
  const [params, setParams] = useParams('Search');
  const selection = useSelection('Search', 'update');
  const [text, setText] = useState(params.q ?? '');
  const debouncedText = useDebouncedValue(text.trim());

  const saveQuery = useEffectEvent((query: string | undefined) => {
    if (query !== params.q) setParams({ q: query });
  });
  useEffect(() => saveQuery(debouncedText || undefined), [debouncedText]);

  function clearSearch() {
    setText('');
    setParams({ q: undefined, person: undefined, from: undefined, to: undefined });
  }

  const toolbar = (
    <>
      <SearchField label={t('searchUpdates')} value={text} onChange={setText} />
      <SearchFilters />
    </>
  );

  return (
    <UpdatePanes selection={selection} prompt={t('choose')}>
      <Screen title={t('title')} toolbar={toolbar} scroll={false}>
        <SearchResults
          selectedId={selection.selected}
          onSelect={selection.select}
          onClear={clearSearch}
        />
      </Screen>
    </UpdatePanes>
  );
}
