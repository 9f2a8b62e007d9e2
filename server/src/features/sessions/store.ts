import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { type Params, prepared } from '../../db/prepared.ts';

/** What permissions need to know of a row of `users`. */
export const viewerColumns = [
  'users.id',
  'users.org_id as orgId',
  'users.team_id as teamId',
  'users.role',
  sql<string[]>`array(select id from teams where lead_id = users.id)`.as('ledTeamIds'),
] as const;

export const findSession = prepared((db, p: Params<{ sessionId: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .innerJoin('organisations', 'organisations.id', 'users.org_id')
    .select([
      ...viewerColumns,
      'organisations.plan',
      sql<boolean>`sessions.ended_by_deactivation or not users.active`.as('deactivated'),
      'sessions.created_at as createdAt',
      'sessions.last_seen_at as lastSeenAt',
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

export async function touchSession(db: Db, id: string, now: Date): Promise<void> {
  await db.updateTable('sessions').set({ last_seen_at: now }).where('id', '=', id).execute();
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}
