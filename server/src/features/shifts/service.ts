import { isAllowedShift, LATEST_OVERNIGHT_END } from '@standup/domain/shift';
import { invalidField } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { changeSchedules } from '../attendance/service.ts';
import { syncShiftFlags } from '../people/derived-fields.ts';
import { type PersonShifts, replaceShifts } from './store.ts';

/** Bypasses `changeSchedules`, so use it directly only for people without day records. */
export async function saveShifts(scope: Scope, people: PersonShifts[]): Promise<void> {
  if (!people.every(({ shifts }) => shifts.every(isAllowedShift))) {
    throw invalidField('shifts', `An overnight shift must end by ${LATEST_OVERNIGHT_END}`);
  }
  const userIds = people.map(({ id }) => id);
  await replaceShifts(scope.db, people);
  await syncShiftFlags(scope, userIds);
}

export function setShifts(outer: Scope, people: PersonShifts[]) {
  const userIds = people.map(({ id }) => id);
  return changeSchedules(outer, userIds, (scope) => saveShifts(scope, people));
}
