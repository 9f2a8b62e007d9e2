import type { DateRange } from '@standup/domain/calendar-date';
import { useInfiniteQuery } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import Table2 from 'lucide-react-native/icons/table-2';
import { type ReactNode, useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';
import { useMe } from '../../data/use-me.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { LongList } from '../../ui/long-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { useOverseenTeams } from '../attendance/scope-picker.tsx';
import { type AttendanceScope, getScopeTeamId } from '../attendance/scope.ts';
import { useAttendanceStrings } from '../attendance/strings.ts';
import { DeviceTimesLink } from '../corrections/device-times-link.tsx';
import { PersonPickerSheet } from '../people/person-picker-field.tsx';
import { ExportButton } from './export-button.tsx';
import { PersonTotalsRow, TotalsTableHeader } from './person-totals-row.tsx';
import { useStrings } from './strings.ts';
import { TABLE_MAX_WIDTH } from './table.tsx';
import { TimesheetTotals } from './totals.tsx';

function useGroupTotals(teamId: string | undefined, range: DateRange) {
  const { api, queries } = useSession();
  return useInfiniteQuery({
    queryKey: [...queries.timesheets.key(), { teamId, range }],
    queryFn: ({ pageParam: after }) =>
      teamId
        ? api.timesheets.listTeamTotals({ ...range, id: teamId, after })
        : api.timesheets.listOrganisationTotals({ ...range, after }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: useDeferredFocus(),
  });
}

interface Props {
  /** A team or the organisation. */
  scope: AttendanceScope;
  range: DateRange;
  filters: ReactNode;
}

export function GroupTimesheet({ scope, range, filters }: Props) {
  const t = useStrings();
  const attendance = useAttendanceStrings();
  const navigation = useNavigator();
  const { organisation } = useMe();
  const [isSearching, setIsSearching] = useState(false);
  const teamId = getScopeTeamId(scope);
  const team = useOverseenTeams().find(({ id }) => id === teamId);
  const query = useGroupTotals(teamId, range);
  const people = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const openPerson = ({ id }: { id: string }) =>
    navigation.push('PersonTimesheet', { of: scope, person: id, ...range });
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };

  const header = (
    <Column gap={16}>
      {filters}
      <Loaded query={query}>
        {({ pages }) =>
          people.length === 0 && !query.hasNextPage ? (
            <EmptyState icon={Table2} message={t('noDays')} />
          ) : (
            <>
              <TimesheetTotals
                totals={query.hasNextPage ? null : people.map(({ totals }) => totals)}
                range={range}
                lockedThrough={pages[0]?.lockedThrough ?? null}
              />
              <DeviceTimesLink />
              <TotalsTableHeader />
            </>
          )
        }
      </Loaded>
    </Column>
  );

  const actions = (
    <>
      <IconButton label={t('findPerson')} icon={Search} onPress={() => setIsSearching(true)} />
      <ExportButton subjectName={(team ?? organisation).name} range={range} teamId={teamId} />
    </>
  );

  return (
    <Screen title={t('title')} actions={actions} maxWidth={TABLE_MAX_WIDTH} scroll={false}>
      <LongList
        items={people}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              kind="quiet"
              label={attendance('showMore')}
              busy={query.isFetchingNextPage}
              onPress={loadNextPage}
            />
          ) : null
        }
        onEndReached={loadNextPage}
        onRefresh={query.refetch}
        renderRow={(person) => (
          <PersonTotalsRow person={person} onPress={() => openPerson(person)} />
        )}
      />
      {isSearching && (
        <PersonPickerSheet
          label={t('findPerson')}
          value={null}
          teamId={teamId}
          onChange={openPerson}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Screen>
  );
}
