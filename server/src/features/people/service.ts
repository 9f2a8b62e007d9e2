import { randomUUID } from 'node:crypto';
import type { WeeklyShift } from '@standup/domain/shift';
import { localDateAt } from '@standup/domain/zone';
import { transact } from '../../db/transaction.ts';
import type { Scope } from '../../services.ts';
import { enrol } from '../attendance/service.ts';
import { saveShifts } from '../shifts/service.ts';
import { findZones, insertPeople, type NewPerson } from './store.ts';

/** Creates accounts, and returns the people with their new ids. */
export function addPeople<Person extends NewPerson & { shifts: WeeklyShift[] }>(
  outer: Scope,
  orgId: string,
  people: Person[],
): Promise<(Person & { id: string })[]> {
  return transact(outer, async (scope) => {
    const { timezone, locations } = await findZones(scope.db, orgId);
    const added = people.map((person) => {
      const zone = locations.find(({ id }) => id === person.locationId)?.timezone ?? timezone;
      return { ...person, id: randomUUID(), createdOn: localDateAt(zone, scope.now) };
    });
    await insertPeople(scope.db, orgId, added);
    await saveShifts(scope, added);
    await enrol(
      scope,
      added.map(({ id }) => id),
    );
    return added;
  });
}
