import type { Team, TeamFilter, TeamPage } from '@standup/contract/teams';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { syncRoles } from '../people/roles.ts';
import {
  findTeam,
  findTeams,
  insertTeams,
  saveLeads,
  saveSharing,
  type TeamLead,
} from './store.ts';

export function listTeams({ db, actor }: ActorScope): Promise<Team[]> {
  return findTeams(db, actor, {});
}

export async function listTeamPage(
  { db, actor }: ActorScope,
  filter: TeamFilter,
): Promise<TeamPage> {
  const { limit } = filter;
  const rows = await findTeams(db, actor, { ...filter, limit: limit && limit + 1 });
  const items = rows.slice(0, limit);
  return { items, more: rows.length > items.length };
}

export async function getTeam({ db, actor }: ActorScope, teamId: string): Promise<Team> {
  return reachable(await findTeam(db, actor.orgId, teamId));
}

export function createTeams({ db }: Scope, orgId: string, names: string[]) {
  return insertTeams(db, orgId, names);
}

export async function createTeam(scope: Scope, orgId: string, name: string): Promise<string> {
  const [team] = await createTeams(scope, orgId, [name]);
  return reachable(team).id;
}

/** Sets or clears each team's lead, and updates the roles of the new and the previous leads. */
export async function appointLeads(scope: Scope, leads: TeamLead[]): Promise<void> {
  const teams = await saveLeads(scope.db, leads);
  const userIds = teams
    .flatMap(({ leadId, previousLeadId }) => [leadId, previousLeadId])
    .filter((userId) => userId !== null);
  await syncRoles(scope, userIds);
}

export function appointLead(scope: Scope, teamId: string, leadId: string | null): Promise<void> {
  return appointLeads(scope, [{ teamId, leadId }]);
}

export function setSharing({ db, now }: Scope, teamId: string, shares: boolean): Promise<void> {
  return saveSharing(db, teamId, shares, new Date(now));
}
