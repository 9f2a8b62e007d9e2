import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { type Params, prepared } from '../../db/prepared.ts';
import { selectUpdateDetails } from '../updates/detail-store.ts';

export const findFeedContext = prepared(
  (db, params: Params<{ teamId: string; viewerId: string }>) =>
    db
      .selectFrom(['teams', 'users'])
      .innerJoin('organisations', 'organisations.id', 'users.org_id')
      .leftJoin('locations', 'locations.id', 'users.location_id')
      .select((eb) => [
        'teams.shares',
        eb.fn.coalesce('locations.timezone', 'organisations.timezone').as('viewerZone'),
      ])
      .where('teams.id', '=', params.teamId)
      .where('users.id', '=', params.viewerId),
);

const lastClosedDate = sql<CalendarDate>`(
  select closed_through from standings where user_id = updates.user_id)`;

/** A team's updates of `date`, and those in the range whose date the sweep has not closed. */
export const findFeedUpdates = prepared(
  (db, params: Params<DateRange & { teamId: string; date: CalendarDate }>) =>
    selectUpdateDetails(db)
      .where('updates.team_id', '=', params.teamId)
      .where((eb) => eb.between('updates.work_date', params.from, params.to))
      .where((eb) =>
        eb.or([
          eb('updates.work_date', '=', params.date),
          eb('updates.work_date', '>', lastClosedDate),
        ]),
      )
      .orderBy('users.name')
      .orderBy('users.id')
      .orderBy('updates.work_date'),
);

export function lockTeam(db: Db, teamId: string) {
  return db
    .selectFrom('teams')
    .select(['name', 'shares'])
    .where('id', '=', teamId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}
