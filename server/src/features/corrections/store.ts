import { randomUUID } from 'node:crypto';
import type { NewCorrection } from '@standup/contract/corrections';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Viewer } from '@standup/domain/permissions';
import { sql } from 'kysely';
import { buildBulkInsert } from '../../db/bulk-insert.ts';
import type { Db } from '../../db/database.ts';
import { anyOf, epochMs, fromExcluded } from '../../db/expressions.ts';
import type { UserDay } from '../updates/store.ts';

export async function insertCorrection(
  db: Db,
  { userId, date, status, hours, reason }: NewCorrection,
  correctedBy: string,
  now: Date,
): Promise<void> {
  await db
    .insertInto('corrections')
    .values({
      id: randomUUID(),
      user_id: userId,
      date,
      status,
      hours,
      reason,
      corrected_by: correctedBy,
      corrected_at: now,
    })
    .execute();
}

/** Oldest first: the days with a device time in doubt in the teams that `viewer` oversees. */
export function findDaysInDoubt(db: Db, viewer: Viewer) {
  return (
    db
      .selectFrom('day_records as day')
      .innerJoin('users', 'users.id', 'day.user_id')
      .innerJoin('organisations', 'organisations.id', 'users.org_id')
      // With posts from two devices, the day record holds the times of the one that counts so far.
      .innerJoinLateral(
        (eb) =>
          eb
            .selectFrom('submissions')
            .select(['submissions.posted_at', 'submissions.received_at'])
            .whereRef('submissions.user_id', '=', 'day.user_id')
            .whereRef('submissions.work_date', '=', 'day.date')
            .where('credit', '<>', 'full')
            .orderBy('submissions.posted_at')
            .limit(1)
            .as('queued'),
        (join) => join.onTrue(),
      )
      .select((eb) => [
        'day.user_id as userId',
        'day.team_id as teamId',
        'day.date',
        'day.zone',
        epochMs(eb.ref('queued.posted_at')).as('postedAt'),
        epochMs(eb.ref('queued.received_at')).as('receivedAt'),
        'users.name',
        'users.org_id as orgId',
        'organisations.locked_through as lockedThrough',
      ])
      .where((eb) => eb.ref('day.device_time_in_doubt'))
      .where('users.org_id', '=', viewer.orgId)
      .$if(viewer.role !== 'admin', (query) =>
        query.where('day.team_id', '=', anyOf(viewer.ledTeamIds)),
      )
      .orderBy('day.date')
      .orderBy('users.name')
      .orderBy('users.id')
      .execute()
  );
}
export type DayInDoubt = Awaited<ReturnType<typeof findDaysInDoubt>>[number];

export async function insertAcceptances(
  db: Db,
  days: UserDay[],
  acceptedBy: string,
  now: Date,
): Promise<void> {
  const columns = ['user_id', 'date', 'accepted_by', 'accepted_at'] as const;
  const rows = days.map(({ userId, date }) => ({
    user_id: userId,
    date,
    accepted_by: acceptedBy,
    accepted_at: now,
  }));
  await buildBulkInsert(db, 'accepted_device_times', columns, rows)
    .onConflict((conflict) =>
      conflict
        .columns(['user_id', 'date'])
        .doUpdateSet(fromExcluded(['accepted_by', 'accepted_at'])),
    )
    .execute();
}

export function findLock(db: Db, orgId: string) {
  const earliestClosedThrough = db
    .selectFrom('standings')
    .select('closed_through')
    .where('org_id', '=', orgId)
    .where('next_close_at', 'is not', null)
    .orderBy('closed_through')
    .limit(1);
  return db
    .selectFrom('organisations')
    .select([
      'locked_through as lockedThrough',
      'timezone',
      earliestClosedThrough.as('closedThrough'),
    ])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

export async function saveLockDate(
  db: Db,
  orgId: string,
  lockedThrough: CalendarDate | null,
): Promise<void> {
  await db
    .updateTable('organisations')
    .set({ locked_through: lockedThrough })
    .where('id', '=', orgId)
    .execute();
}

/** By date, the users with a submission after `afterDate` that counts for its text only. */
export function findTextOnlyPosts(db: Db, orgId: string, afterDate: CalendarDate | null) {
  return db
    .selectFrom('submissions')
    .innerJoin('users', 'users.id', 'submissions.user_id')
    .select((eb) => [
      'work_date as date',
      eb.fn.agg<string[]>('array_agg', ['user_id']).distinct().as('userIds'),
    ])
    .where('credit', '=', sql.lit('text_only' as const))
    .where('users.org_id', '=', orgId)
    .$if(afterDate !== null, (query) => query.where('work_date', '>', afterDate))
    .groupBy('work_date')
    .execute();
}
