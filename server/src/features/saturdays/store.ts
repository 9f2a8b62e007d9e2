import type { NewSaturdays, SaturdayAudience, SaturdayPeriod } from '@standup/contract/saturdays';
import type { CalendarDate } from '@standup/domain/calendar-date';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { anyOf, fromExcluded } from '../../db/expressions.ts';

const selectFromSaturdays = (db: Db, orgId: string) =>
  db.selectFrom('working_saturdays').where('working_saturdays.org_id', '=', orgId);

export function findSaturday(db: Db, orgId: string, id: string) {
  return selectFromSaturdays(db, orgId)
    .select(['date', 'location_id as locationId', 'team_id as teamId'])
    .where('id', '=', id)
    .executeTakeFirst();
}

/** The records from `from` on that have exactly this audience. */
export function findAudienceSaturdays(
  db: Db,
  orgId: string,
  { locationId, teamId }: SaturdayAudience,
  from: CalendarDate,
) {
  return selectFromSaturdays(db, orgId)
    .select(['id', 'date'])
    .where('date', '>=', from)
    .where('location_id', 'is not distinct from', locationId)
    .where('team_id', 'is not distinct from', teamId)
    .orderBy('date')
    .execute();
}

interface PageRequest {
  period: SaturdayPeriod;
  today: CalendarDate;
  /** The id of the previous page's last record. */
  after?: string;
  limit: number;
}

const PERIOD_QUERIES = {
  upcoming: { todayOperator: '>=', cursorOperator: '>', direction: 'asc' },
  past: { todayOperator: '<', cursorOperator: '<', direction: 'desc' },
} as const;

export function findSaturdayPage(
  db: Db,
  orgId: string,
  { period, today, after, limit }: PageRequest,
) {
  const { todayOperator, cursorOperator, direction } = PERIOD_QUERIES[period];
  const firstPage = selectFromSaturdays(db, orgId)
    .select(['id', 'date', 'start_time as start', 'end_time as end'])
    .select((eb) => [
      jsonObjectFrom(
        eb.selectFrom('locations').select(['id', 'name']).whereRef('id', '=', 'location_id'),
      ).as('location'),
      jsonObjectFrom(
        eb.selectFrom('teams').select(['id', 'name']).whereRef('id', '=', 'team_id'),
      ).as('team'),
    ])
    .where('date', todayOperator, today)
    .orderBy('date', direction)
    .orderBy('id', direction)
    .limit(limit);
  if (!after) return firstPage.execute();

  const cursor = selectFromSaturdays(db, orgId)
    .select(['date', 'id'])
    .where('id', '=', after)
    .$asTuple('date', 'id');
  return firstPage.where((eb) => eb(eb.refTuple('date', 'id'), cursorOperator, cursor)).execute();
}

/** A date that the audience already has takes the new hours. `dates` must be distinct. */
export async function upsertSaturdays(
  db: Db,
  orgId: string,
  { dates, locationId, teamId, shift }: NewSaturdays,
): Promise<void> {
  const rows = dates.map((date) => ({
    org_id: orgId,
    date,
    location_id: locationId,
    team_id: teamId,
    start_time: shift?.start ?? null,
    end_time: shift?.end ?? null,
  }));
  await db
    .insertInto('working_saturdays')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .constraint('working_saturdays_once')
        .doUpdateSet(fromExcluded(['start_time', 'end_time'])),
    )
    .execute();
}

export async function deleteSaturdays(db: Db, ids: string[]): Promise<void> {
  await db.deleteFrom('working_saturdays').where('id', '=', anyOf(ids)).execute();
}
