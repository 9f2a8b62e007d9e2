import {
  addDays,
  type CalendarDate,
  type DateRange,
  isWithin,
  SATURDAY,
  weekdayOf,
} from './calendar-date.ts';
import { isEmployedOn } from './employment.ts';
import type { Shift, WeeklyShift } from './shift.ts';
import type { Instant } from './time.ts';
import type { DayKind, LeaveKind, LeavePart } from './vocabulary.ts';

export interface Leave extends DateRange {
  kind: LeaveKind;
  part: LeavePart;
  enteredAt: Instant;
  /** Orders it against a post made at the very same instant. */
  arrival: number;
}

/** What a date asks of a person. A day record keeps this, whatever later happens to the schedule. */
export interface DayPlan {
  date: CalendarDate;
  kind: DayKind;
  holidayName: string | null;
  zone: string;
  /** Set on working days alone, as are the two deadlines. */
  shift: Shift | null;
  deadline: Instant | null;
  deadlineAfterMorningOff: Instant | null;
  /** The instant at which the date closed, once the sweep has passed it. */
  closedAt: Instant | null;
}

/** All that decides one person's days. The lists need only cover the dates asked about. */
export interface Schedule {
  zone: string;
  cutoffMinutes: number;
  startDate: CalendarDate;
  lastDay: CalendarDate | null;
  shifts: WeeklyShift[];
  holidays: { date: CalendarDate; name: string }[];
  /** Where several cover a date, the first one counts. */
  workingSaturdays: { date: CalendarDate; shift: Shift | null }[];
  leave: Leave[];
  recorded: Partial<Record<CalendarDate, DayPlan>>;
}

/** How far ahead the next working day is looked for: past a year's leave. */
export const LOOKAHEAD_DAYS = 400;

type Duty = Pick<DayPlan, 'kind' | 'holidayName' | 'shift'>;

const duty = (kind: DayKind, shift?: Shift, holidayName: string | null = null): Duty => ({
  kind,
  holidayName,
  shift: shift ? { start: shift.start, end: shift.end } : null,
});

function workingSaturdayShift({ shifts, workingSaturdays }: Schedule, date: CalendarDate) {
  const saturday = workingSaturdays.find((record) => record.date === date);
  if (!saturday || shifts.length === 0) return undefined;
  const daysEarlier = (shift: WeeklyShift) => (SATURDAY - shift.weekday + 7) % 7;
  return (
    saturday.shift ??
    shifts.reduce((nearest, shift) => (daysEarlier(shift) < daysEarlier(nearest) ? shift : nearest))
  );
}

/** The kind of day and its shift, before any leave. */
export function dutyOn(schedule: Schedule, date: CalendarDate): Duty {
  const recorded = schedule.recorded[date];
  if (recorded) return recorded;
  if (!isEmployedOn(schedule, date)) return duty('outside_employment');
  const saturdayShift = workingSaturdayShift(schedule, date);
  if (saturdayShift) return duty('working_saturday', saturdayShift);
  const holiday = schedule.holidays.find((candidate) => candidate.date === date);
  if (holiday) return duty('holiday', undefined, holiday.name);
  const weekday = weekdayOf(date);
  const shift = schedule.shifts.find((candidate) => candidate.weekday === weekday);
  return shift ? duty('shift', shift) : duty('off');
}

/** Leave applies to working days only. */
export function findLeave(ranges: Leave[], date: CalendarDate, shift: Shift | null): Leave | null {
  if (!shift) return null;
  return ranges.find((range) => isWithin(range, date)) ?? null;
}

export function getLeaveOn(schedule: Schedule, date: CalendarDate): Leave | null {
  return findLeave(schedule.leave, date, dutyOn(schedule, date).shift);
}

/** The first date after `date` with a shift to work, or null when none is in sight. */
export function nextWorkingDay(schedule: Schedule, date: CalendarDate): CalendarDate | null {
  if (schedule.shifts.length === 0) return null;
  for (let ahead = 1; ahead <= LOOKAHEAD_DAYS; ahead++) {
    const candidate = addDays(date, ahead);
    if (dutyOn(schedule, candidate).shift && getLeaveOn(schedule, candidate)?.part !== 'full') {
      return candidate;
    }
  }
  return null;
}
