import type { DateRange } from '@standup/domain/calendar-date';
import { type DaysToSettle, settle } from '@standup/domain/settlement';
import { continueStreak, NO_STREAK } from '@standup/domain/streak';
import type { Scope } from '../../services.ts';
import { datesAround, scheduleOf } from '../schedules/service.ts';
import { findLedgers, findStreakDays } from './ledger-store.ts';
import { type PersonLedger, saveSettlements, saveStreaks, type Settled } from './store.ts';

const BATCH_SIZE = 250;

/** Keeps the ledgers that are in memory at once to a fixed number. */
export function* inBatches(userIds: string[]): Generator<string[]> {
  for (let start = 0; start < userIds.length; start += BATCH_SIZE)
    yield userIds.slice(start, start + BATCH_SIZE);
}

/** Ledgers that cover today and whatever else is asked for. */
export async function loadLedgers(
  { db, now }: Scope,
  userIds: string[],
  also: Partial<DateRange> = {},
): Promise<PersonLedger[]> {
  const today = datesAround(now);
  const from = also.from && also.from < today.from ? also.from : today.from;
  const to = also.to && also.to > today.to ? also.to : today.to;
  return (await findLedgers(db, { userIds, from, to })).map(scheduleOf);
}

/** XP, the streak and `closedThrough` change only together with a record. */
function hasChanges({ ledger, records, nextCloseAt }: Settled): boolean {
  return records.length > 0 || nextCloseAt !== ledger.nextCloseAt;
}

/** The one path by which day records, their XP and streaks change. The people must be locked. */
export async function settleLedgers(
  { db, now }: Scope,
  ledgers: PersonLedger[],
  daysOf: (ledger: PersonLedger) => DaysToSettle = () => ({}),
): Promise<Settled[]> {
  const settled = ledgers.map((ledger) => ({ ledger, ...settle(ledger, daysOf(ledger), now) }));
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
