import type { PeopleFilter } from '@standup/contract/people';
import type { Viewer } from '@standup/domain/permissions';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { anyOf, countAll } from '../../db/expressions.ts';
import { containsWords } from './text-search.ts';

/** A condition on `users`: the last day has closed in the person's own time zone. */
export const isPastLastDay = sql<boolean>`last_day is not null
  and last_day <= (select closed_through from standings where user_id = users.id)`;

function selectSummaries(db: Db, orgId: string) {
  return db
    .selectFrom('users')
    .select((eb) => [
      'users.id',
      'users.name',
      'users.email',
      'users.role',
      'users.active',
      'users.has_shift as hasShift',
      jsonObjectFrom(
        eb
          .selectFrom('teams')
          .select(['teams.id', 'teams.name'])
          .whereRef('teams.id', '=', 'users.team_id'),
      ).as('team'),
      jsonObjectFrom(
        eb
          .selectFrom('locations')
          .select(['locations.id', 'locations.name'])
          .whereRef('locations.id', '=', 'users.location_id'),
      ).as('location'),
    ])
    .where('users.org_id', '=', orgId);
}

/** A phone number also matches without its punctuation and its leading zeros. */
function matchesSearch(search: string) {
  const asText = containsWords('users.search_text', search);
  const digits = search.replace(/[\s().+-]/g, '').replace(/^0+/, '');
  if (!/^\d{6,}$/.test(digits)) return asText;
  return sql<boolean>`(${asText} or ${containsWords('users.search_text', digits)})`;
}

export function findPeople(db: Db, viewer: Viewer, filter: PeopleFilter, limit: number) {
  const { search, status, role, teamId, locationId, missing, after } = filter;
  let query = selectSummaries(db, viewer.orgId).where('active', '=', status !== 'deactivated');
  if (viewer.role !== 'admin') {
    query = query.where((eb) =>
      eb('id', '=', viewer.id).or('team_id', '=', anyOf(viewer.ledTeamIds)),
    );
  }
  if (status === 'past-last-day') query = query.where(isPastLastDay);
  if (search) query = query.where(matchesSearch(search));
  if (role) query = query.where('role', '=', role);
  if (teamId) query = query.where('team_id', '=', teamId);
  if (locationId) query = query.where('location_id', '=', locationId);
  if (missing === 'team') query = query.where('team_id', 'is', null);
  if (missing === 'shift') query = query.where('has_shift', '=', false);
  if (after) {
    const cursorKey = db
      .selectFrom('users')
      .select('sort_key')
      .where('id', '=', after)
      .where('org_id', '=', viewer.orgId);
    query = query.where(sql<boolean>`(sort_key, id) > (${cursorKey}, ${after})`);
  }
  return query.orderBy('sort_key').orderBy('users.id').limit(limit).execute();
}

export function findPerson(db: Db, orgId: string, userId: string) {
  return selectSummaries(db, orgId)
    .select([
      'phone',
      'employee_id as employeeId',
      jsonArrayFrom(
        db.selectFrom('teams').select(['id', 'name']).where('lead_id', '=', userId).orderBy('name'),
      ).as('ledTeams'),
    ])
    .where('id', '=', userId)
    .executeTakeFirst();
}

/** An omitted property matches everybody. */
export interface PeopleSelector {
  userIds?: string[];
  teamId?: string;
  locationId?: string;
}

export function findActivePeople(db: Db, orgId: string, selector: PeopleSelector) {
  const { userIds, teamId, locationId } = selector;
  let query = db
    .selectFrom('users')
    .select(['id', 'name', 'team_id as teamId', 'location_id as locationId'])
    .where('org_id', '=', orgId)
    .where('active', '=', true);
  if (userIds) query = query.where('id', '=', anyOf(userIds));
  if (teamId) query = query.where('team_id', '=', teamId);
  if (locationId) query = query.where('location_id', '=', locationId);
  return query.execute();
}

export async function findActiveCount(db: Db, orgId: string): Promise<number> {
  const { count } = await db
    .selectFrom('users')
    .select(countAll.as('count'))
    .where('org_id', '=', orgId)
    .where('active', '=', true)
    .executeTakeFirstOrThrow();
  return count;
}
