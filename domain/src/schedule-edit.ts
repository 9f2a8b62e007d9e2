import { addDays, type CalendarDate, datesIn, isWithin } from './calendar-date.ts';
import { isEmployedOn } from './employment.ts';
import type { DayPlan, Schedule } from './schedule.ts';
import type { Instant } from './time.ts';
import { workDayAt, workDayOn } from './work-day.ts';

/** A move across the date line brings deadlines forward by over a day. */
const DAYS_IN_REACH = 3;

/** An edit reads this many dates after the work date: a date's deadline and close depend on the next. */
export const EDIT_LOOKAHEAD_DAYS = DAYS_IN_REACH + 1;

/**
 * Where a schedule edit takes hold. It passes over dates that have a record, and dates whose
 * deadline it would move into the past. The old plans of the latter must be recorded to last.
 */
export function reachOfEdit(
  before: Schedule,
  after: Schedule,
  now: Instant,
): { appliesFrom: CalendarDate; plansToKeep: DayPlan[] } {
  const from = workDayAt(before, now).date;
  let appliesFrom = from;
  const plansToKeep: DayPlan[] = [];
  for (const date of datesIn({ from, to: addDays(from, DAYS_IN_REACH) })) {
    const old = workDayOn(before, date).plan;
    const { deadline } = workDayOn(after, date).plan;
    const movedIntoPast = deadline !== null && deadline < now && deadline !== old.deadline;
    if (movedIntoPast) plansToKeep.push(old);
    if (movedIntoPast || before.recorded[date]) appliesFrom = addDays(date, 1);
  }
  return { appliesFrom, plansToKeep };
}

function listPersonalInputs(schedule: Schedule, date: CalendarDate) {
  const plan = schedule.recorded[date];
  return [
    plan && [plan.zone, plan.shift, plan.deadline, plan.deadlineAfterMorningOff],
    isEmployedOn(schedule, date),
    schedule.workingSaturdays.filter((saturday) => saturday.date === date),
    // Other leave changes neither a plan nor a close.
    schedule.leave.some((range) => range.part === 'morning' && isWithin(range, date)),
  ];
}

/**
 * Serialises the inputs of an edit that can differ between users of one location. For equal
 * signatures, an edit on `workDate` has the same reach and leaves the same close.
 */
export function getScheduleSignature(schedule: Schedule, workDate: CalendarDate): string {
  const dates = datesIn({ from: workDate, to: addDays(workDate, EDIT_LOOKAHEAD_DAYS) });
  const inputsByDate = dates.map((date) => listPersonalInputs(schedule, date));
  return JSON.stringify([workDate, schedule.shifts, inputsByDate]);
}
