import type { Scope } from '../../services.ts';
import { requireTimeZone } from '../schedules/service.ts';
import { insertOrganisation, type NewOrganisation } from './store.ts';

export async function createOrganisation(
  { db, now }: Scope,
  organisation: NewOrganisation,
): Promise<string> {
  requireTimeZone(organisation.timezone);
  return (await insertOrganisation(db, organisation, new Date(now))).id;
}
