import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import { type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { matchSelectedIds } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';
import { selectSchedules } from '../schedules/store.ts';

type BoardParams = Params<DateRange & { teamId: string }>;

/** The team's current members, and users who have a day in the range recorded with it. */
function selectMemberIds(db: Db, { teamId, from, to }: BoardParams) {
  return db
    .selectFrom('users')
    .select('id')
    .where('team_id', '=', teamId)
    .where((eb) => eb('last_day', 'is', null).or('last_day', '>=', from))
    .unionAll(
      db
        .selectFrom('day_records')
        .select('user_id as id')
        .where('team_id', '=', teamId)
        .where((eb) => eb.between('date', from, to)),
    );
}

/** Loads each member's rows from `firstDate`, which can refer to their `standings` row. */
function selectBoard(db: Db, params: BoardParams, firstDate: RawBuilder<CalendarDate>) {
  const updates = db
    .selectFrom('updates')
    .select([
      'id',
      'team_id as teamId',
      'work_date as workDate',
      'shared',
      'revision',
      'read_revision as readRevision',
      sql<string>`left(coalesce(nullif(finished, ''), next), 160)`.as('excerpt'),
      sql<number>`(
        select count(*) from blockers
        where blocker_ids <> '{}' and id = any(blocker_ids) and resolved_at is null)`.as(
        'openBlockers',
      ),
    ])
    .where('user_id', '=', sql.ref<string>('users.id'))
    .where((eb) => eb.between('work_date', firstDate, params.to));

  const members = selectSchedules(db, { from: firstDate, to: params.to })
    .innerJoin('standings', 'standings.user_id', 'users.id')
    .select([firstDate.as('firstDate'), jsonArrayFrom(updates).as('updates')])
    .where('users.id', '=', matchSelectedIds(selectMemberIds(db, params)))
    .orderBy('users.name')
    .orderBy('users.id');

  return db
    .selectFrom('teams')
    .select([
      'id',
      'name',
      'org_id as orgId',
      'lead_id as leadId',
      sql<string>`(select timezone from organisations where id = teams.org_id)`.as('zone'),
      sql<number>`(
        select count(*) from blockers join users on users.id = blockers.user_id
        where users.team_id = teams.id and resolved_at is null)`.as('openBlockers'),
      jsonArrayFrom(members).as('members'),
    ])
    .where('id', '=', params.teamId);
}

export const findBoardForRange = prepared((db, params: BoardParams) =>
  selectBoard(db, params, sql`${params.from}::date`),
);

/** Skips each member's closed dates, which are most of the range. */
export const findCurrentBoard = prepared((db, params: BoardParams) =>
  selectBoard(db, params, sql`greatest(${params.from}::date, standings.closed_through + 1)`),
);
