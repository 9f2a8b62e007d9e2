import type { Team } from '@standup/contract/teams';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { syncRoles } from '../people/roles.ts';
import { findTeam, findTeams, insertTeam, saveLead, saveSharing } from './store.ts';

export function listTeams({ db, actor }: ActorScope): Promise<Team[]> {
  return findTeams(db, actor.orgId, actor.role === 'admin' ? undefined : actor.id);
}

export async function getTeam({ db, actor }: ActorScope, teamId: string): Promise<Team> {
  return reachable(await findTeam(db, actor.orgId, teamId));
}

export async function createTeam({ db }: Scope, orgId: string, name: string): Promise<string> {
  return (await insertTeam(db, orgId, name)).id;
}

/** Sets or clears a team's lead, and updates the roles of the new and the previous lead. */
export async function appointLead(
  scope: Scope,
  teamId: string,
  leadId: string | null,
): Promise<void> {
  const { previousLeadId } = await saveLead(scope.db, teamId, leadId);
  const userIds = [leadId, previousLeadId].filter((userId) => userId !== null);
  await syncRoles(scope, userIds);
}

export function setSharing({ db }: Scope, teamId: string, shares: boolean): Promise<void> {
  return saveSharing(db, teamId, shares);
}
