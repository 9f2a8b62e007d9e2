import type { PeopleMove, Person, PersonFields } from '@standup/contract/people';
import { formatDateText } from '@standup/domain/date-text';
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

function formatDates<Fields extends Partial<PersonFields>>(fields: Fields): Fields {
  const formatted = { ...fields };
  if (fields.startDate) formatted.startDate = formatDateText(fields.startDate);
  if (fields.lastDay) formatted.lastDay = formatDateText(fields.lastDay);
  return formatted;
}

export function listEditEvents(person: Person, changes: Partial<PersonFields>): AuditEvent[] {
  const createEvents = (action: AuditEvent['action'], summaries: string[]) =>
    summaries.map((summary) => ({ action, summary, subjectId: person.id }));
  const detailChanges = describeFieldChanges(
    person.name,
    DETAIL_LABELS,
    formatDates(person),
    formatDates(changes),
  );
  const addressChanges = describeFieldChanges(person.name, ADDRESS_LABELS, person, changes);
  return [
    ...createEvents('person.updated', detailChanges),
    ...createEvents('person.address_changed', addressChanges),
  ];
}

type MovedPerson = { id: string } & Pick<PersonFields, 'name' | 'teamId' | 'locationId'>;

/** Skips people who are already there. Rejects with 404 for another organisation's destination. */
export async function listMoveEvents(
  scope: ActorScope,
  people: MovedPerson[],
  { teamId, locationId }: Omit<PeopleMove, 'userIds'>,
): Promise<AuditEvent[]> {
  const teamText = teamId ? `the team ${(await getTeam(scope, teamId)).name}` : 'no team';
  const locationText = locationId
    ? `the location ${(await getLocation(scope, locationId)).name}`
    : 'no location';

  return people.flatMap((person) => {
    const destinations = [];
    if (teamId !== undefined && teamId !== person.teamId) destinations.push(teamText);
    if (locationId !== undefined && locationId !== person.locationId)
      destinations.push(locationText);
    return destinations.map((destination) => ({
      action: 'person.moved' as const,
      summary: `Moved ${person.name} to ${destination}`,
      subjectId: person.id,
    }));
  });
}
