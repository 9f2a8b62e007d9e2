import type { AuditEntry } from '@standup/contract/audit';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import ScrollText from '@lucide/icons/icons/scroll-text';
import Terminal from '@lucide/icons/icons/terminal';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../data/loaded.tsx';
import { flattenPages, loadNextPage, PAGED_BY_ID } from '../../data/pagination.ts';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';
import { useParams } from '../../navigation/hooks.ts';
import { Avatar } from '../../ui/avatar.tsx';
import { isolateRightToLeft } from '../../ui/bidi.ts';
import { formatDate } from '../../ui/dates.ts';
import { IconTile } from '../../ui/icon.tsx';
import { LongList } from '../../ui/long-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { SearchField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';
import { formatZoneName } from '../organisation/time-zone-field.tsx';
import { PersonFilterChip } from './person-filter-chip.tsx';
import { useStrings } from './strings.ts';

function AuditRow({ entry: { summary, actor, date, time } }: { entry: AuditEntry }) {
  const t = useStrings();
  const actorName = actor?.name ?? t('serverCommand');
  return (
    <Row gap={12} align="flex-start" style={styles.row}>
      {actor ? <Avatar name={actor.name} size={32} /> : <IconTile glyph={Terminal} size={32} />}
      <Column grow gap={2}>
        <Text preset="secondary" weight="medium" selectable>
          {isolateRightToLeft(summary)}
        </Text>
        <Text preset="caption" color="textFaint">
          {t('byline', { actor: actorName, date: formatDate(date, 'withYear'), time })}
        </Text>
      </Column>
    </Row>
  );
}

export function AuditScreen() {
  const t = useStrings();
  const [{ actor, subject }, setParams] = useParams('Audit');
  const [search, setSearch] = useState('');
  const filter = { search: useDebouncedValue(search.trim()), actorId: actor, subjectId: subject };
  const query = useInfiniteQuery(
    useSession().queries.audit.list.infiniteOptions({
      input: (before: string | undefined) => ({ ...filter, before }),
      ...PAGED_BY_ID,
      placeholderData: keepPreviousData,
      enabled: useDeferredFocus(),
    }),
  );
  const timezone = query.data?.pages[0]?.timezone;
  const emptyMessage = t(Object.values(filter).some(Boolean) ? 'noMatches' : 'empty');

  return (
    <Screen
      title={t('title')}
      subtitle={timezone && t('zone', { zone: formatZoneName(timezone) })}
      scroll={false}
      toolbar={
        <>
          <SearchField label={t('search')} value={search} onChange={setSearch} />
          <Row wrap style={styles.filters}>
            <PersonFilterChip
              label={t('actor')}
              personId={actor}
              onChange={(id) => setParams({ actor: id })}
            />
            <PersonFilterChip
              label={t('subject')}
              personId={subject}
              onChange={(id) => setParams({ subject: id })}
            />
          </Row>
        </>
      }
    >
      <Loaded inset query={query}>
        {(data) => (
          <LongList
            key={JSON.stringify(filter)}
            // The rows are not focusable, so keyboard users need the list itself to scroll it.
            tabIndex={0}
            items={flattenPages(data)}
            keyExtractor={({ id }) => id}
            renderRow={(entry) => <AuditRow entry={entry} />}
            onEndReached={() => loadNextPage(query)}
            onEndReachedThreshold={2}
            onRefresh={query.refetch}
            ListEmptyComponent={<EmptyState icon={ScrollText} message={emptyMessage} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16, paddingVertical: 12 },
  filters: { rowGap: 0 },
});
