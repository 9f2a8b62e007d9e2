import type { CalendarDate } from '@standup/domain/calendar-date';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { isInLocations, type LocationCoverage } from '../attendance/schedule-edit-store.ts';

/** The users that a calendar record covers. An omitted filter matches every user. */
export interface Coverage extends LocationCoverage {
  teamId?: string;
}

export function findCalendarSettings(db: Db, orgId: string) {
  const columns = [
    'name',
    'timezone',
    'holiday_country as country',
    'holiday_region as region',
  ] as const;
  const locations = db
    .selectFrom('locations')
    .select(['id', ...columns])
    .where('org_id', '=', orgId)
    .orderBy('name');
  return db
    .selectFrom('organisations')
    .select([
      ...columns,
      'locked_through as lockedThrough',
      jsonArrayFrom(locations).as('locations'),
    ])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
}

function selectFromCoveredUsers(db: Db, coverage: Coverage) {
  const users = db
    .selectFrom('users')
    .where('users.org_id', '=', coverage.orgId)
    .where((eb) => isInLocations(eb.ref('location_id'), coverage));
  return coverage.teamId ? users.where('team_id', '=', coverage.teamId) : users;
}

/** The covered users whose attendance is still being recorded. */
export async function findCoveredUserIds(db: Db, coverage: Coverage): Promise<string[]> {
  const rows = await selectFromCoveredUsers(db, coverage)
    .innerJoin('standings', 'standings.user_id', 'users.id')
    .select('id')
    .where('next_close_at', 'is not', null)
    .execute();
  return rows.map(({ id }) => id);
}

/** Looks for one user at each location and one without a location, instead of reading every user. */
export async function findUsedLocationIds(db: Db, coverage: Coverage) {
  const firstUser = selectFromCoveredUsers(db, coverage)
    .select('location_id')
    .where('active', '=', true)
    .limit(1);
  const atLocation = firstUser.where('location_id', '=', sql.ref<string>('locations.id'));
  const withoutLocation = firstUser.where('location_id', 'is', null);
  const rows = await db
    .selectFrom('locations')
    .crossJoinLateral(atLocation.as('first_user'))
    .select('first_user.location_id')
    .where('locations.org_id', '=', coverage.orgId)
    .unionAll(db.selectFrom(withoutLocation.as('first_user')).select('location_id'))
    .execute();
  return rows.map((row) => row.location_id);
}

/** Matches the location in the day record, so it includes users who have since moved or left. */
export function findExcusableDays(db: Db, coverage: Omit<Coverage, 'teamId'>, date: CalendarDate) {
  return db
    .selectFrom('users')
    .innerJoin('day_records', 'day_records.user_id', 'users.id')
    .select(['users.id as userId', 'day_records.status'])
    .where('users.org_id', '=', coverage.orgId)
    .where('day_records.date', '=', date)
    .where('day_records.status', 'in', ['absent', 'leave', 'pending'])
    .where((eb) => isInLocations(eb.ref('day_records.location_id'), coverage))
    .execute();
}
