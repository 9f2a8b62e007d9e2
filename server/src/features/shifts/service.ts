import { isAllowedShift, LATEST_OVERNIGHT_END } from '@standup/domain/shift';
import { invalidField } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { changeSchedules } from '../attendance/service.ts';
import { type PersonShifts, replaceShifts } from './store.ts';

/** For people who are not yet enrolled, and so have no history to protect. */
export async function giveFirstShifts({ db }: Scope, people: PersonShifts[]): Promise<void> {
  if (!people.every(({ shifts }) => shifts.every(isAllowedShift))) {
    throw invalidField('shifts', `An overnight shift must end by ${LATEST_OVERNIGHT_END}`);
  }
  await replaceShifts(db, people);
}

export function setShifts(outer: Scope, people: PersonShifts[]) {
  return changeSchedules(
    outer,
    people.map(({ id }) => id),
    (scope) => giveFirstShifts(scope, people),
  );
}
