import type { DateRange } from '@standup/domain/calendar-date';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { type Params, prepared } from '../../db/prepared.ts';
import { selectSchedules } from '../schedules/store.ts';

export const findBoard = prepared((db, p: Params<DateRange & { teamId: string }>) => {
  // Whoever is in the team now, and whoever has a day recorded with it.
  const people = db
    .selectFrom('users')
    .select('id')
    .where('team_id', '=', p.teamId)
    .where((eb) => eb('last_day', 'is', null).or('last_day', '>=', p.from))
    .union(
      db
        .selectFrom('day_records')
        .select('user_id as id')
        .where('team_id', '=', p.teamId)
        .where((eb) => eb.between('date', p.from, p.to)),
    );
  const updates = db
    .selectFrom('updates')
    .select([
      'id',
      'user_id as userId',
      'work_date as workDate',
      'shared',
      'revision',
      'read_revision as readRevision',
      sql<string>`left(coalesce(nullif(finished, ''), next), 160)`.as('opening'),
      sql<number>`(select count(*) from blockers where id = any(blocker_ids) and resolved_at is null)`.as(
        'openBlockers',
      ),
    ])
    .where('team_id', '=', p.teamId)
    .where((eb) => eb.between('work_date', p.from, p.to));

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
      jsonArrayFrom(
        selectSchedules(db, p)
          .where('users.id', 'in', people)
          .orderBy('users.name')
          .orderBy('users.id'),
      ).as('people'),
      jsonArrayFrom(updates).as('updates'),
    ])
    .where('id', '=', p.teamId);
});
