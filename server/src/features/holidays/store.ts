import type { NewHoliday } from '@standup/contract/holidays';
import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import type { InferResult, NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { buildBulkInsert } from '../../db/bulk-insert.ts';
import type { Db } from '../../db/database.ts';

export interface ProviderHoliday {
  orgId: string;
  country: string;
  region: string | null;
  date: CalendarDate;
  name: string;
}

const selectHolidays = (db: Db, orgId: string) =>
  db
    .selectFrom('holidays')
    .select(['id', 'date', 'name', 'source', 'country', 'region', 'observed'])
    .select('location_id as locationId')
    .where('org_id', '=', orgId);
export type HolidayRow = InferResult<ReturnType<typeof selectHolidays>>[number];

export function findHoliday(db: Db, orgId: string, id: string) {
  return selectHolidays(db, orgId).where('id', '=', id).executeTakeFirst();
}

export function findHolidays(db: Db, orgId: string, { from, to }: DateRange) {
  return selectHolidays(db, orgId)
    .where((eb) => eb.between('date', from, to))
    .orderBy('date')
    .orderBy('name')
    .execute();
}

/** The holiday calendars selected in `orgId`, or in every organisation, with their stored dates. */
export function findSelectedCalendars(db: Db, storedFrom: CalendarDate, orgId?: string) {
  const columns = ['timezone', 'holiday_country as country', 'holiday_region as region'] as const;
  const selections = db
    .selectFrom('organisations')
    .select(['id as orgId', ...columns])
    .union(db.selectFrom('locations').select(['org_id as orgId', ...columns]));
  const calendars = db
    .selectFrom(selections.as('calendar'))
    .selectAll('calendar')
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('holidays')
          .select('date')
          .whereRef('holidays.org_id', '=', 'calendar.orgId')
          .whereRef('holidays.country', '=', 'calendar.country')
          .whereRef('holidays.region', 'is not distinct from', 'calendar.region')
          .where('date', '>=', storedFrom),
      ).as('storedHolidays'),
    )
    .where('calendar.country', 'is not', null)
    .$narrowType<{ country: NotNull }>();
  return (orgId ? calendars.where('calendar.orgId', '=', orgId) : calendars).execute();
}

/** Leaves an existing row unchanged, and with it the admin's `observed` choice. */
export async function insertProviderHolidays(db: Db, holidays: ProviderHoliday[]): Promise<void> {
  const columns = ['org_id', 'date', 'name', 'source', 'country', 'region'] as const;
  const rows = holidays.map(({ orgId, ...holiday }) => ({
    ...holiday,
    org_id: orgId,
    source: 'provider' as const,
  }));
  await buildBulkInsert(db, 'holidays', columns, rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** False when the date already has a manual holiday with the same `locationId`. */
export async function insertManualHoliday(
  db: Db,
  orgId: string,
  { id, date, name, locationId }: NewHoliday & { id: string },
): Promise<boolean> {
  const inserted = await db
    .insertInto('holidays')
    .values({ id, date, name, org_id: orgId, location_id: locationId, source: 'manual' })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return inserted !== undefined;
}

export async function updateObserved(db: Db, id: string, observed: boolean): Promise<void> {
  await db.updateTable('holidays').set({ observed }).where('id', '=', id).execute();
}

export async function deleteHoliday(db: Db, id: string): Promise<void> {
  await db.deleteFrom('holidays').where('id', '=', id).execute();
}
