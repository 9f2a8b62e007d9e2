import type { LeavePeriod, NewLeave } from '@standup/contract/leave';
import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import { type InferResult, sql } from 'kysely';
import { jsonArrayFrom, jsonBuildObject } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { matchSelectedIds } from '../../db/expressions.ts';

/** Leave stays with the team of its last date. Until that date has a record, it follows the user. */
const leaveTeamId = sql<string | null>`
  case when last_record.user_id is null then users.team_id else last_record.team_id end`;

function selectLeave(db: Db) {
  return db
    .selectFrom('leave')
    .innerJoin('users', 'users.id', 'leave.user_id')
    .innerJoin('users as editor', 'editor.id', 'leave.entered_by')
    .innerJoin('organisations', 'organisations.id', 'users.org_id')
    .innerJoin('standings', 'standings.user_id', 'users.id')
    .leftJoin('day_records as last_record', (join) =>
      join
        .onRef('last_record.user_id', '=', 'leave.user_id')
        .onRef('last_record.date', '=', 'leave.to_date'),
    )
    .select((eb) => [
      'leave.id',
      'leave.from_date as from',
      'leave.to_date as to',
      'leave.kind',
      'leave.part',
      'leave.cancelled_at as cancelledAt',
      'users.id as userId',
      'users.name as userName',
      'users.org_id as orgId',
      leaveTeamId.as('teamId'),
      jsonArrayFrom(
        eb
          .selectFrom('day_records as day')
          .select(['day.date', 'day.team_id as teamId'])
          .whereRef('day.user_id', '=', 'leave.user_id')
          .whereRef('day.date', '>=', 'leave.from_date')
          .whereRef('day.date', '<=', 'leave.to_date')
          .where('day.team_id', 'is distinct from', leaveTeamId),
      ).as('formerTeamDays'),
      'organisations.locked_through as lockedThrough',
      'standings.closed_through as closedThrough',
      jsonBuildObject({ id: eb.ref('editor.id'), name: eb.ref('editor.name') }).as('enteredBy'),
    ]);
}
export type LeaveRow = InferResult<ReturnType<typeof selectLeave>>[number];

export function findLeave(db: Db, id: string): Promise<LeaveRow | undefined> {
  return selectLeave(db).where('leave.id', '=', id).executeTakeFirst();
}

export interface LeaveQuery {
  orgId: string;
  userId?: string;
  teamId?: string | null;
  period: LeavePeriod;
  today: CalendarDate;
  after?: string;
  limit: number;
}

/** Former members are those who have a day record with the team, on or after `from` if given. */
function selectCurrentAndFormerMemberIds(db: Db, teamId: string, from: CalendarDate | undefined) {
  const records = db
    .selectFrom('day_records')
    .select('user_id as id')
    .where('team_id', '=', teamId);
  return db
    .selectFrom('users')
    .select('id')
    .where('team_id', '=', teamId)
    .union(from ? records.where('date', '>=', from) : records);
}

export function findLeavePage(
  db: Db,
  { orgId, userId, teamId, period, today, after, limit }: LeaveQuery,
): Promise<LeaveRow[]> {
  const isUpcoming = period === 'upcoming';
  let query = selectLeave(db)
    .where('users.org_id', '=', orgId)
    .where('leave.cancelled_at', 'is', null)
    .where((eb) =>
      eb('users.last_day', 'is', null).or('users.last_day', '>=', eb.ref('leave.from_date')),
    )
    .where('leave.to_date', isUpcoming ? '>=' : '<', today);
  if (userId) query = query.where('leave.user_id', '=', userId);
  if (teamId) {
    const memberIds = selectCurrentAndFormerMemberIds(db, teamId, isUpcoming ? today : undefined);
    query = query
      .where('leave.user_id', '=', matchSelectedIds(memberIds))
      .where(leaveTeamId, '=', teamId);
  }
  if (after) {
    const cursor = sql`(select to_date, id from leave where id = ${after})`;
    query = query.where(sql`(leave.to_date, leave.id)`, isUpcoming ? '>' : '<', cursor);
  }
  const direction = isUpcoming ? 'asc' : 'desc';
  return query
    .orderBy('leave.to_date', direction)
    .orderBy('leave.id', direction)
    .limit(limit)
    .execute();
}

export function findOverlappingLeave(db: Db, userId: string, { from, to }: DateRange) {
  return db
    .selectFrom('leave')
    .select(['from_date as from', 'to_date as to'])
    .where('user_id', '=', userId)
    .where('to_date', '>=', from)
    .where('from_date', '<=', to)
    .where('cancelled_at', 'is', null)
    .executeTakeFirst();
}

export async function insertLeave(
  db: Db,
  leave: NewLeave & { id: string },
  enteredBy: string,
  now: Date,
): Promise<void> {
  await db
    .insertInto('leave')
    .values({
      id: leave.id,
      user_id: leave.userId,
      from_date: leave.from,
      to_date: leave.to,
      kind: leave.kind,
      part: leave.part,
      entered_by: enteredBy,
      entered_at: now,
    })
    .execute();
}

export async function markLeaveCancelled(db: Db, id: string, now: Date): Promise<void> {
  await db.updateTable('leave').set({ cancelled_at: now }).where('id', '=', id).execute();
}

export async function saveLeaveEnd(db: Db, id: string, lastDate: CalendarDate): Promise<void> {
  await db.updateTable('leave').set({ to_date: lastDate }).where('id', '=', id).execute();
}
