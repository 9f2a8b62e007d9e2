import type { CalendarDate } from './calendar-date.ts';
import { type DayFacts, type DayOutcome, outcomeOf } from './day-outcome.ts';
import type { DayPlan, Schedule } from './schedule.ts';
import type { Instant } from './time.ts';
import { workDayOn } from './work-day.ts';

/** A snapshot of what a date asked of a person, with what came of it. */
export interface DayRecord extends DayPlan, DayOutcome {
  teamId: string | null;
}

/** A person's schedule with the records of their days. */
export interface History extends Schedule {
  teamId: string | null;
  createdOn: CalendarDate;
  recorded: Partial<Record<CalendarDate, DayRecord>>;
}

export function recordOf(history: History, facts: Omit<DayFacts, 'excused'>): DayRecord {
  const { day, submissions, correction, closed } = facts;
  const outcome = outcomeOf({
    day,
    submissions,
    correction,
    closed,
    excused: day.date <= history.createdOn,
  });
  // V8 runs Object.assign several times faster than a literal with two spreads.
  return Object.assign({}, day.plan, outcome, {
    closedAt: closed ? day.closesAt : null,
    teamId: (history.recorded[day.date] ?? history).teamId,
  });
}

/** The record of a date that has `plan`, is still open, and has no post or correction. */
export function createOpenRecord(history: History, plan: DayPlan): DayRecord {
  const schedule = { ...history, recorded: { ...history.recorded, [plan.date]: plan } };
  const day = workDayOn(schedule, plan.date);
  return recordOf(history, { day, submissions: [], correction: null, closed: false });
}

/** The record of `date`, or without one what the schedule makes of a day with no post. */
export function getDayRecord(history: History, date: CalendarDate, now: Instant): DayRecord {
  const record = history.recorded[date];
  if (record) return record;
  const day = workDayOn(history, date);
  return recordOf(history, { day, submissions: [], correction: null, closed: day.closesAt <= now });
}
