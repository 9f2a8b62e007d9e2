import type { TimesheetDay } from '@standup/contract/timesheets';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { History } from '@standup/domain/day-record';
import type { Instant } from '@standup/domain/time';
import type { TimesheetEntry } from '@standup/domain/timesheet-day';
import { workDayOn } from '@standup/domain/work-day';
import { localDateAt, localTimeAt } from '@standup/domain/zone';
import { presentPosting } from '../updates/present.ts';
import type { Assignment, TimesheetUserRow } from './store.ts';

export type TimesheetUser = TimesheetUserRow & History;

export interface UserTimesheet {
  user: TimesheetUser;
  entries: TimesheetEntry[];
}

/** The team and location that `user` had on `date`. */
export function getAssignment(user: TimesheetUser, date: CalendarDate): Assignment {
  const { teamName, locationName } = user.formerAssignments?.[date] ?? user;
  return { teamName, locationName };
}

/** The distinct teams or locations of a timesheet's days, in date order. */
export function listAssignmentNames(
  { user, entries }: UserTimesheet,
  key: keyof Assignment,
): string[] {
  return [...new Set(entries.flatMap(({ date }) => getAssignment(user, date)[key] ?? []))];
}

export function getEditedDay({ userId, orgId }: TimesheetUser, entry: TimesheetEntry) {
  return { userId, orgId, teamId: entry.record.teamId, locked: entry.locked, closed: entry.final };
}

export function presentLocalDateTime(zone: string, instant: Instant) {
  return { date: localDateAt(zone, instant), time: localTimeAt(zone, instant) };
}

export function presentTimesheetDay(user: TimesheetUser, entry: TimesheetEntry): TimesheetDay {
  const { record, correctionReason, ...day } = entry;
  return {
    ...day,
    ...presentPosting(record, workDayOn(user, entry.date)),
    kind: record.kind,
    holidayName: record.holidayName,
    shift: record.shift,
    corrected: correctionReason !== null,
  };
}
