import type { PeopleMove, Person, PersonFields } from '@standup/contract/people';
import type { ActorScope } from '../../http/context.ts';
import { describeFieldChanges } from '../audit/field-changes.ts';
import type { AuditEvent } from '../audit/service.ts';
import { getLocation } from '../locations/service.ts';
import { getTeam } from '../teams/service.ts';

const ADDRESS_LABELS = { email: 'email address', phone: 'phone number' };
const DETAIL_LABELS = {
  name: 'name',
  role: 'role',
  employeeId: 'employee ID',
  startDate: 'start date',
  lastDay: 'last day',
};

export function listEditEvents(person: Person, changes: Partial<PersonFields>): AuditEvent[] {
  const createEvents = (action: AuditEvent['action'], summaries: string[]) =>
    summaries.map((summary) => ({ action, summary, subjectId: person.id }));
  const detailChanges = describeFieldChanges(person.name, DETAIL_LABELS, person, changes);
  const addressChanges = describeFieldChanges(person.name, ADDRESS_LABELS, person, changes);
  return [
    ...createEvents('person.updated', detailChanges),
    ...createEvents('person.address_changed', addressChanges),
  ];
}

/** Rejects with 404 if `teamId` or `locationId` is not the organisation's. */
export async function listMoveEvents(
  scope: ActorScope,
  people: Pick<Person, 'id' | 'name'>[],
  { teamId, locationId }: Omit<PeopleMove, 'userIds'>,
): Promise<AuditEvent[]> {
  const destinations: string[] = [];
  if (teamId) destinations.push(`the team ${(await getTeam(scope, teamId)).name}`);
  if (teamId === null) destinations.push('no team');
  if (locationId) destinations.push(`the location ${(await getLocation(scope, locationId)).name}`);
  if (locationId === null) destinations.push('no location');

  return people.flatMap(({ id, name }) =>
    destinations.map((destination) => ({
      action: 'person.moved' as const,
      summary: `Moved ${name} to ${destination}`,
      subjectId: id,
    })),
  );
}
