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
