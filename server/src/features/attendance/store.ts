import type { CalendarDate } from '@standup/domain/calendar-date';
import type { DayRecord } from '@standup/domain/day-record';
import type { DayPlan } from '@standup/domain/schedule';
import type { Ledger, Settlement } from '@standup/domain/settlement';
import type { Streak } from '@standup/domain/streak';
import { type Instant, isoOf } from '@standup/domain/time';
import { buildBulkInsert } from '../../db/bulk-insert.ts';
import type { Db } from '../../db/database.ts';
import { anyOf, fromExcluded, packRows, unpackRows } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';

export interface PersonLedger extends Ledger {
  userId: string;
  locationId: string | null;
  allowanceMinutes: number;
  nextCloseAt: Instant | null;
  orgScheduleRevision: number;
  scheduleKey: string;
  /** Their records are in `recorded`, and are not stored yet. */
  sharedPlans: DayPlan[];
}

export interface Settled extends Settlement {
  ledger: PersonLedger;
  scheduleKey: string;
}

const WRITTEN_ONCE = ['user_id', 'date', 'team_id', 'location_id'] as const;
const SETTLED = [
  'kind',
  'holiday_name',
  'zone',
  'shift_start',
  'shift_end',
  'deadline',
  'deadline_after_morning_off',
  'closed_at',
  'status',
  'hours',
  'timing',
  'xp',
  'streak_effect',
  'posted_at',
  'received_at',
  'device_time_in_doubt',
] as const;
const XP_EVENT = ['user_id', 'date', 'source', 'points'] as const;

const timestamp = (instant: Instant | null) => (instant === null ? null : isoOf(instant));

const recordRow = (ledger: PersonLedger, record: DayRecord) => ({
  user_id: ledger.userId,
  date: record.date,
  team_id: record.teamId,
  location_id: ledger.locationId,
  kind: record.kind,
  holiday_name: record.holidayName,
  zone: record.zone,
  shift_start: record.shift?.start,
  shift_end: record.shift?.end,
  deadline: timestamp(record.deadline),
  deadline_after_morning_off: timestamp(record.deadlineAfterMorningOff),
  closed_at: timestamp(record.closedAt),
  status: record.status,
  hours: record.hours,
  timing: record.timing,
  xp: record.xp,
  streak_effect: record.streakEffect,
  posted_at: timestamp(record.postedAt),
  received_at: timestamp(record.receivedAt),
  device_time_in_doubt: record.deviceTimeInDoubt,
});

const xpRows = ({ ledger, records }: Settled) =>
  records
    .filter(({ date, xp }) => xp !== (ledger.recorded[date]?.xp ?? 0))
    .map(({ date, xp }) => ({
      user_id: ledger.userId,
      date,
      source: 'update' as const,
      points: xp,
    }));

const streakRow = (userId: string, streak: Streak) => ({
  user_id: userId,
  streak: streak.current,
  best_streak: streak.best,
  streak_last_date: streak.lastDate,
});

const createStandingRow = (settled: Settled) => ({
  xp: settled.xpGained,
  closed_through: settled.closedThrough,
  next_close_at: timestamp(settled.nextCloseAt),
  schedule_key: settled.scheduleKey,
  ...streakRow(settled.ledger.userId, settled.streak ?? settled.ledger.streak),
});

const writeSettlements = prepared(
  (db, p: Params<{ records: string; xpEvents: string; standings: string; userIds: string[] }>) =>
    db
      .with('records', (query) =>
        query
          .insertInto('day_records')
          .columns([...WRITTEN_ONCE, ...SETTLED])
          .expression(
            db
              .selectFrom(unpackRows('day_records', p.records))
              .select([...WRITTEN_ONCE, ...SETTLED]),
          )
          .onConflict((conflict) =>
            conflict.columns(['user_id', 'date']).doUpdateSet(fromExcluded(SETTLED)),
          ),
      )
      .with('events', (query) =>
        query
          .insertInto('xp_events')
          .columns(XP_EVENT)
          .expression(db.selectFrom(unpackRows('xp_events', p.xpEvents)).select(XP_EVENT))
          .onConflict((conflict) =>
            conflict.columns(['user_id', 'date', 'source']).doUpdateSet(fromExcluded(['points'])),
          ),
      )
      .updateTable('standings')
      .from(unpackRows('standings', p.standings))
      .set((eb) => ({
        streak: eb.ref('given.streak'),
        best_streak: eb.ref('given.best_streak'),
        streak_last_date: eb.ref('given.streak_last_date'),
        xp: eb('standings.xp', '+', eb.ref('given.xp')),
        closed_through: eb.ref('given.closed_through'),
        next_close_at: eb.ref('given.next_close_at'),
        schedule_key: eb.ref('given.schedule_key'),
      }))
      .whereRef('standings.user_id', '=', 'given.user_id')
      // Without this, the planner expects 100 given rows and scans the whole table.
      .where('standings.user_id', '=', anyOf(p.userIds)),
);

export async function saveSettlements(db: Db, settled: Settled[]): Promise<void> {
  await writeSettlements(db, {
    records: packRows(
      'day_records',
      settled.flatMap(({ ledger, records }) => records.map((record) => recordRow(ledger, record))),
    ),
    xpEvents: packRows('xp_events', settled.flatMap(xpRows)),
    standings: packRows('standings', settled.map(createStandingRow)),
    userIds: settled.map(({ ledger }) => ledger.userId),
  });
}

export async function saveStreaks(
  db: Db,
  streaks: { userId: string; streak: Streak }[],
): Promise<void> {
  const rows = packRows(
    'standings',
    streaks.map(({ userId, streak }) => streakRow(userId, streak)),
  );
  await db
    .updateTable('standings')
    .from(unpackRows('standings', rows))
    .set((eb) => ({
      streak: eb.ref('given.streak'),
      best_streak: eb.ref('given.best_streak'),
      streak_last_date: eb.ref('given.streak_last_date'),
    }))
    .whereRef('standings.user_id', '=', 'given.user_id')
    .execute();
}

/** A trigger on this column makes the reminder sweep check the users again. */
export async function incrementScheduleRevisions(db: Db, userIds: string[]): Promise<void> {
  await db
    .updateTable('standings')
    .set((eb) => ({ schedule_revision: eb('schedule_revision', '+', 1) }))
    .where('user_id', '=', anyOf(userIds))
    .execute();
}

export async function insertStandings(
  db: Db,
  orgId: string,
  userIds: string[],
  closedThrough: CalendarDate,
): Promise<void> {
  const rows = userIds.map((id) => ({ user_id: id, org_id: orgId, closed_through: closedThrough }));
  await buildBulkInsert(db, 'standings', ['user_id', 'org_id', 'closed_through'], rows).execute();
}

/** False when the date already has its game XP. */
export async function insertGameXp(
  db: Db,
  userId: string,
  date: CalendarDate,
  points: number,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .with('event', (query) =>
      query
        .insertInto('xp_events')
        .values({ user_id: userId, date, source: 'game', points })
        .onConflict((conflict) => conflict.doNothing())
        .returning('user_id'),
    )
    .updateTable('standings')
    .set((eb) => ({ xp: eb('xp', '+', points) }))
    .where('user_id', 'in', (eb) => eb.selectFrom('event').select('event.user_id'))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
