import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';

function selectTeams(db: Db, orgId: string) {
  return db
    .selectFrom('teams')
    .select((eb) => [
      'id',
      'name',
      jsonObjectFrom(
        eb
          .selectFrom('users')
          .select(['users.id', 'users.name'])
          .whereRef('users.id', '=', 'teams.lead_id'),
      ).as('lead'),
      sql<number>`(select count(*) from users where team_id = teams.id and active)`.as(
        'memberCount',
      ),
    ])
    .where('org_id', '=', orgId);
}

export function findTeams(db: Db, orgId: string, leadId?: string) {
  const query = selectTeams(db, orgId).orderBy(sql`lower(name)`);
  return (leadId ? query.where('lead_id', '=', leadId) : query).execute();
}

export function findTeam(db: Db, orgId: string, teamId: string) {
  return selectTeams(db, orgId).where('id', '=', teamId).executeTakeFirst();
}

export function insertTeam(db: Db, orgId: string, name: string) {
  return db
    .insertInto('teams')
    .values({ org_id: orgId, name })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function saveTeamName(db: Db, teamId: string, name: string): Promise<void> {
  await db.updateTable('teams').set({ name }).where('id', '=', teamId).execute();
}

export function saveLead(db: Db, teamId: string, leadId: string | null) {
  return db
    .updateTable('teams')
    .from('teams as previous')
    .set({ lead_id: leadId })
    .where('teams.id', '=', teamId)
    .whereRef('previous.id', '=', 'teams.id')
    .returning('previous.lead_id as previousLeadId')
    .executeTakeFirstOrThrow();
}

export async function saveSharing(db: Db, teamId: string, shares: boolean): Promise<void> {
  await db.updateTable('teams').set({ shares }).where('id', '=', teamId).execute();
}

export async function deleteTeam(db: Db, teamId: string): Promise<void> {
  await db.deleteFrom('teams').where('id', '=', teamId).execute();
}
