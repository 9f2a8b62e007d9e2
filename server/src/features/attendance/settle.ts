import { addDays, type CalendarDate, type DateRange } from '@standup/domain/calendar-date';
import { EDIT_LOOKAHEAD_DAYS } from '@standup/domain/schedule-edit';
import { type DaysToSettle, settle, type Settlement } from '@standup/domain/settlement';
import { continueStreak, NO_STREAK } from '@standup/domain/streak';
import type { Instant } from '@standup/domain/time';
import type { Scope } from '../../services.ts';
import { datesAround, scheduleOf } from '../schedules/service.ts';
import { findLedgers, findStreakDays } from './ledger-store.ts';
import { getScheduleKey } from './schedule-key.ts';
import { type PersonLedger, saveSettlements, saveStreaks, type Settled } from './store.ts';

const BATCH_SIZE = 250;

/** Limits the number of users in one statement. */
export function* inBatches<User>(users: User[]): Generator<User[]> {
  for (let start = 0; start < users.length; start += BATCH_SIZE)
    yield users.slice(start, start + BATCH_SIZE);
}

/** The dates that every ledger covers: the open ones, and those that a schedule edit reads. */
export function getLedgerRange(now: Instant): DateRange {
  const { from, to } = datesAround(now);
  return { from, to: addDays(to, EDIT_LOOKAHEAD_DAYS) };
}

/** Ledgers that cover `getLedgerRange`, extended to the bounds in `extension`. */
export async function loadLedgers(
  { db, now }: Scope,
  userIds: string[],
  extension: Partial<DateRange> = {},
): Promise<PersonLedger[]> {
  const range = getLedgerRange(now);
  const from = extension.from && extension.from < range.from ? extension.from : range.from;
  const to = extension.to && extension.to > range.to ? extension.to : range.to;
  return (await findLedgers(db, { userIds, from, to })).map(scheduleOf);
}

export function hasCloseChanged(
  ledger: PersonLedger,
  { closedThrough, nextCloseAt }: Settlement,
): boolean {
  return closedThrough !== ledger.closedThrough || nextCloseAt !== ledger.nextCloseAt;
}

/** XP and the streak change only together with a record. */
function hasChanges(settled: Settled): boolean {
  const { ledger, records, scheduleKey } = settled;
  return (
    records.length > 0 || hasCloseChanged(ledger, settled) || scheduleKey !== ledger.scheduleKey
  );
}

/** The one path by which day records, their XP and streaks change. The people must be locked. */
export async function settleLedgers(
  { db, now }: Scope,
  ledgers: PersonLedger[],
  getDays: (ledger: PersonLedger) => DaysToSettle = () => ({}),
): Promise<Settled[]> {
  const settled = ledgers.map((ledger) => {
    const { dates = [], plans } = getDays(ledger);
    // The new schedule key has no shared plans, so their records must be written now.
    const sharedDates = ledger.sharedPlans.map(({ date }) => date);
    const settlement = settle(ledger, { dates: [...dates, ...sharedDates], plans }, now);
    return { ledger, scheduleKey: getScheduleKey(ledger, settlement), ...settlement };
  });
  await saveSettlements(db, settled.filter(hasChanges));

  const toReplay = settled.filter(({ streak }) => !streak).map(({ ledger }) => ledger.userId);
  if (toReplay.length > 0) {
    const histories = await findStreakDays(db, toReplay);
    await saveStreaks(
      db,
      histories.map(({ userId, days }) => ({ userId, streak: continueStreak(NO_STREAK, days) })),
    );
  }
  return settled;
}

/** Loads and settles any number of locked users. `from` extends their ledgers into the past. */
export async function settleUsers(
  scope: Scope,
  userIds: string[],
  getDays?: (ledger: PersonLedger) => DaysToSettle,
  from?: CalendarDate,
): Promise<void> {
  for (const batch of inBatches(userIds)) {
    await settleLedgers(scope, await loadLedgers(scope, batch, { from }), getDays);
  }
}
