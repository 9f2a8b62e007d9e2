import type { Person, PersonFields } from '@standup/contract/people';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { ActorScope } from '../../http/context.ts';
import { invalidField, Refusal } from '../../refusal.ts';
import { isSoleAdmin } from '../attendance/editor.ts';
import { getLocation } from '../locations/service.ts';
import { getTeam } from '../teams/service.ts';
import { normalisePhone } from './addresses.ts';
import { findCountry } from './store.ts';

/** Runs the checks that need the database or the whole record, and converts `phone` to E.164. */
export async function validatePerson<Fields extends Partial<PersonFields>>(
  scope: ActorScope,
  fields: Fields,
): Promise<Fields> {
  if (fields.teamId) await getTeam(scope, fields.teamId);
  if (fields.locationId) await getLocation(scope, fields.locationId);
  if (!fields.email && !fields.phone) {
    throw invalidField('email', 'Enter an email address or a phone number');
  }
  if (!fields.phone) return fields;

  const country = await findCountry(scope.db, scope.actor.orgId, fields.locationId ?? null);
  const phone = normalisePhone(fields.phone, country);
  if (!phone) throw invalidField('phone', 'Enter the whole number, starting with its country code');
  return { ...fields, phone };
}

export function assertDateOrder(startDate: CalendarDate, lastDay: CalendarDate | null): void {
  if (lastDay !== null && lastDay < startDate) {
    throw invalidField('lastDay', 'The last day cannot be before the start date');
  }
}

/** A deactivated person cannot post, so a later `lastDay` would record absences. */
export function assertEmploymentEnded(lastDay: CalendarDate | null, today: CalendarDate): void {
  if (lastDay === null || lastDay > today) {
    throw invalidField('lastDay', 'A deactivated person needs a last day of today or earlier');
  }
}

/** Call it inside `withOrganisationLock`, or two admins could remove each other concurrently. */
export async function assertNotLastAdmin(scope: ActorScope, person: Person): Promise<void> {
  if (!(await isSoleAdmin(scope, person))) return;
  const message = `${person.name} is the last admin. Make someone else an admin first.`;
  throw new Refusal(409, 'LAST_ADMIN', message);
}
