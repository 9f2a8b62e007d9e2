import type { PersonTotals, Timesheet, TotalsPage } from '@standup/contract/timesheets';
import { sumAttendance } from '@standup/domain/attendance-totals';
import { addDays, type DateRange, datesIn, daysBetween } from '@standup/domain/calendar-date';
import { administers, leads, maySeeAttendance, type Viewer } from '@standup/domain/permissions';
import { getTimesheetEntry } from '@standup/domain/timesheet-day';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { scheduleOf } from '../schedules/service.ts';
import {
  listAssignmentNames,
  presentTimesheetDay,
  type TimesheetUser,
  type UserTimesheet,
} from './present.ts';
import { findGroup, findGroupUserIds, findTimesheetUsers, type UserGroup } from './store.ts';

export type { UserGroup };

/** Bounds the response time of a page of totals, whatever the range. */
const MAX_DAYS_PER_PAGE = 750;
const MAX_USERS_PER_BATCH = 50;

/** `userId` defaults to the actor. `teamId` keeps only the days recorded with that team. */
export interface PersonFilter {
  userId?: string;
  teamId?: string;
}

/** How many users' timesheets for the range fit in `maxDayCount` days, which is at least a year. */
export function getBatchSize({ from, to }: DateRange, maxDayCount: number): number {
  return Math.min(MAX_USERS_PER_BATCH, Math.floor(maxDayCount / (daysBetween(from, to) + 1)));
}

async function loadTimesheets(
  { db, now }: Scope,
  userIds: string[],
  range: DateRange,
): Promise<UserTimesheet[]> {
  // A date's deadline and close depend on the date after it.
  const rows = await findTimesheetUsers(db, {
    userIds,
    from: range.from,
    to: addDays(range.to, 1),
  });
  const dates = datesIn(range);
  return rows
    .map(scheduleOf)
    .map((user) => ({ user, entries: dates.map((date) => getTimesheetEntry(user, date, now)) }));
}

/** Every date of `range`. Throws 404 unless the actor may see the user now or on one of them. */
export async function loadUserTimesheet(
  scope: ActorScope,
  userId: string,
  range: DateRange,
): Promise<UserTimesheet> {
  const [timesheet] = await loadTimesheets(scope, [userId], range);
  return reachable(timesheet, ({ user, entries }) =>
    [user, ...entries.map(({ record }) => record)].some(({ teamId }) =>
      maySeeAttendance(scope.actor, { userId, orgId: user.orgId, teamId }),
    ),
  );
}

/** Whether `viewer` sees, under `filter`, the days of `user` that are recorded with `teamId`. */
export function isTeamVisible(
  viewer: Viewer,
  { userId, orgId }: TimesheetUser,
  filter: PersonFilter,
  teamId: string | null,
): boolean {
  const matchesFilter = filter.teamId === undefined || filter.teamId === teamId;
  return matchesFilter && maySeeAttendance(viewer, { userId, orgId, teamId });
}

/** The dates of `range` that the actor may see. */
export async function loadVisibleTimesheet(
  scope: ActorScope,
  filter: PersonFilter,
  range: DateRange,
): Promise<UserTimesheet> {
  const { actor } = scope;
  const { user, entries } = await loadUserTimesheet(scope, filter.userId ?? actor.id, range);
  return {
    user,
    entries: entries.filter(({ record }) => isTeamVisible(actor, user, filter, record.teamId)),
  };
}

export async function getTimesheet(
  scope: ActorScope,
  input: PersonFilter & DateRange,
): Promise<Timesheet> {
  const { user, entries } = await loadVisibleTimesheet(scope, input, input);
  return {
    person: { id: user.userId, name: user.name },
    days: entries.map((entry) => presentTimesheetDay(user, entry)),
    totals: sumAttendance(entries.filter(({ tracked }) => tracked)),
    lockedThrough: user.lockedThrough,
  };
}

/** A team that the actor oversees, or for a null `teamId` the organisation that they administer. */
export async function getGroup(
  { db, actor }: ActorScope,
  teamId: string | null,
): Promise<UserGroup> {
  return reachable(
    await findGroup(db, actor.orgId, teamId),
    (group) => group.teamId === teamId && (leads(actor, teamId) || administers(actor, group.orgId)),
  );
}

export function listGroupUserIds(
  { db }: Scope,
  group: UserGroup,
  range: DateRange,
): Promise<string[]> {
  return findGroupUserIds(db, group, range, {});
}

/** The tracked days that `userIds` have with `group`. A user with none is omitted. */
export async function loadGroupTimesheets(
  scope: Scope,
  group: UserGroup,
  userIds: string[],
  range: DateRange,
): Promise<UserTimesheet[]> {
  return (await loadTimesheets(scope, userIds, range))
    .map(({ user, entries }) => ({
      user,
      entries: entries.filter(
        ({ tracked, record }) =>
          tracked && (group.teamId === null || group.teamId === record.teamId),
      ),
    }))
    .filter(({ entries }) => entries.length > 0);
}

function presentPersonTotals({ user, entries }: UserTimesheet): PersonTotals {
  return {
    id: user.userId,
    name: user.name,
    employeeId: user.employeeId,
    teamNames: listAssignmentNames({ user, entries }, 'teamName'),
    totals: sumAttendance(entries),
  };
}

export async function listGroupTotals(
  scope: ActorScope,
  teamId: string | null,
  { after, ...range }: DateRange & { after?: string },
): Promise<TotalsPage> {
  const group = await getGroup(scope, teamId);
  const pageSize = getBatchSize(range, MAX_DAYS_PER_PAGE);
  const userIds = await findGroupUserIds(scope.db, group, range, { after, limit: pageSize + 1 });
  const pageUserIds = userIds.slice(0, pageSize);
  return {
    items: (await loadGroupTimesheets(scope, group, pageUserIds, range)).map(presentPersonTotals),
    nextCursor: userIds.length > pageSize ? (pageUserIds.at(-1) ?? null) : null,
    lockedThrough: group.lockedThrough,
  };
}
