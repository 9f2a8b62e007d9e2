import type { Person, PersonFields } from '@standup/contract/people';
import type { ActorScope } from '../../http/context.ts';
import { invalidField } from '../../refusal.ts';
import { changeLead } from '../teams/admin-service.ts';

type TeamLeader = Pick<Person, 'id' | 'ledTeams'>;

export async function removeLeadership(scope: ActorScope, person: TeamLeader): Promise<void> {
  for (const team of person.ledTeams) await changeLead(scope, team.id, null);
}

/** Matches leadership to a new `role`: a member leads no team, and a lead at least one. */
export async function syncLeadership(
  scope: ActorScope,
  person: TeamLeader,
  { role, teamId }: Partial<PersonFields>,
): Promise<void> {
  if (role === 'member') await removeLeadership(scope, person);
  if (role === 'lead' && person.ledTeams.length === 0) {
    if (!teamId) throw invalidField('teamId', 'Choose the team that they will lead');
    await changeLead(scope, teamId, person.id);
  }
}
