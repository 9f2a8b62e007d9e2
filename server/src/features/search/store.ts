import type { SearchRequest } from '@standup/contract/search';
import { leads, type Viewer } from '@standup/domain/permissions';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { anyOf, countAll, matchSelectedIds } from '../../db/expressions.ts';
import { formatPrefixQuery } from './vector.ts';

export interface UpdateFilter extends Omit<SearchRequest, 'q'> {
  terms: string[];
  limit: number;
}

/**
 * This range reads a heap page for each row. Two index-only counts skip it for a lead whose own
 * updates are all in their teams' ranges.
 */
function selectOwnRange(db: Db, viewer: Viewer) {
  const ownUpdates = db.selectFrom('updates').where('user_id', '=', viewer.id);
  if (viewer.ledTeamIds.length === 0) return ownUpdates;
  const ownCount = ownUpdates.select(countAll.as('count'));
  const countInLedTeams = ownCount.where('team_id', '=', anyOf(viewer.ledTeamIds));
  return ownUpdates.where(ownCount, '>', countInLedTeams);
}

/**
 * The rows for which `mayReadUpdate` holds, as one query per index range. Unlike a single query
 * with OR, each can be read in date order and stop at its limit.
 */
function selectReadableRanges(db: Db, viewer: Viewer) {
  const updates = db.selectFrom('updates');
  const teamRanges = viewer.ledTeamIds.map((teamId) => updates.where('team_id', '=', teamId));
  if (viewer.teamId && !leads(viewer, viewer.teamId)) {
    teamRanges.push(updates.where('team_id', '=', viewer.teamId).where('shared', '=', true));
  }
  return { ownRange: selectOwnRange(db, viewer), teamRanges };
}

type UpdateRange = ReturnType<typeof selectReadableRanges>['ownRange'];

/** Splits a team's range by the predicates of `updates_search_inline` and `updates_search_overflow`. */
function splitBySearchIndex(teamRange: UpdateRange): UpdateRange[] {
  return (['<=', '>'] as const).map((operator) =>
    teamRange.where(sql`octet_length(search_vector::text)`, operator, sql.lit(2000)),
  );
}

function selectMatches(
  range: UpdateRange,
  { terms, userId, from, to, cursor, limit }: UpdateFilter,
) {
  let query = range;
  if (userId) query = query.where('user_id', '=', userId);
  if (from) query = query.where('work_date', '>=', from);
  if (to) query = query.where('work_date', '<=', to);
  if (cursor) {
    query = query
      .where('work_date', '<=', cursor.workDate)
      .where((eb) => eb('work_date', '<', cursor.workDate).or('user_id', '>', cursor.userId));
  }
  if (terms.length > 0) {
    query = query.where(sql<boolean>`search_vector @@ ${formatPrefixQuery(terms)}::tsquery`);
  }
  return query
    .select(['user_id', 'work_date'])
    .orderBy('work_date', 'desc')
    .orderBy('user_id')
    .limit(limit);
}

/** Within a date the order is by author id, which reveals nothing about posting times. */
export function findReadableUpdates(db: Db, viewer: Viewer, filter: UpdateFilter) {
  const { ownRange, teamRanges } = selectReadableRanges(db, viewer);
  const selectPage = (range: UpdateRange) =>
    db.selectFrom(selectMatches(range, filter).as('page')).selectAll();

  const teamPages = teamRanges.flatMap(splitBySearchIndex).map(selectPage);
  const pageKeys = db
    .selectFrom(selectPage(ownRange).union(teamPages).as('matches'))
    .selectAll()
    .orderBy('work_date', 'desc')
    .orderBy('user_id')
    .limit(filter.limit);
  return db
    .selectFrom('updates')
    .select([
      'id',
      'user_id as userId',
      // A join here is planned as a scan of all users.
      sql<string>`(select name from users where id = updates.user_id)`.as('authorName'),
      'work_date as workDate',
      'finished',
      'next',
      'blockers',
    ])
    .where(sql<boolean>`(user_id, work_date) in ${pageKeys}`)
    .orderBy('work_date', 'desc')
    .orderBy('user_id')
    .execute();
}

export function findReadableAuthors(db: Db, viewer: Viewer) {
  const { teamRanges } = selectReadableRanges(db, viewer);
  const authorIds = db
    .selectNoFrom(sql<string>`${viewer.id}::uuid`.as('user_id'))
    .union(teamRanges.map((range) => range.select('user_id')));

  return db
    .selectFrom('users')
    .select(['id', 'name'])
    .where('id', '=', matchSelectedIds(authorIds))
    .orderBy('name')
    .execute();
}
