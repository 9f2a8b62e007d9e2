import type { PersonFields } from '@standup/contract/people';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Role } from '@standup/domain/vocabulary';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { buildBulkInsert } from '../../db/bulk-insert.ts';
import type { Db } from '../../db/database.ts';
import { anyOf } from '../../db/expressions.ts';
import type { ShiftPattern } from '../shifts/store.ts';

export interface NewPerson {
  name: string;
  email?: string | null;
  /** E.164. */
  phone?: string | null;
  role: Role;
  teamId?: string | null;
  locationId?: string | null;
  employeeId?: string | null;
  startDate?: CalendarDate;
}

const COLUMNS = [
  'id',
  'org_id',
  'team_id',
  'location_id',
  'name',
  'email',
  'phone',
  'employee_id',
  'role',
  'start_date',
  'created_on',
  'shift_pattern_id',
  'has_shift',
] as const;

export function findZones(db: Db, orgId: string) {
  return db
    .selectFrom('organisations')
    .select([
      'timezone',
      jsonArrayFrom(
        db.selectFrom('locations').select(['id', 'timezone']).where('org_id', '=', orgId),
      ).as('locations'),
    ])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

export async function insertPeople(
  db: Db,
  orgId: string,
  people: (NewPerson & { id: string; createdOn: CalendarDate; shiftPattern: ShiftPattern })[],
): Promise<void> {
  const rows = people.map((person) => ({
    id: person.id,
    org_id: orgId,
    team_id: person.teamId,
    location_id: person.locationId,
    name: person.name,
    email: person.email?.toLowerCase(),
    phone: person.phone,
    employee_id: person.employeeId,
    role: person.role,
    start_date: person.startDate ?? person.createdOn,
    created_on: person.createdOn,
    shift_pattern_id: person.shiftPattern.id,
    has_shift: person.shiftPattern.hasShift,
  }));
  await buildBulkInsert(db, 'users', COLUMNS, rows).execute();
}

export async function updateRolesFromLeadership(db: Db, userIds: string[]): Promise<void> {
  await db
    .updateTable('users')
    .set({
      role: sql`case when exists (select from teams where lead_id = users.id)
        then 'lead'::role else 'member'::role end`,
    })
    .where('id', '=', anyOf(userIds))
    .where('role', '<>', 'admin')
    .execute();
}

export async function updatePeople(
  db: Db,
  userIds: string[],
  changes: Partial<PersonFields> & { active?: boolean },
): Promise<void> {
  await db
    .updateTable('users')
    .set({
      name: changes.name,
      email: changes.email,
      phone: changes.phone,
      role: changes.role,
      active: changes.active,
      team_id: changes.teamId,
      location_id: changes.locationId,
      employee_id: changes.employeeId,
      start_date: changes.startDate,
      last_day: changes.lastDay,
    })
    .where('id', '=', anyOf(userIds))
    .execute();
}

/** The holiday country of `locationId`, or of the organisation when `locationId` is null. */
export async function findCountry(db: Db, orgId: string, locationId: string | null) {
  const query = locationId
    ? db.selectFrom('locations').select('holiday_country').where('id', '=', locationId)
    : db.selectFrom('organisations').select('holiday_country').where('id', '=', orgId);
  return (await query.executeTakeFirstOrThrow()).holiday_country;
}
