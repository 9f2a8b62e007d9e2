import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { anyOf, epochMs, matchSelectedIds } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';
import { selectSchedules } from '../schedules/store.ts';

export interface Assignment {
  teamName: string | null;
  locationName: string | null;
}

/** A lookup by key. A join would be planned as a scan of the whole table. */
function selectName(table: 'teams' | 'locations', idColumn: string) {
  return sql<string | null>`(select name from ${sql.table(table)} where id = ${sql.ref(idColumn)})`;
}

export const findTimesheetUsers = prepared(
  (db, params: Params<DateRange & { userIds: string[] }>) =>
    selectSchedules(db, params)
      .select((eb) => [
        'users.org_id as orgId',
        'users.email',
        'users.employee_id as employeeId',
        selectName('teams', 'users.team_id').as('teamName'),
        'locations.name as locationName',
        'organisations.locked_through as lockedThrough',
        // Only the dates that were recorded with a team or location other than the current one.
        sql<Partial<Record<CalendarDate, Assignment>> | null>`(
        select json_object_agg(day.date, json_build_object(
          'teamName', ${selectName('teams', 'day.team_id')},
          'locationName', ${selectName('locations', 'day.location_id')}
        ))
        from day_records as day
        where day.user_id = users.id and day.date between ${params.from} and ${params.to}
          and (day.team_id, day.location_id) is distinct from (users.team_id, users.location_id)
      )`.as('formerAssignments'),
        jsonArrayFrom(
          eb
            .selectFrom('corrections')
            .innerJoin('users as editor', 'editor.id', 'corrections.corrected_by')
            .select((row) => [
              'corrections.id',
              'date',
              'status',
              'hours',
              'reason',
              'editor.name as by',
              epochMs(row.ref('corrected_at')).as('at'),
            ])
            .whereRef('corrections.user_id', '=', 'users.id')
            .where((row) => row.between('date', params.from, params.to))
            .orderBy('arrival', 'desc'),
        ).as('corrections'),
      ])
      .where('users.id', '=', anyOf(params.userIds))
      .orderBy('users.name')
      .orderBy('users.id'),
);
export type TimesheetUserRow = Awaited<ReturnType<typeof findTimesheetUsers>>[number];

/** A team, or with a null `teamId` the whole organisation. */
export interface UserGroup {
  name: string;
  orgId: string;
  teamId: string | null;
  lockedThrough: CalendarDate | null;
}

export function findGroup(db: Db, orgId: string, teamId: string | null): Promise<UserGroup> {
  return db
    .selectFrom('organisations')
    .leftJoin('teams', (join) =>
      join.onRef('teams.org_id', '=', 'organisations.id').on('teams.id', '=', teamId),
    )
    .select((eb) => [
      eb.fn.coalesce('teams.name', 'organisations.name').as('name'),
      'organisations.id as orgId',
      'teams.id as teamId',
      'locked_through as lockedThrough',
    ])
    .where('organisations.id', '=', orgId)
    .executeTakeFirstOrThrow();
}

export interface UserPage {
  after?: string;
  limit?: number;
}

/** By name: the users who may have a day with `group` in the range, leavers included. */
export async function findGroupUserIds(
  db: Db,
  { orgId, teamId }: UserGroup,
  { from, to }: DateRange,
  { after, limit }: UserPage,
): Promise<string[]> {
  const records = db
    .selectFrom('day_records')
    .select('user_id as id')
    .where((eb) => eb.between('date', from, to));
  let query = db.selectFrom('users').select('id').where('org_id', '=', orgId);
  if (teamId) {
    const members = db.selectFrom('users').select('id').where('team_id', '=', teamId);
    const memberIds = members.union(records.where('team_id', '=', teamId));
    query = query.where('id', '=', matchSelectedIds(memberIds));
  }
  // A scalar subquery runs per user. PostgreSQL may turn `exists` into a scan of the whole range.
  const firstRecord = records.where('user_id', '=', sql.ref<string>('users.id')).limit(1);
  query = query.where((eb) =>
    eb.or([
      eb('created_on', '<=', to).and(eb('last_day', 'is', null).or('last_day', '>=', from)),
      eb(firstRecord, 'is not', null),
    ]),
  );
  if (after) {
    query = query.where(
      sql<boolean>`(name, id) > (select name, id from users where id = ${after} and org_id = ${orgId})`,
    );
  }
  const users = await query
    .orderBy('name')
    .orderBy('id')
    .limit(limit ?? null)
    .execute();
  return users.map(({ id }) => id);
}

/** The update of a day, and who entered its leave and accepted its device time. */
export function findDaySources(db: Db, userId: string, date: CalendarDate) {
  const update = db
    .selectFrom('updates')
    .select(['id', 'user_id as userId', 'team_id as teamId', 'shared'])
    .where('user_id', '=', userId)
    .where('work_date', '=', date);
  const leave = db
    .selectFrom('leave')
    .innerJoin('users', 'users.id', 'leave.entered_by')
    .select((eb) => ['users.name as by', epochMs(eb.ref('entered_at')).as('at')])
    .where('user_id', '=', userId)
    .where('from_date', '<=', date)
    .where('to_date', '>=', date)
    .where('cancelled_at', 'is', null);
  const acceptance = db
    .selectFrom('accepted_device_times')
    .innerJoin('users', 'users.id', 'accepted_by')
    .select((eb) => ['users.name as by', epochMs(eb.ref('accepted_at')).as('at')])
    .where('user_id', '=', userId)
    .where('date', '=', date);
  return db
    .selectNoFrom([
      jsonObjectFrom(update).as('update'),
      jsonObjectFrom(leave).as('leave'),
      jsonObjectFrom(acceptance).as('acceptance'),
    ])
    .executeTakeFirstOrThrow();
}
