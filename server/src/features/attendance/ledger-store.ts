import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import { type Expression, sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { anyOf, epochMs, matchSelectedIds } from '../../db/expressions.ts';
import { type Params, prepared, prepareJsonRows } from '../../db/prepared.ts';
import { selectSchedules } from '../schedules/store.ts';

function getAllUsersLockKey(orgId: Expression<string>) {
  return sql`hashtextextended('users/' || ${orgId}, 0)`;
}

/**
 * Locks the rows in id order, which prevents deadlocks. The array is built first, and acquires the
 * advisory lock of `lockAllUsers` in shared mode.
 */
export const lockStandings = prepared((db, p: Params<{ userIds: string[] }>) => {
  const userIds = sql`(
    select id from users, pg_advisory_xact_lock_shared(${getAllUsersLockKey(sql.ref('org_id'))})
    where id = ${anyOf(p.userIds)}
  )`;
  return db
    .selectFrom('standings')
    .select('user_id')
    .where('user_id', '=', matchSelectedIds(userIds))
    .orderBy('user_id')
    .forUpdate();
});

/** Conflicts with `lockStandings` for any user of the organisation, without locking a row. */
export async function lockAllUsers(db: Db, orgId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(${getAllUsersLockKey(sql.val(orgId))})`.execute(db);
}

export const findLedgers = prepareJsonRows((db, p: Params<DateRange & { userIds: string[] }>) => {
  // Reaches back to wherever the sweep stopped, however long the outage.
  const from = sql<CalendarDate>`least(${p.from}::date, standings.closed_through)`;
  return selectSchedules(db, {
    from,
    to: sql`greatest(${p.to}::date, standings.closed_through + 2)`,
  })
    .innerJoin('standings', 'standings.user_id', 'users.id')
    .select((eb) => [
      'users.location_id as locationId',
      'organisations.locked_through as lockedThrough',
      'organisations.offline_allowance_minutes as allowanceMinutes',
      'organisations.schedule_revision as orgScheduleRevision',
      'standings.schedule_key as scheduleKey',
      'standings.closed_through as closedThrough',
      epochMs(eb.ref('standings.next_close_at')).as('nextCloseAt'),
      jsonBuildObject({
        current: eb.ref('standings.streak'),
        best: eb.ref('standings.best_streak'),
        lastDate: eb.ref('standings.streak_last_date'),
      }).as('streak'),
      jsonArrayFrom(
        eb
          .selectFrom('submissions')
          .select((row) => [
            'work_date as date',
            'credit',
            'arrival',
            epochMs(row.ref('posted_at')).as('postedAt'),
            epochMs(row.ref('received_at')).as('receivedAt'),
          ])
          .whereRef('submissions.user_id', '=', 'users.id')
          .where('work_date', '>=', from),
      ).as('submissions'),
      jsonArrayFrom(
        eb
          .selectFrom('corrections')
          .select(['date', 'status', 'hours'])
          .whereRef('corrections.user_id', '=', 'users.id')
          .where('date', '>=', from)
          .orderBy('arrival', 'desc'),
      ).as('corrections'),
    ])
    .where('users.id', '=', anyOf(p.userIds));
});

/** The users with a work date to close, in `orgId` or by default in every organisation. */
export async function findDueUserIds(db: Db, now: Date, orgId?: string): Promise<string[]> {
  const query = db.selectFrom('standings').select('user_id').where('next_close_at', '<=', now);
  const rows = await (orgId ? query.where('org_id', '=', orgId) : query).execute();
  return rows.map((row) => row.user_id);
}

export function findStreakDays(db: Db, userIds: string[]) {
  return db
    .selectFrom('users')
    .select((eb) => [
      'id as userId',
      jsonArrayFrom(
        eb
          .selectFrom('day_records')
          .select(['date', 'streak_effect as streakEffect'])
          .whereRef('user_id', '=', 'users.id')
          .where('streak_effect', '<>', 'skip')
          .orderBy('date'),
      ).as('days'),
    ])
    .where('id', '=', anyOf(userIds))
    .execute();
}
