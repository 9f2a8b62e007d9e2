import type { CalendarDate } from './calendar-date.ts';
import { type DayFacts, type DayOutcome, outcomeOf } from './day-outcome.ts';
import type { DayPlan, Schedule } from './schedule.ts';
import type { Instant } from './time.ts';
import type { WorkDay } from './work-day.ts';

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

/** How a day stands: its record, or without one what the schedule makes of a day with no post. */
export function standingOf(history: History, day: WorkDay, now: Instant): DayRecord {
  return (
    history.recorded[day.date] ??
    recordOf(history, { day, submissions: [], correction: null, closed: day.closesAt <= now })
  );
}
