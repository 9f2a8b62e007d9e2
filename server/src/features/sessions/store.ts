import { sql } from 'kysely';
import { prepareBatchedLookup } from '../../db/batched-lookup.ts';
import type { Db } from '../../db/database.ts';
import { epochMs } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';

/** What permissions need to know of a row of `users`. */
export const viewerColumns = [
  'users.id',
  'users.org_id as orgId',
  'users.team_id as teamId',
  'users.role',
  sql<string[]>`array(select id from teams where lead_id = users.id)`.as('ledTeamIds'),
] as const;

export const findSession = prepareBatchedLookup(
  { sessionId: 'uuid' },
  (db, p: Params<{ sessionId: string }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .innerJoin('organisations', 'organisations.id', 'users.org_id')
      .select((eb) => [
        ...viewerColumns,
        'organisations.plan',
        sql<boolean>`sessions.ended_by_deactivation or not users.active`.as('deactivated'),
        epochMs(eb.ref('sessions.created_at')).as('createdAt'),
        epochMs(eb.ref('sessions.last_seen_at')).as('lastSeenAt'),
      ])
      .where('sessions.id', '=', p.sessionId),
);

export function insertSession(db: Db, userId: string, userAgent: string, now: Date) {
  return db
    .insertInto('sessions')
    .values({ user_id: userId, user_agent: userAgent, created_at: now, last_seen_at: now })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export const touchSession = prepared((db, params: Params<{ sessionId: string; now: Date }>) =>
  db.updateTable('sessions').set({ last_seen_at: params.now }).where('id', '=', params.sessionId),
);

/** Returns false if `userId` has no such session. */
export async function deleteSession(db: Db, userId: string, sessionId: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteUserSessions(
  db: Db,
  userId: string,
  keptSessionId: string | null,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .where('ended_by_deactivation', '=', false)
    .execute();
}

export async function markSessionsDeactivated(db: Db, userId: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ ended_by_deactivation: true })
    .where('user_id', '=', userId)
    .execute();
}

interface ActiveSessionFilter {
  userId: string;
  createdAfter: Date;
  lastSeenAfter: Date;
  firstSessionId: string;
  limit: number;
}

export function findActiveSessions(db: Db, filter: ActiveSessionFilter) {
  return db
    .selectFrom('sessions')
    .select((eb) => [
      'id',
      'user_agent as userAgent',
      'created_at as createdAt',
      'last_seen_at as lastSeenAt',
      eb.fn.countAll<number>().over().as('totalCount'),
    ])
    .where('user_id', '=', filter.userId)
    .where('created_at', '>', filter.createdAfter)
    .where('last_seen_at', '>', filter.lastSeenAfter)
    .where('ended_by_deactivation', '=', false)
    .orderBy((eb) => eb('id', '=', filter.firstSessionId), 'desc')
    .orderBy('last_seen_at', 'desc')
    .orderBy('id')
    .limit(filter.limit)
    .execute();
}

export function findAuthenticationTime(db: Db, sessionId: string) {
  return db
    .selectFrom('sessions')
    .select((eb) =>
      epochMs(eb.fn.coalesce('reauthenticated_at', 'created_at')).as('authenticatedAt'),
    )
    .where('id', '=', sessionId)
    .executeTakeFirst();
}

export async function saveReauthenticationTime(
  db: Db,
  sessionId: string,
  now: Date,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ reauthenticated_at: now })
    .where('id', '=', sessionId)
    .execute();
}

export async function deleteSessionsCreatedBefore(
  db: Db,
  cutoff: Date,
  { deactivated }: { deactivated: boolean },
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('created_at', '<', cutoff)
    .where('ended_by_deactivation', '=', deactivated)
    .execute();
}
