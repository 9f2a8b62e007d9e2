import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

export interface NewLocation {
  name: string;
  timezone: string;
  holidayCountry?: string | null;
  holidayRegion?: string | null;
}

export function insertLocation(
  db: Db,
  orgId: string,
  { name, timezone, holidayCountry, holidayRegion }: NewLocation,
) {
  return db
    .insertInto('locations')
    .values({
      org_id: orgId,
      name,
      timezone,
      holiday_country: holidayCountry,
      holiday_region: holidayRegion,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
}

function selectLocations(db: Db, orgId: string) {
  return db
    .selectFrom('locations')
    .select([
      'id',
      'name',
      'timezone',
      'holiday_country as holidayCountry',
      'holiday_region as holidayRegion',
      sql<number>`(select count(*) from users where location_id = locations.id and active)`.as(
        'memberCount',
      ),
    ])
    .where('org_id', '=', orgId);
}

export function findLocations(db: Db, orgId: string) {
  return selectLocations(db, orgId)
    .orderBy(sql`lower(name)`)
    .execute();
}

export function findLocation(db: Db, orgId: string, locationId: string) {
  return selectLocations(db, orgId).where('id', '=', locationId).executeTakeFirst();
}

export async function saveLocation(
  db: Db,
  locationId: string,
  { name, timezone, holidayCountry, holidayRegion }: NewLocation,
): Promise<void> {
  await db
    .updateTable('locations')
    .set({ name, timezone, holiday_country: holidayCountry, holiday_region: holidayRegion })
    .where('id', '=', locationId)
    .execute();
}

export async function deleteLocation(db: Db, locationId: string): Promise<void> {
  await db.deleteFrom('locations').where('id', '=', locationId).execute();
}
