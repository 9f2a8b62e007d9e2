import { type CalendarDate, type DateRange, isCalendarDate } from '@standup/domain/calendar-date';
import CalendarSearch from '@lucide/icons/icons/calendar-search';
import Table2 from '@lucide/icons/icons/table-2';
import { type ReactNode, useState } from 'react';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useNavigator, useSelection } from '../../navigation/hooks.ts';
import { LongList } from '../../ui/long-list.tsx';
import { Panes } from '../../ui/panes.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Column } from '../../ui/stack.tsx';
import { EmptyState } from '../../ui/states.tsx';
import { DayDetailPane } from './day-detail.tsx';
import { DayRow, DayTableHeader } from './day-row.tsx';
import { ExportButton } from './export-button.tsx';
import { useStrings } from './strings.ts';
import { TABLE_MAX_WIDTH } from './table.tsx';
import { TimesheetTotals, TotalsGrid } from './totals.tsx';

interface Props {
  userId: string;
  /** Keeps only the days recorded with this team, so that totals match the team's table. */
  teamId: string | undefined;
  range: DateRange;
  today: CalendarDate;
  filters: ReactNode;
}

export function PersonTimesheet({ userId, teamId, range, today, filters }: Props) {
  const t = useStrings();
  const me = useMe();
  const { selected = '', select, close } = useSelection('Timesheet', 'day');
  const navigation = useNavigator();
  // Back from a day that another screen opened returns to that screen, not to the table.
  const [wasOpenedOnDay] = useState(selected !== '');
  const query = useScreenQuery(
    useSession().queries.timesheets.get.queryOptions({ input: { ...range, userId, teamId } }),
  );
  const days = query.data?.days.filter(({ tracked }) => tracked) ?? [];
  const name = query.data?.person.name;

  const header = (
    <Column gap={16}>
      {filters}
      <Loaded query={query}>
        {({ totals, lockedThrough }) =>
          days.length === 0 ? (
            <EmptyState icon={Table2} message={t('noDays')} />
          ) : (
            <>
              <TimesheetTotals range={range} lockedThrough={lockedThrough}>
                <TotalsGrid totals={[totals]} />
              </TimesheetTotals>
              <DayTableHeader />
            </>
          )
        }
      </Loaded>
    </Column>
  );

  const list = (
    <Screen
      title={t('title')}
      subtitle={userId === me.id ? undefined : name}
      actions={
        name !== undefined && (
          <ExportButton subjectName={name} range={range} userId={userId} teamId={teamId} />
        )
      }
      maxWidth={TABLE_MAX_WIDTH}
      scroll={false}
    >
      <LongList
        items={days}
        keyExtractor={({ date }) => date}
        ListHeaderComponent={header}
        onRefresh={query.refetch}
        renderRow={(day) => (
          <DayRow
            day={day}
            isToday={day.date === today}
            selected={day.date === selected}
            onPress={() => select(day.date)}
          />
        )}
      />
    </Screen>
  );

  return (
    <Panes
      wideList
      list={list}
      detail={
        isCalendarDate(selected) && (
          <DayDetailPane key={selected} userId={userId} date={selected} today={today} />
        )
      }
      placeholder={<EmptyState icon={CalendarSearch} message={t('chooseDay')} />}
      onCloseDetail={wasOpenedOnDay ? () => navigation.goBack() : close}
    />
  );
}
