import { addDays, type DateRange, utcDateOf } from '@standup/domain/calendar-date';
import { createOpenRecord, type History } from '@standup/domain/day-record';
import { HOUR, type Instant } from '@standup/domain/time';
import { type WorkDay, workDayAt } from '@standup/domain/work-day';
import { isTimeZone } from '@standup/domain/zone';
import { invalidField, reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { unpackShifts } from './packed-shifts.ts';
import { findSchedules, type ScheduleRow } from './store.ts';

/** The dates that can bear on which work date an instant has, in any zone from UTC-12 to UTC+14. */
export function datesAround(instant: Instant): DateRange {
  return {
    from: addDays(utcDateOf(instant - 12 * HOUR), -2),
    to: addDays(utcDateOf(instant + 14 * HOUR), 2),
  };
}

/** Adds `shifts` and `recorded`, the row's day records by date, to `row` in place. */
export function scheduleOf<Row extends ScheduleRow>(row: Row): Row & History {
  const recorded: History['recorded'] = {};
  for (const record of row.records) recorded[record.date] = record;
  const history = Object.assign(row, { recorded, shifts: unpackShifts(row.packedShifts) });
  for (const plan of row.sharedPlans) recorded[plan.date] ??= createOpenRecord(history, plan);
  return history;
}

/** Schedules and day records, good for any date of the range. */
export async function loadSchedules({ db }: Scope, userIds: string[], { from, to }: DateRange) {
  // A date's deadline and close depend on the date after it.
  return (await findSchedules(db, { userIds, from, to: addDays(to, 1) })).map(scheduleOf);
}

export async function workDayOf(
  scope: Scope,
  userId: string,
  instant = scope.now,
): Promise<WorkDay> {
  const [schedule] = await loadSchedules(scope, [userId], datesAround(instant));
  return workDayAt(reachable(schedule), instant);
}

export function requireTimeZone(name: string): void {
  if (!isTimeZone(name)) throw invalidField('timezone', 'Choose a time zone such as Europe/London');
}
