import type { Summary } from '@standup/contract/summaries';
import { countPosts } from '@standup/domain/attendance-totals';
import {
  addDays,
  type CalendarDate,
  type DateRange,
  isWithin,
  weekOf,
} from '@standup/domain/calendar-date';
import { leads, ownsOrLeads } from '@standup/domain/permissions';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import { workDayOf } from '../schedules/service.ts';
import type { UserTimesheet } from '../timesheets/present.ts';
import {
  getGroup,
  isTeamVisible,
  listGroupUserIds,
  loadGroupTimesheets,
  loadVisibleTimesheet,
  type PersonFilter,
} from '../timesheets/service.ts';
import { listWeekBlockers, sumWeeks, type UserWeek } from './present.ts';
import { countTeamDays, countUserDays, type DayCount, findWeekActivity } from './store.ts';

const TREND_WEEK_COUNT = 8;

interface SummarySource {
  subject: Summary['subject'];
  week: DateRange;
  timesheets: UserTimesheet[];
  dayCounts: DayCount[];
  canReadBlockers: boolean;
}

async function getWeekRange(scope: ActorScope, date: CalendarDate | undefined): Promise<DateRange> {
  return weekOf(date ?? (await workDayOf(scope, scope.actor.id)).date);
}

function getTrendRange(week: DateRange): DateRange {
  return { from: addDays(week.from, -7 * (TREND_WEEK_COUNT - 1)), to: week.to };
}

function listTrendWeeks(lastWeek: DateRange, dayCounts: DayCount[]): Summary['trend'] {
  const firstMonday = getTrendRange(lastWeek).from;
  return Array.from({ length: TREND_WEEK_COUNT }, (_, index) => {
    const week = weekOf(addDays(firstMonday, 7 * index));
    return { week: week.from, ...countPosts(dayCounts.filter(({ date }) => isWithin(week, date))) };
  });
}

async function loadUserWeeks(
  { db }: ActorScope,
  { week, timesheets }: SummarySource,
): Promise<UserWeek[]> {
  const userIds = timesheets.map(({ user }) => user.userId);
  const rows = await findWeekActivity(db, { ...week, userIds });
  const activityByUser = new Map(rows.map((row) => [row.userId, row]));
  return timesheets.map((timesheet) => ({
    ...timesheet,
    ...reachable(activityByUser.get(timesheet.user.userId)),
  }));
}

async function createSummary(scope: ActorScope, source: SummarySource): Promise<Summary> {
  const userWeeks = await loadUserWeeks(scope, source);
  const blockers = userWeeks
    .flatMap((userWeek) => listWeekBlockers(scope.actor, userWeek))
    .sort((first, second) => first.raisedOn.localeCompare(second.raisedOn));
  return {
    subject: source.subject,
    week: source.week.from,
    totals: sumWeeks(userWeeks),
    people: userWeeks.map((userWeek) => ({
      id: userWeek.userId,
      name: userWeek.user.name,
      days: userWeek.entries.map(({ date, status, timing, hours, leave }) => ({
        date,
        status,
        timing,
        hours,
        leave,
      })),
      totals: sumWeeks([userWeek]),
    })),
    trend: listTrendWeeks(source.week, source.dayCounts),
    blockers: source.canReadBlockers ? blockers : null,
  };
}

/** `input.week` is any date of the week, and defaults to the actor's current work date. */
export async function getPersonSummary(
  scope: ActorScope,
  input: PersonFilter & { week?: CalendarDate },
): Promise<Summary> {
  const { db, actor } = scope;
  const week = await getWeekRange(scope, input.week);
  const { user, entries } = await loadVisibleTimesheet(scope, input, week);
  const dayCounts = await countUserDays(db, { id: user.userId, ...getTrendRange(week) });
  return createSummary(scope, {
    subject: { id: user.userId, name: user.name },
    week,
    timesheets: [{ user, entries: entries.filter(({ tracked }) => tracked) }],
    dayCounts: dayCounts.filter(({ teamId }) => isTeamVisible(actor, user, input, teamId)),
    canReadBlockers:
      ownsOrLeads(actor, user) || entries.some(({ record }) => leads(actor, record.teamId)),
  });
}

export async function getTeamSummary(
  scope: ActorScope,
  teamId: string,
  date?: CalendarDate,
): Promise<Summary> {
  const group = await getGroup(scope, teamId);
  const week = await getWeekRange(scope, date);
  const userIds = await listGroupUserIds(scope, group, week);
  return createSummary(scope, {
    subject: { id: teamId, name: group.name },
    week,
    timesheets: await loadGroupTimesheets(scope, group, userIds, week),
    dayCounts: await countTeamDays(scope.db, { id: teamId, ...getTrendRange(week) }),
    canReadBlockers: leads(scope.actor, teamId),
  });
}
