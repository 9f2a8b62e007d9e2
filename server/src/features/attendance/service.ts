import { addDays, type CalendarDate, type DateRange, datesIn } from '@standup/domain/calendar-date';
import type { DayRecord } from '@standup/domain/day-record';
import { type DayPlan, LOOKAHEAD_DAYS } from '@standup/domain/schedule';
import type { DaysToSettle } from '@standup/domain/settlement';
import type { Submission } from '@standup/domain/submission';
import type { Instant } from '@standup/domain/time';
import { XP } from '@standup/domain/vocabulary';
import { transact } from '../../db/transaction.ts';
import { reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { datesAround } from '../schedules/service.ts';
import { lockAllUsers, lockStandings } from './ledger-store.ts';
import { loadLedgers, settleLedgers, settleUsers } from './settle.ts';
import {
  incrementScheduleRevisions,
  insertGameXp,
  insertStandings,
  type PersonLedger,
} from './store.ts';

export type { PersonLedger };

/** Runs the work in a transaction during which nothing else can change these people's days. */
export function withPeopleLocked<Outer extends Scope, Result>(
  outer: Outer,
  userIds: string[],
  work: (scope: Outer) => Promise<Result>,
): Promise<Result> {
  return transact(outer, async (scope) => {
    await lockStandings(scope.db, { userIds });
    return work(scope);
  });
}

/** `withPeopleLocked` for every user of `orgId`, in constant time. Lock no user before calling it. */
export function withAllUsersLocked<Outer extends Scope, Result>(
  outer: Outer,
  orgId: string,
  operation: (scope: Outer) => Promise<Result>,
): Promise<Result> {
  return transact(outer, async (scope) => {
    await lockAllUsers(scope.db, orgId);
    return operation(scope);
  });
}

/** Settles the users from the date `from`, and makes the reminder sweep check them again. */
async function settleChangedDays(
  scope: Scope,
  userIds: string[],
  from: CalendarDate,
  getDays: (ledger: PersonLedger) => DaysToSettle,
): Promise<void> {
  await settleUsers(scope, userIds, getDays, from);
  await incrementScheduleRevisions(scope.db, userIds);
}

/** Starts keeping attendance for new users. */
export async function enrolUsers(scope: Scope, orgId: string, userIds: string[]): Promise<void> {
  await insertStandings(scope.db, orgId, userIds, datesAround(scope.now).from);
  await settleUsers(scope, userIds);
}

/** Settles days after their leave, corrections or submissions changed. Call it with the people locked. */
export function settleDays(scope: Scope, userIds: string[], range: DateRange): Promise<void> {
  const dates = datesIn(range);
  return settleChangedDays(scope, userIds, range.from, () => ({ dates }));
}

/**
 * Rewrites the day records that have no work in them as days with no work due. Pending days and
 * leave are included, since either could still become an absence. The caller locks the users.
 */
export function excuseAbsences(
  scope: Scope,
  userIds: string[],
  range: DateRange,
  reason: { kind: 'holiday'; holidayName: string } | { kind: 'outside_employment' },
): Promise<void> {
  const excusedPlan = {
    holidayName: null,
    shift: null,
    deadline: null,
    deadlineAfterMorningOff: null,
    ...reason,
  };
  function listExcusedPlans(record: DayRecord | undefined): DayPlan[] {
    if (!record || record.status === 'present' || record.xp > 0) return [];
    return record.shift || reason.kind === 'outside_employment'
      ? [{ ...record, ...excusedPlan }]
      : [];
  }
  const dates = datesIn(range);
  return settleChangedDays(scope, userIds, range.from, ({ recorded }) => ({
    plans: dates.flatMap((date) => listExcusedPlans(recorded[date])),
  }));
}

/** A locked person's ledger, from an instant in the past to their next working day. */
export async function ledgerSince(
  scope: Scope,
  userId: string,
  instant: Instant,
): Promise<PersonLedger> {
  const { from, to } = datesAround(instant);
  const [ledger] = await loadLedgers(scope, [userId], { from, to: addDays(to, LOOKAHEAD_DAYS) });
  return reachable(ledger);
}

/** Settles the day of a submission that was stored after the ledger was loaded. A locked day has no new record. */
export async function settleSubmission(
  scope: Scope,
  ledger: PersonLedger,
  submission: Omit<Submission, 'arrival'> & { date: CalendarDate },
): Promise<DayRecord | undefined> {
  const submissions = [...ledger.submissions, { arrival: Infinity, ...submission }];
  const [settled] = await settleLedgers(scope, [{ ...ledger, submissions }], () => ({
    dates: [submission.date],
  }));
  return settled?.records.find(({ date }) => date === submission.date);
}

/** The XP gained, which is nothing the second time on a work date. */
export async function awardGameXp(
  { db }: Scope,
  userId: string,
  workDate: CalendarDate,
): Promise<number> {
  return (await insertGameXp(db, userId, workDate, XP.game)) ? XP.game : 0;
}
