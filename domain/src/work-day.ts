import { addDays, type CalendarDate } from './calendar-date.ts';
import { type DayPlan, dutyOn, findLeave, type Leave, type Schedule } from './schedule.ts';
import { type Shift, shiftToWork, spanOf } from './shift.ts';
import { HOUR, type Instant, MINUTE, MINUTES_PER_DAY } from './time.ts';
import { instantAt, localDateAt } from './zone.ts';

/** A date's plan with the user's leave applied. */
export interface EffectiveDay {
  date: CalendarDate;
  plan: DayPlan;
  leave: Leave | null;
  /** Null when no post is expected, as is the deadline. */
  shift: Shift | null;
  deadline: Instant | null;
}

export interface WorkDay extends EffectiveDay {
  closesAt: Instant;
}

const OPEN_AFTER_NIGHT_SHIFT = 4 * HOUR;
const OPEN_BEFORE_SHIFT = 2 * HOUR;

function shiftStartOn(schedule: Schedule, date: CalendarDate): Instant {
  const { shift } = dutyOn(schedule, date);
  const zone = schedule.recorded[date]?.zone ?? schedule.zone;
  return shift ? instantAt(zone, date, spanOf(shift).start) : Infinity;
}

function planFor(schedule: Schedule, date: CalendarDate, nextStart: Instant): DayPlan {
  const { zone, cutoffMinutes } = schedule;
  const { kind, holidayName, shift } = dutyOn(schedule, date);
  const span = shift && spanOf(shift);
  const deadlineFrom = (point: 'start' | 'middle') =>
    span &&
    Math.min(
      instantAt(zone, date, span[point]) + cutoffMinutes * MINUTE,
      instantAt(zone, date, span.end),
      nextStart,
    );
  return {
    date,
    kind,
    holidayName,
    zone,
    shift,
    deadline: deadlineFrom('start'),
    deadlineAfterMorningOff: deadlineFrom('middle'),
    closedAt: null,
  };
}

function closeOf(plan: DayPlan, deadline: Instant | null, nextStart: Instant): Instant {
  const midnight = instantAt(plan.zone, plan.date, MINUTES_PER_DAY);
  const shiftEnd = plan.shift ? instantAt(plan.zone, plan.date, spanOf(plan.shift).end) : -Infinity;
  const natural = shiftEnd >= midnight ? shiftEnd + OPEN_AFTER_NIGHT_SHIFT : midnight;
  return Math.max(Math.min(natural, nextStart - OPEN_BEFORE_SHIFT), deadline ?? -Infinity);
}

function getPlannedDeadline(plan: DayPlan, leave: Leave | null): Instant | null {
  return leave?.part === 'morning' ? plan.deadlineAfterMorningOff : plan.deadline;
}

export function applyLeave(plan: DayPlan, leaveRanges: Leave[]): EffectiveDay {
  const leave = findLeave(leaveRanges, plan.date, plan.shift);
  const shift = shiftToWork(plan.shift, leave?.part);
  return {
    date: plan.date,
    plan,
    leave,
    shift,
    deadline: shift && getPlannedDeadline(plan, leave),
  };
}

export function workDayOn(schedule: Schedule, date: CalendarDate): WorkDay {
  const nextStart = shiftStartOn(schedule, addDays(date, 1));
  const plan = schedule.recorded[date] ?? planFor(schedule, date, nextStart);
  const { leave, shift, deadline } = applyLeave(plan, schedule.leave);
  const closesAt = plan.closedAt ?? closeOf(plan, getPlannedDeadline(plan, leave), nextStart);
  return { date, plan, leave, shift, deadline, closesAt };
}

/** The first work day from `firstDate` on that is still open at `instant`. */
export function findOpenWorkDay(
  schedule: Schedule,
  firstDate: CalendarDate,
  instant: Instant,
): WorkDay {
  let day = workDayOn(schedule, firstDate);
  while (day.closesAt <= instant) day = workDayOn(schedule, addDays(day.date, 1));
  return day;
}

/** The work day that an instant belongs to: the earliest one whose close is still ahead. */
export function workDayAt(schedule: Schedule, instant: Instant): WorkDay {
  // A night shift keeps yesterday open, and a date recorded in another zone may lag a day more.
  const yesterday = addDays(localDateAt(schedule.zone, instant), -1);
  const before = schedule.recorded[addDays(yesterday, -1)];
  const firstDate = before && before.zone !== schedule.zone ? before.date : yesterday;
  return findOpenWorkDay(schedule, firstDate, instant);
}
