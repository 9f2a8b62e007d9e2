import type { Scope } from '../../services.ts';
import { requireTimeZone } from '../schedules/service.ts';
import { insertLocation, type NewLocation } from './store.ts';

export async function createLocation(
  { db }: Scope,
  orgId: string,
  location: NewLocation,
): Promise<string> {
  requireTimeZone(location.timezone);
  return (await insertLocation(db, orgId, location)).id;
}
