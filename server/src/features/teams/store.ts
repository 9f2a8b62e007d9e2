import type { TeamFilter } from '@standup/contract/teams';
import type { Viewer } from '@standup/domain/permissions';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { buildBulkInsert } from '../../db/bulk-insert.ts';
import type { Db } from '../../db/database.ts';
import { packRows, unpackRows } from '../../db/expressions.ts';
import { containsWords } from '../people/text-search.ts';

/** A condition on `teams`: the team has active members and no lead. */
export const isMissingLead = sql<boolean>`lead_id is null
  and exists (select from users where team_id = teams.id and active)`;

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

export function findTeams(db: Db, viewer: Viewer, { search, missing, after, limit }: TeamFilter) {
  const sortKey = sql<string>`lower(name)`;
  let query = selectTeams(db, viewer.orgId);
  if (viewer.role !== 'admin') query = query.where('lead_id', '=', viewer.id);
  if (search) query = query.where(containsWords('teams.search_text', search));
  if (missing === 'lead') query = query.where(isMissingLead);
  if (after) {
    const cursorKey = db
      .selectFrom('teams')
      .select(sortKey.as('key'))
      .where('id', '=', after)
      .where('org_id', '=', viewer.orgId);
    query = query.where(sortKey, '>', cursorKey);
  }
  if (limit) query = query.limit(limit);
  return query.orderBy(sortKey).execute();
}

export function findTeam(db: Db, orgId: string, teamId: string) {
  return selectTeams(db, orgId).where('id', '=', teamId).executeTakeFirst();
}

export function insertTeams(db: Db, orgId: string, names: string[]) {
  const rows = names.map((name) => ({ org_id: orgId, name }));
  const columns = ['org_id', 'name'] as const;
  return buildBulkInsert(db, 'teams', columns, rows).returning(['id', 'name']).execute();
}

export async function saveTeamName(db: Db, teamId: string, name: string): Promise<void> {
  await db.updateTable('teams').set({ name }).where('id', '=', teamId).execute();
}

export interface TeamLead {
  teamId: string;
  leadId: string | null;
}

export function saveLeads(db: Db, leads: TeamLead[]) {
  const rows = leads.map(({ teamId, leadId }) => ({ id: teamId, lead_id: leadId }));
  return db
    .updateTable('teams')
    .from([unpackRows('teams', packRows('teams', rows)), 'teams as previous'])
    .set((eb) => ({ lead_id: eb.ref('given.lead_id') }))
    .whereRef('teams.id', '=', 'given.id')
    .whereRef('previous.id', '=', 'given.id')
    .returning(['teams.lead_id as leadId', 'previous.lead_id as previousLeadId'])
    .execute();
}

export async function saveSharing(
  db: Db,
  teamId: string,
  shares: boolean,
  now: Date,
): Promise<void> {
  await db
    .updateTable('teams')
    .set({ shares, sharing_changed_at: now })
    .where('id', '=', teamId)
    .execute();
}

export async function deleteTeam(db: Db, teamId: string): Promise<void> {
  await db.deleteFrom('teams').where('id', '=', teamId).execute();
}
