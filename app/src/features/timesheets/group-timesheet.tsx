import type { DateRange } from '@standup/domain/calendar-date';
import Search from '@lucide/icons/icons/search';
import Table2 from '@lucide/icons/icons/table-2';
import { type ReactNode, useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { flattenPages, loadNextPage } from '../../data/pagination.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';
import { useMe } from '../../data/use-me.ts';
import { useNavigator } from '../../navigation/hooks.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { LongList } from '../../ui/long-list.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { type AttendanceScope, getScopeTeamId } from '../attendance/scope.ts';
import { useAttendanceStrings } from '../attendance/strings.ts';
import { DeviceTimesLink } from '../corrections/device-times-link.tsx';
import { PersonPickerSheet } from '../people/person-picker-field.tsx';
import { useTeamName } from '../teams/use-teams.ts';
import { ExportButton } from './export-button.tsx';
import { GrandTotal } from './grand-total.tsx';
import { PersonTotalsRow, TotalsTableHeader } from './person-totals-row.tsx';
import { useStrings } from './strings.ts';
import { TABLE_MAX_WIDTH } from './table.tsx';
import { TimesheetTotals, TotalsGrid } from './totals.tsx';
import { useTotalsPages } from './use-group-totals.ts';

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
  const teamName = useTeamName(teamId);
  const isFocused = useDeferredFocus();
  const query = useTotalsPages({ teamId, range });
  const people = query.data ? flattenPages(query.data) : [];
  const openPerson = ({ id }: { id: string }) =>
    navigation.push('PersonTimesheet', { of: scope, person: id, ...range });

  const header = (
    <Column gap={16}>
      {filters}
      <Loaded query={query}>
        {({ pages }) =>
          people.length === 0 && !query.hasNextPage ? (
            <EmptyState icon={Table2} message={t('noDays')} />
          ) : (
            <>
              <TimesheetTotals range={range} lockedThrough={pages[0]?.lockedThrough ?? null}>
                {query.hasNextPage ? (
                  // Leaving the screen discards the total, which a correction could make stale.
                  <GrandTotal key={String(isFocused)} teamId={teamId} range={range} />
                ) : (
                  <TotalsGrid totals={people.map(({ totals }) => totals)} />
                )}
              </TimesheetTotals>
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
      <ExportButton subjectName={teamName ?? organisation.name} range={range} teamId={teamId} />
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
              onPress={() => loadNextPage(query)}
            />
          ) : null
        }
        onEndReached={() => loadNextPage(query)}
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
