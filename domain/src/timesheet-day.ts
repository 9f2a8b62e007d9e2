import type { AttendanceDay } from './attendance-totals.ts';
import type { CalendarDate } from './calendar-date.ts';
import { type DayRecord, getDayRecord, type History } from './day-record.ts';
import { getLeaveOn } from './schedule.ts';
import { isLocked } from './settlement.ts';
import type { Instant } from './time.ts';

export interface TimesheetHistory extends History {
  lockedThrough: CalendarDate | null;
  /** Newest first. */
  corrections: { date: CalendarDate; reason: string }[];
}

export interface TimesheetEntry extends AttendanceDay {
  date: CalendarDate;
  record: DayRecord;
  /** False outside employment and before the account existed. Exports omit such dates. */
  tracked: boolean;
  /** The work date has closed. */
  final: boolean;
  locked: boolean;
  correctionReason: string | null;
}

function isTracked({ createdOn }: History, record: DayRecord): boolean {
  const hasActivity = record.postedAt !== null || ['present', 'leave'].includes(record.status);
  return hasActivity || (record.kind !== 'outside_employment' && record.date >= createdOn);
}

/** The day record of `date`, or the schedule's projection where the date has no record yet. */
export function getTimesheetEntry(
  history: TimesheetHistory,
  date: CalendarDate,
  now: Instant,
): TimesheetEntry {
  const record = getDayRecord(history, date, now);
  const tracked = isTracked(history, record);
  return {
    date,
    record,
    tracked,
    status: tracked ? record.status : 'off',
    timing: record.timing,
    hours: record.hours,
    leave: getLeaveOn(history, date),
    final: record.closedAt !== null,
    locked: isLocked(history, date),
    correctionReason: history.corrections.find((item) => item.date === date)?.reason ?? null,
  };
}
