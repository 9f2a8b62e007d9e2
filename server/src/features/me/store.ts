import { jsonArrayFrom, jsonBuildObject, jsonObjectFrom } from 'kysely/helpers/postgres';
import { type Params, prepared } from '../../db/prepared.ts';

export const findProfile = prepared((db, p: Params<{ userId: string }>) =>
  db
    .selectFrom('users')
    .innerJoin('organisations as org', 'org.id', 'users.org_id')
    .select((eb) => [
      'users.id',
      'users.name',
      'users.email',
      'users.phone',
      'users.role',
      jsonBuildObject({
        id: eb.ref('org.id'),
        name: eb.ref('org.name'),
        plan: eb.ref('org.plan'),
      }).as('organisation'),
      jsonObjectFrom(
        eb
          .selectFrom('teams')
          .select((team) => [
            'teams.id',
            'teams.name',
            'teams.shares',
            jsonObjectFrom(
              team
                .selectFrom('users as lead')
                .select(['lead.id', 'lead.name'])
                .whereRef('lead.id', '=', 'teams.lead_id'),
            ).as('lead'),
          ])
          .whereRef('teams.id', '=', 'users.team_id'),
      ).as('team'),
      jsonArrayFrom(
        eb
          .selectFrom('teams')
          .select(['teams.id', 'teams.name', 'teams.shares'])
          .whereRef('teams.lead_id', '=', 'users.id')
          .orderBy('teams.name'),
      ).as('ledTeams'),
    ])
    .where('users.id', '=', p.userId),
);
