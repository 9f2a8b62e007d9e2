import type { Intent, ScreenLink } from '@standup/contract/assistant';
import type { DateRange } from '@standup/domain/calendar-date';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Db } from '../../db/database.ts';
import { anyOf } from '../../db/expressions.ts';

export interface MessageRow {
  id: string;
  text: string;
  intent: Intent;
  answer: string;
  link: ScreenLink | null;
  createdAt: Date;
}

const MESSAGE_COLUMNS = [
  'id',
  'text',
  sql<Intent>`intent`.as('intent'),
  'answer',
  sql<ScreenLink | null>`link`.as('link'),
  'created_at as createdAt',
] as const;

/** Returns the stored row, which for a repeated id is the first one. */
export function insertMessage(
  db: Db,
  userId: string,
  { link, createdAt, ...message }: MessageRow,
): Promise<MessageRow> {
  return (
    db
      .insertInto('assistant_messages')
      .values({
        ...message,
        user_id: userId,
        link: link && JSON.stringify(link),
        created_at: createdAt,
      })
      // An update that changes nothing, because `do nothing` returns no row.
      .onConflict((conflict) => conflict.columns(['user_id', 'id']).doUpdateSet({ id: message.id }))
      .returning(MESSAGE_COLUMNS)
      .executeTakeFirstOrThrow()
  );
}

export function findMessages(
  db: Db,
  userId: string,
  { beforeId, limit }: { beforeId?: string; limit: number },
): Promise<MessageRow[]> {
  const ownMessages = db.selectFrom('assistant_messages').where('user_id', '=', userId);
  let query = ownMessages.select(MESSAGE_COLUMNS).orderBy('arrival', 'desc').limit(limit);
  if (beforeId) {
    query = query.where('arrival', '<', ownMessages.select('arrival').where('id', '=', beforeId));
  }
  return query.execute();
}

export async function deleteMessages(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('assistant_messages').where('user_id', '=', userId).execute();
}

/** The organisation's teams that have one of `ids` or `lowerCaseNames`, with their active members. */
export function findTeams(db: Db, orgId: string, ids: string[], lowerCaseNames: string[]) {
  return db
    .selectFrom('teams')
    .select((eb) => [
      'id',
      'name',
      jsonArrayFrom(
        eb
          .selectFrom('users')
          .select(['users.id', 'users.name', 'teams.id as teamId'])
          .whereRef('users.team_id', '=', 'teams.id')
          .where('users.active', '=', true)
          .orderBy('users.name'),
      ).as('members'),
    ])
    .where('org_id', '=', orgId)
    .where((eb) =>
      eb('id', '=', anyOf(ids)).or(sql<string>`lower(name)`, '=', anyOf(lowerCaseNames)),
    )
    .orderBy('name')
    .execute();
}

/** Newest first, with the columns that `mayReadUpdate` needs. */
export function findUserUpdates(db: Db, userId: string, { from, to }: DateRange) {
  return db
    .selectFrom('updates')
    .select(['id', 'user_id as userId', 'team_id as teamId', 'shared'])
    .where('user_id', '=', userId)
    .where((eb) => eb.between('work_date', from, to))
    .orderBy('work_date', 'desc')
    .execute();
}
