import { randomUUID } from 'node:crypto';
import type { WeeklyShift } from '@standup/domain/shift';
import { localDateAt } from '@standup/domain/zone';
import { transact } from '../../db/transaction.ts';
import type { Scope } from '../../services.ts';
import { enrolUsers } from '../attendance/service.ts';
import { createShiftPattern, type ShiftPattern } from '../shifts/service.ts';
import { findZones, insertPeople, type NewPerson } from './store.ts';

/** Creates accounts, and returns the people with their new ids. */
export function addPeople<Person extends NewPerson & { shifts: WeeklyShift[] }>(
  outer: Scope,
  orgId: string,
  people: Person[],
): Promise<(Person & { id: string })[]> {
  return transact(outer, async (scope) => {
    const { timezone, locations } = await findZones(scope.db, orgId);
    const patternsByShifts = new Map<string, ShiftPattern>();
    const added = [];
    for (const person of people) {
      const shiftsJson = JSON.stringify(person.shifts);
      const shiftPattern =
        patternsByShifts.get(shiftsJson) ?? (await createShiftPattern(scope, orgId, person.shifts));
      patternsByShifts.set(shiftsJson, shiftPattern);
      const zone = locations.find(({ id }) => id === person.locationId)?.timezone ?? timezone;
      const createdOn = localDateAt(zone, scope.now);
      added.push({ ...person, id: randomUUID(), createdOn, shiftPattern });
    }
    await insertPeople(scope.db, orgId, added);
    const userIds = added.map(({ id }) => id);
    await enrolUsers(scope, orgId, userIds);
    return added;
  });
}
