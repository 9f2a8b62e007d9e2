import type { Location, LocationFields } from '@standup/contract/locations';
import type { ScheduleChange } from '@standup/contract/organisation';
import { getChangedFields } from '@standup/domain/changed-fields';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { changeOrganisationSchedules } from '../attendance/schedule-edit-service.ts';
import { describeFieldChanges } from '../audit/field-changes.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { loadProviderHolidays } from '../holidays/service.ts';
import { rethrowDuplicateError, rethrowInUseError } from '../organisation/constraint-errors.ts';
import { withOrganisationLock } from '../organisation/lock.ts';
import {
  assertRegionalSettings,
  hasRegionalChange,
  REGIONAL_LABELS,
} from '../organisation/regional-settings.ts';
import {
  deleteLocation,
  findLocation,
  insertLocation,
  type NewLocation,
  saveLocation,
} from './store.ts';

const AUDIT_LABELS = { name: 'name', ...REGIONAL_LABELS };

export async function getLocation(
  { db, actor }: ActorScope,
  locationId: string,
): Promise<Location> {
  return reachable(await findLocation(db, actor.orgId, locationId));
}

/** Inserts a location and loads its holidays. The caller records any audit event. */
export async function createLocation(
  scope: Scope,
  orgId: string,
  location: NewLocation,
): Promise<string> {
  await assertRegionalSettings(location);
  const { id } = await insertLocation(scope.db, orgId, location).catch(rethrowDuplicateError);
  if (location.holidayCountry) await loadProviderHolidays(scope, orgId);
  return id;
}

export function createLocationAsAdmin(outerScope: ActorScope, fields: LocationFields) {
  return withOrganisationLock(outerScope, async (scope) => {
    const id = await createLocation(scope, scope.actor.orgId, fields);
    const summary = `Added the location ${fields.name} in ${fields.timezone}`;
    await recordAuditEvents(scope, { action: 'location.created', summary });
    return { id, name: fields.name };
  });
}

export function updateLocation(
  outerScope: ActorScope,
  locationId: string,
  input: Partial<LocationFields>,
): Promise<ScheduleChange> {
  return withOrganisationLock(outerScope, async (scope) => {
    const location = await getLocation(scope, locationId);
    const changes = getChangedFields<LocationFields>(location, input);
    const updatedLocation = { ...location, ...changes };
    await assertRegionalSettings(updatedLocation);

    for (const summary of describeFieldChanges(location.name, AUDIT_LABELS, location, changes)) {
      await recordAuditEvents(scope, { action: 'location.updated', summary });
    }
    const { orgId } = scope.actor;
    const saveChanges = () =>
      saveLocation(scope.db, locationId, updatedLocation).catch(rethrowDuplicateError);
    if (!hasRegionalChange(changes)) {
      await saveChanges();
      return { appliesFrom: null };
    }
    return changeOrganisationSchedules(scope, { orgId, locationIds: [locationId] }, async () => {
      await saveChanges();
      await loadProviderHolidays(scope, orgId);
    });
  });
}

export function removeLocation(outerScope: ActorScope, locationId: string): Promise<void> {
  return withOrganisationLock(outerScope, async (scope) => {
    const { name } = await getLocation(scope, locationId);
    await deleteLocation(scope.db, locationId).catch((error) => rethrowInUseError(error, name));
    await recordAuditEvents(scope, {
      action: 'location.deleted',
      summary: `Deleted the location ${name}`,
    });
  });
}
