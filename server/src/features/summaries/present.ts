import type { SummaryBlocker, SummaryTotals } from '@standup/contract/summaries';
import { sumAttendance } from '@standup/domain/attendance-totals';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { leads, ownsOrLeads, type Viewer } from '@standup/domain/permissions';
import { localDateAt } from '@standup/domain/zone';
import type { UserTimesheet } from '../timesheets/present.ts';
import type { WeekActivity } from './store.ts';

export type UserWeek = UserTimesheet & WeekActivity;

/** A user who changed team during the week has items on dates that belong to another summary. */
function filterByDates<Item extends { date: CalendarDate }>(
  items: Item[],
  { entries }: UserWeek,
): Item[] {
  return items.filter((item) => entries.some(({ date }) => date === item.date));
}

export function sumWeeks(weeks: UserWeek[]): SummaryTotals {
  const xpEvents = weeks.flatMap((week) => filterByDates(week.xpEvents, week));
  const focusItems = weeks.flatMap((week) => filterByDates(week.focusItems, week));
  return {
    ...sumAttendance(weeks.flatMap(({ entries }) => entries)),
    xp: xpEvents.reduce((sum, { points }) => sum + points, 0),
    focusDone: focusItems.filter(({ state }) => state === 'done').length,
    focusCarried: focusItems.filter(({ state }) => state === 'carried').length,
  };
}

/** The blockers that were open on one of the week's dates, and whose text `viewer` may read. */
export function listWeekBlockers(
  viewer: Viewer,
  { user, entries, blockers }: UserWeek,
): SummaryBlocker[] {
  return blockers.flatMap(({ id, text, raisedOn, resolvedAt, ...source }) => {
    const resolvedOn = resolvedAt === null ? null : localDateAt(user.zone, resolvedAt);
    const wasOpen = entries.some(
      ({ date }) => date === raisedOn || (date > raisedOn && date <= (resolvedOn ?? date)),
    );
    const canReadUpdate = ownsOrLeads(viewer, { userId: user.userId, teamId: source.updateTeamId });
    if (!wasOpen || !(canReadUpdate || leads(viewer, source.holdingTeamId))) return [];
    const person = { id: user.userId, name: user.name };
    return {
      id,
      text,
      person,
      raisedOn,
      resolvedOn,
      updateId: canReadUpdate ? source.updateId : null,
    };
  });
}
