import type { TeamFields } from '@standup/contract/teams';
import type { ActorScope } from '../../http/context.ts';
import { invalidField } from '../../refusal.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { rethrowDuplicateError, rethrowInUseError } from '../organisation/constraint-errors.ts';
import { withOrganisationLock } from '../organisation/lock.ts';
import { getPerson } from '../people/directory-service.ts';
import { appointLead, createTeam, getTeam } from './service.ts';
import { deleteTeam, saveTeamName } from './store.ts';

/** Sets or clears a team's lead and audits it. Call it inside `withOrganisationLock`. */
export async function changeLead(
  scope: ActorScope,
  teamId: string,
  leadId: string | null,
): Promise<void> {
  const { name: teamName, lead: previousLead } = await getTeam(scope, teamId);
  if ((previousLead?.id ?? null) === leadId) return;
  const lead = leadId ? await getPerson(scope, leadId) : null;
  if (lead && !lead.active) throw invalidField('leadId', `${lead.name} is deactivated`);

  await appointLead(scope, teamId, leadId);
  if (previousLead) {
    const summary = `Removed ${previousLead.name} as lead of ${teamName}`;
    await recordAuditEvents(scope, {
      action: 'team.lead_removed',
      summary,
      subjectId: previousLead.id,
    });
  }
  if (lead) {
    const summary = `Made ${lead.name} lead of ${teamName}`;
    await recordAuditEvents(scope, { action: 'team.lead_appointed', summary, subjectId: lead.id });
  }
}

export function createTeamAsAdmin(outerScope: ActorScope, { name, leadId = null }: TeamFields) {
  return withOrganisationLock(outerScope, async (scope) => {
    const id = await createTeam(scope, scope.actor.orgId, name).catch(rethrowDuplicateError);
    await recordAuditEvents(scope, { action: 'team.created', summary: `Created the team ${name}` });
    await changeLead(scope, id, leadId);
    return { id, name };
  });
}

export function updateTeam(
  outerScope: ActorScope,
  teamId: string,
  { name, leadId }: Partial<TeamFields>,
): Promise<void> {
  return withOrganisationLock(outerScope, async (scope) => {
    const team = await getTeam(scope, teamId);
    if (name !== undefined && name !== team.name) {
      await saveTeamName(scope.db, teamId, name).catch(rethrowDuplicateError);
      const summary = `Renamed the team ${team.name} to ${name}`;
      await recordAuditEvents(scope, { action: 'team.renamed', summary });
    }
    if (leadId !== undefined) await changeLead(scope, teamId, leadId);
  });
}

export function removeTeam(outerScope: ActorScope, teamId: string): Promise<void> {
  return withOrganisationLock(outerScope, async (scope) => {
    const { name } = await getTeam(scope, teamId);
    await changeLead(scope, teamId, null);
    await deleteTeam(scope.db, teamId).catch((error) => rethrowInUseError(error, name));
    await recordAuditEvents(scope, { action: 'team.deleted', summary: `Deleted the team ${name}` });
  });
}
