import { addDays, type CalendarDate, datesIn } from './calendar-date.ts';
import type { DayPlan, Schedule } from './schedule.ts';
import type { Instant } from './time.ts';
import { workDayAt, workDayOn } from './work-day.ts';

/** A move across the date line brings deadlines forward by over a day. */
const DAYS_IN_REACH = 3;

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
