import type { DateRange } from '@standup/domain/calendar-date';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { anyOf, countAll, epochMs } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';

/** An open blocker is with the user's team. A resolved one stays with the team they then had. */
const holdingTeamId = sql<
  string | null
>`case when blockers.resolved_at is null then users.team_id else (
  select team_id from day_records
  where user_id = users.id and date <= blockers.resolved_at::date + 1
    and least(received_at, closed_at) <= blockers.resolved_at
  order by date desc limit 1
) end`;

/** Each user's XP, focus items and blockers in a week. */
export const findWeekActivity = prepared((db, params: Params<DateRange & { userIds: string[] }>) =>
  db
    .selectFrom('users')
    .select((eb) => [
      'users.id as userId',
      jsonArrayFrom(
        eb
          .selectFrom('xp_events')
          .select(['date', 'points'])
          .whereRef('user_id', '=', 'users.id')
          .where((row) => row.between('date', params.from, params.to)),
      ).as('xpEvents'),
      jsonArrayFrom(
        eb
          .selectFrom('focus_items')
          .select((row) => [row.ref('settled_on').$notNull().as('date'), 'state'])
          .whereRef('user_id', '=', 'users.id')
          .where((row) => row.between('settled_on', params.from, params.to)),
      ).as('focusItems'),
      jsonArrayFrom(
        eb
          .selectFrom('blockers')
          .innerJoin('updates', 'updates.id', 'blockers.update_id')
          .select((row) => [
            'blockers.id',
            'blockers.text',
            'updates.id as updateId',
            'updates.team_id as updateTeamId',
            'updates.work_date as raisedOn',
            epochMs(row.ref('resolved_at')).as('resolvedAt'),
            holdingTeamId.as('holdingTeamId'),
          ])
          .whereRef('blockers.user_id', '=', 'users.id')
          // Two days of margin cover every time zone. The service compares local dates.
          .where(sql<boolean>`(resolved_at is null or resolved_at >= ${params.from}::date - 2)`)
          .where('updates.work_date', '<=', params.to)
          .orderBy('blockers.arrival'),
      ).as('blockers'),
    ])
    .where('users.id', '=', anyOf(params.userIds)),
);
export type WeekActivity = Awaited<ReturnType<typeof findWeekActivity>>[number];

function defineTrendQuery(column: 'user_id' | 'team_id') {
  return prepared((db, params: Params<DateRange & { id: string }>) =>
    db
      .selectFrom('day_records')
      .select(['date', 'team_id as teamId', 'status', 'timing', countAll.as('dayCount')])
      .where(column, '=', params.id)
      .where((eb) => eb.between('date', params.from, params.to))
      .groupBy(['date', 'team_id', 'status', 'timing']),
  );
}

export const countUserDays = defineTrendQuery('user_id');
export const countTeamDays = defineTrendQuery('team_id');
export type DayCount = Awaited<ReturnType<typeof countUserDays>>[number];
