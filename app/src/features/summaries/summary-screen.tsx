import type { Summary } from '@standup/contract/summaries';
import { type CalendarDate, isCalendarDate, mondayOf } from '@standup/domain/calendar-date';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loaded } from '../../data/loaded.tsx';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useNavigator, useParams } from '../../navigation/hooks.ts';
import { Section } from '../../ui/card.tsx';
import { CopyButton } from '../../ui/copy-button.tsx';
import { WeekStepper } from '../../ui/date-pickers.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Column, Row } from '../../ui/stack.tsx';
import { Bone, Notice } from '../../ui/states.tsx';
import { FilterBar, FilterItem } from '../attendance/filter-bar.tsx';
import { ScopePicker } from '../attendance/scope-picker.tsx';
import { getDefaultScope, getScopeTeamId } from '../attendance/scope.ts';
import { StatGrid } from '../attendance/stat-grid.tsx';
import { WithWorkDate } from '../attendance/with-work-date.tsx';
import { getDayParams } from '../timesheets/day-params.ts';
import { useStrings } from './strings.ts';
import { TrendChart } from './trend-chart.tsx';
import { STAT_GROUPS, useSummaryText } from './use-summary-text.ts';
import { WeekBlockers } from './week-blockers.tsx';
import { INITIAL_ROW_COUNT, PersonWeek, TeamGrid } from './week-grid.tsx';

const MAX_WIDTH = 960;

interface ContentProps {
  summary: Summary;
  today: CalendarDate;
}

function WeekDays({ summary: { subject, people, week }, today }: ContentProps) {
  const t = useStrings();
  const navigation = useNavigator();
  if (people.every(({ days }) => days.length === 0)) return <Notice message={t('noDays')} />;

  const person = people.find(({ id }) => id === subject.id);
  const openDay = (date: CalendarDate) =>
    navigation.push('PersonTimesheet', getDayParams(subject.id, date));
  const openPerson = (userId: string) =>
    navigation.push('PersonSummary', { of: subject.id, person: userId, week });
  return (
    <Section title={t('days')}>
      {person ? (
        <PersonWeek person={person} week={week} today={today} onOpenDay={openDay} />
      ) : (
        <TeamGrid people={people} week={week} today={today} onOpenPerson={openPerson} />
      )}
    </Section>
  );
}

function SummaryContent({
  summary,
  today,
  onOpenWeek,
}: ContentProps & { onOpenWeek: (week: CalendarDate) => void }) {
  const t = useStrings();
  // A large team's grid pushes the sections below it out of view, so they follow the first paint.
  const isTrendRendered = useDeferredValue(true, summary.people.length < INITIAL_ROW_COUNT);
  const statGroups = STAT_GROUPS.map((keys) =>
    keys.map((key) => ({
      label: t(key),
      value: summary.totals[key],
      color: key === 'xp' ? ('streak' as const) : undefined,
    })),
  );
  return (
    <>
      <StatGrid groups={statGroups} />
      <WeekDays summary={summary} today={today} />
      {isTrendRendered && (
        <Row wrap gap={24} align="flex-start">
          <View style={styles.column}>
            <Section title={t('trend')}>
              <TrendChart trend={summary.trend} onOpenWeek={onOpenWeek} />
            </Section>
          </View>
          {summary.blockers && (
            <View style={styles.column}>
              <WeekBlockers blockers={summary.blockers} />
            </View>
          )}
        </Row>
      )}
    </>
  );
}

function WeeklySummary({ today }: { today: CalendarDate }) {
  const t = useStrings();
  const me = useMe();
  const { summaries } = useSession().queries;
  const formatSummary = useSummaryText();
  const [{ of, person, week: date = '' }, setParams] = useParams('Summary');
  const week = mondayOf(isCalendarDate(date) ? date : today);
  const scope = of ?? getDefaultScope(me);
  const teamId = getScopeTeamId(scope);
  const query = useScreenQuery(
    teamId && !person
      ? summaries.getTeam.queryOptions({ input: { id: teamId, week } })
      : summaries.get.queryOptions({ input: { userId: person, teamId: getScopeTeamId(of), week } }),
  );
  const openWeek = (monday: CalendarDate) => setParams({ week: monday });

  const toolbar = (
    <FilterBar>
      {!person && (
        <ScopePicker value={scope} onChange={(nextScope) => setParams({ of: nextScope })} />
      )}
      <FilterItem>
        <WeekStepper value={week} today={today} onChange={openWeek} />
      </FilterItem>
    </FilterBar>
  );
  const skeleton = (
    <Column gap={24}>
      <Bone height={132} />
      <Bone height={220} />
    </Column>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={person && query.data?.subject.name}
      actions={
        query.data && <CopyButton small label={t('copy')} text={formatSummary(query.data)} />
      }
      toolbar={toolbar}
      maxWidth={MAX_WIDTH}
      onRefresh={query.refetch}
    >
      <Loaded query={query} skeleton={skeleton}>
        {(summary) => <SummaryContent summary={summary} today={today} onOpenWeek={openWeek} />}
      </Loaded>
    </Screen>
  );
}

export function SummaryScreen() {
  const t = useStrings();
  return (
    <WithWorkDate title={t('title')}>{(today) => <WeeklySummary today={today} />}</WithWorkDate>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexShrink: 1, flexBasis: 340 } });
