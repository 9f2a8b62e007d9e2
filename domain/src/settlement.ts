import { addDays, type CalendarDate, datesIn } from './calendar-date.ts';
import type { Correction } from './day-outcome.ts';
import { type DayRecord, type History, recordOf } from './day-record.ts';
import type { DayPlan } from './schedule.ts';
import { continueStreak, type Streak } from './streak.ts';
import type { Submission } from './submission.ts';
import type { Instant } from './time.ts';
import { workDayAt, workDayOn } from './work-day.ts';

/** All that is needed to settle a person's days. */
export interface Ledger extends History {
  streak: Streak;
  closedThrough: CalendarDate;
  lockedThrough: CalendarDate | null;
  submissions: (Submission & { date: CalendarDate })[];
  /** Newest first. */
  corrections: (Correction & { date: CalendarDate })[];
}

export interface DaysToSettle {
  dates?: CalendarDate[];
  /** Plans to record for their dates, in place of what the schedule or an earlier record says. */
  plans?: DayPlan[];
}

export interface Settlement {
  records: DayRecord[];
  xpGained: number;
  /** Null when an earlier day changed, so that only a replay of all records can tell. */
  streak: Streak | null;
  closedThrough: CalendarDate;
  nextCloseAt: Instant | null;
}

export function isLocked(
  { lockedThrough }: Pick<Ledger, 'lockedThrough'>,
  date: CalendarDate,
): boolean {
  return lockedThrough !== null && date <= lockedThrough;
}

function streakAfter({ streak, recorded }: Ledger, records: DayRecord[]): Streak | null {
  const changed = records.filter(
    (record) => record.streakEffect !== (recorded[record.date]?.streakEffect ?? 'skip'),
  );
  const reachesBack = changed.some(
    (record) => streak.lastDate !== null && record.date <= streak.lastDate,
  );
  return reachesBack ? null : continueStreak(streak, changed);
}

/** Works out the records of the given days, and of every day that has closed since the last time. */
export function settle(
  ledger: Ledger,
  { dates = [], plans = [] }: DaysToSettle,
  now: Instant,
): Settlement {
  const imposed = Object.fromEntries(plans.map((plan) => [plan.date, plan]));
  const schedule = { ...ledger, recorded: { ...ledger.recorded, ...imposed } };
  const today = workDayAt(schedule, now);
  const due = datesIn({ from: addDays(ledger.closedThrough, 1), to: addDays(today.date, -1) });
  const closedThrough = due.at(-1) ?? ledger.closedThrough;

  const records: DayRecord[] = [];
  for (const date of [...new Set([...due, ...dates, ...Object.keys(imposed)])].sort()) {
    const closed = date <= closedThrough;
    const submissions = ledger.submissions.filter((submission) => submission.date === date);
    const correction = ledger.corrections.find((candidate) => candidate.date === date) ?? null;
    // An open day with nothing on it gets no record, so that schedule edits still reach it.
    if (!closed && !schedule.recorded[date] && submissions.length === 0 && !correction) continue;
    if (isLocked(ledger, date) && !due.includes(date)) continue;
    records.push(
      recordOf(ledger, { day: workDayOn(schedule, date), submissions, correction, closed }),
    );
  }

  const hasLeft =
    ledger.lastDay !== null && closedThrough >= ledger.lastDay && !schedule.recorded[today.date];
  return {
    records,
    xpGained: records.reduce((sum, { date, xp }) => sum + xp - (ledger.recorded[date]?.xp ?? 0), 0),
    streak: streakAfter(ledger, records),
    closedThrough,
    nextCloseAt: hasLeft ? null : today.closesAt,
  };
}
