import { OVERNIGHT_END_MESSAGE } from '@standup/contract/shifts';
import { isAllowedShift, type WeeklyShift } from '@standup/domain/shift';
import { invalidField } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import {
  changeOrganisationSchedules,
  changeSchedules,
  recordOpenLastDays,
} from '../attendance/schedule-edit-service.ts';
import { withAllUsersLocked } from '../attendance/service.ts';
import {
  insertPattern,
  saveOrganisationPattern,
  saveUserPattern,
  type ShiftPattern,
} from './store.ts';

export type { ShiftPattern };

export async function createShiftPattern(
  { db }: Scope,
  orgId: string,
  shifts: WeeklyShift[],
): Promise<ShiftPattern> {
  if (!shifts.every(isAllowedShift)) throw invalidField('shifts', OVERNIGHT_END_MESSAGE);
  return insertPattern(db, orgId, shifts);
}

export function setUserShifts(
  outer: Scope,
  orgId: string,
  userIds: string[],
  shifts: WeeklyShift[],
) {
  return changeSchedules(outer, userIds, async (scope) =>
    saveUserPattern(scope.db, userIds, await createShiftPattern(scope, orgId, shifts)),
  );
}

export function setOrganisationShifts(outer: Scope, orgId: string, shifts: WeeklyShift[]) {
  return withAllUsersLocked(outer, orgId, async (scope) => {
    // A deactivated user cannot post, so a new shift on their last day would become an absence.
    await recordOpenLastDays(scope, orgId);
    return changeOrganisationSchedules(scope, { orgId }, async () =>
      saveOrganisationPattern(scope.db, orgId, await createShiftPattern(scope, orgId, shifts)),
    );
  });
}
