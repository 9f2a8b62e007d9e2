import type { DateRange } from '@standup/domain/calendar-date';
import { type Expression, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { matchSelectedIds } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';

type TeamWeek = Params<DateRange & { teamId: string }>;

function selectTeamXp(db: Db, params: TeamWeek, memberIds: Expression<{ id: string }>) {
  const members = db
    .selectFrom('users')
    .innerJoin('standings', 'standings.user_id', 'users.id')
    .select([
      'users.id as userId',
      'users.name',
      'users.team_id as teamId',
      'users.active',
      'standings.streak',
      sql<number>`(
        select coalesce(sum(points), 0) from xp_events
        where user_id = users.id and date between ${params.from} and ${params.to})`.as('xp'),
    ])
    .where('users.id', '=', matchSelectedIds(memberIds))
    .orderBy('users.name')
    .orderBy('users.id');

  return db
    .selectFrom('teams')
    .select(['id', 'name', 'org_id as orgId', jsonArrayFrom(members).as('members')])
    .where('id', '=', params.teamId);
}

/** The week's XP of the users who are in the team now. */
export const findCurrentMemberXp = prepared((db, params: TeamWeek) => {
  const memberIds = db
    .selectFrom('users')
    .select('id')
    .where('team_id', '=', params.teamId)
    .where('start_date', '<=', params.to)
    .where((eb) => eb('last_day', 'is', null).or('last_day', '>=', params.from));
  return selectTeamXp(db, params, memberIds);
});

/** The week's XP of the users whose day records put them in the team during that week. */
export const findRecordedMemberXp = prepared((db, params: TeamWeek) => {
  const teamRecords = db
    .selectFrom('day_records')
    .select('user_id as id')
    .where('team_id', '=', params.teamId)
    .where((eb) => eb.between('date', params.from, params.to));
  // The team's index lacks `kind`, so it is checked once for each user instead of for each record.
  const firstEmployedDay = teamRecords
    .where('user_id', '=', sql.ref<string>('member.id'))
    .where('kind', '<>', 'outside_employment')
    .limit(sql.lit(1));
  const memberIds = db
    .selectFrom(teamRecords.distinct().as('member'))
    .crossJoinLateral(firstEmployedDay.as('employed'))
    .select('member.id');
  return selectTeamXp(db, params, memberIds);
});
