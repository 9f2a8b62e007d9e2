import { OVERNIGHT_END_MESSAGE } from '@standup/contract/shifts';
import { isAllowedShift } from '@standup/domain/shift';
import { invalidField } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { changeSchedules } from '../attendance/service.ts';
import { syncShiftFlags } from '../people/derived-fields.ts';
import { type PersonShifts, replaceShifts } from './store.ts';

/** Bypasses `changeSchedules`, so use it directly only for people without day records. */
export async function saveShifts(scope: Scope, people: PersonShifts[]): Promise<void> {
  if (!people.every(({ shifts }) => shifts.every(isAllowedShift))) {
    throw invalidField('shifts', OVERNIGHT_END_MESSAGE);
  }
  const userIds = people.map(({ id }) => id);
  await replaceShifts(scope.db, people);
  await syncShiftFlags(scope, userIds);
}

export function setShifts(outer: Scope, people: PersonShifts[]) {
  const userIds = people.map(({ id }) => id);
  return changeSchedules(outer, userIds, (scope) => saveShifts(scope, people));
}
