import type { CalendarDate } from '@standup/domain/calendar-date';
import { type Expression, sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { anyOf, matchSelectedIds } from '../../db/expressions.ts';
import { sharedPlanDates } from './shared-plan-store.ts';

/** Everyone in an organisation, or at some of its locations. */
export interface LocationCoverage {
  orgId: string;
  /** By default every location. A null element matches the users without one. */
  locationIds?: (string | null)[];
}

export function isInLocations(
  locationId: Expression<string | null>,
  { locationIds }: LocationCoverage,
) {
  if (!locationIds) return sql.lit(true);
  const isListed = sql<boolean>`${locationId} = ${anyOf(locationIds)}`;
  return locationIds.includes(null)
    ? sql<boolean>`(${isListed} or ${locationId} is null)`
    : isListed;
}

/** Excludes users whose last day has closed, because no edit to the organisation affects them. */
function selectOpenStandings(db: Db, coverage: LocationCoverage) {
  const standings = db
    .selectFrom('standings')
    .where('org_id', '=', coverage.orgId)
    .where('next_close_at', 'is not', null);
  if (!coverage.locationIds) return standings;
  const coveredIds = db
    .selectFrom('users')
    .select('id')
    .where((eb) => isInLocations(eb.ref('location_id'), coverage));
  return standings.where('user_id', 'in', coveredIds);
}

/** Any one covered user of each schedule key. */
export async function findRepresentativeIds(db: Db, coverage: LocationCoverage): Promise<string[]> {
  const rows = await selectOpenStandings(db, coverage)
    .select(sql<string>`(array_agg(user_id))[1]`.as('id'))
    .groupBy('schedule_key')
    .execute();
  return rows.map(({ id }) => id);
}

export async function findUserIdsWithSharedPlan(
  db: Db,
  coverage: LocationCoverage,
  date: CalendarDate,
): Promise<string[]> {
  const rows = await selectOpenStandings(db, coverage)
    .select('user_id')
    .where((eb) => eb.exists(sharedPlanDates.where('date', '=', date)))
    .execute();
  return rows.map((row) => row.user_id);
}

export async function findUserIdsByScheduleKey(
  db: Db,
  orgId: string,
  scheduleKeys: string[],
): Promise<string[]> {
  if (scheduleKeys.length === 0) return [];
  const rows = await selectOpenStandings(db, { orgId })
    .select('user_id')
    .where('schedule_key', '=', anyOf(scheduleKeys))
    .execute();
  return rows.map((row) => row.user_id);
}

/** The deactivated users who still have an open work date. */
export async function findDeactivatedUserIds(db: Db, orgId: string): Promise<string[]> {
  const deactivatedIds = db
    .selectFrom('users')
    .select('id')
    .where('org_id', '=', orgId)
    .where('active', '=', false);
  const rows = await selectOpenStandings(db, { orgId })
    .select('user_id')
    .where('user_id', '=', matchSelectedIds(deactivatedIds))
    .execute();
  return rows.map((row) => row.user_id);
}

/** Those of `userIds` with unwritten records: due for the sweep, past their last day or with a shared plan. */
export async function findUnsettledUserIds(
  db: Db,
  userIds: string[],
  now: Date,
): Promise<string[]> {
  const rows = await db
    .selectFrom('standings')
    .select('user_id')
    .where('user_id', '=', anyOf(userIds))
    .where((eb) =>
      eb('next_close_at', 'is', null).or('next_close_at', '<=', now).or(eb.exists(sharedPlanDates)),
    )
    .execute();
  return rows.map((row) => row.user_id);
}

/** Makes the reminder sweep check every user again, and gives later settlements new schedule keys. */
export async function incrementOrganisationRevision(db: Db, orgId: string): Promise<void> {
  await db
    .updateTable('organisations')
    .set((eb) => ({ schedule_revision: eb('schedule_revision', '+', 1) }))
    .where('id', '=', orgId)
    .execute();
}
