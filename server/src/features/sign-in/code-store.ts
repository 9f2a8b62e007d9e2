import type { Channel } from '@standup/contract/sign-in';
import type { Instant } from '@standup/domain/time';
import type { Db } from '../../db/database.ts';

interface NewCode {
  id: string;
  userId: string;
  channel: Channel;
  codeHash: string;
}

export async function findSendTimes(db: Db, userId: string, channel: Channel): Promise<Instant[]> {
  const rows = await db
    .selectFrom('one_time_codes')
    .select('created_at')
    .where('user_id', '=', userId)
    .where('channel', '=', channel)
    .orderBy('created_at')
    .execute();
  return rows.map((row) => row.created_at.getTime());
}

export function insertCode(db: Db, { id, userId, channel, codeHash }: NewCode, now: Date) {
  return db
    .insertInto('one_time_codes')
    .values({ id, user_id: userId, channel, code_hash: codeHash, created_at: now })
    .returning('arrival')
    .executeTakeFirstOrThrow();
}

export async function deleteCode(db: Db, id: string): Promise<void> {
  await db.deleteFrom('one_time_codes').where('id', '=', id).execute();
}

export function findActiveCodeOwner(db: Db, id: string) {
  return db
    .selectFrom('one_time_codes')
    .innerJoin('users', 'users.id', 'one_time_codes.user_id')
    .select('users.id')
    .where('one_time_codes.id', '=', id)
    .where('users.active', '=', true)
    .executeTakeFirst();
}

/** Returns false if no unused code created after `cutoff` matches. */
export async function markCodeUsed(
  db: Db,
  { id, userId, codeHash }: Omit<NewCode, 'channel'>,
  cutoff: Date,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('one_time_codes')
    .set({ code_hash: null })
    .where('id', '=', id)
    .where('user_id', '=', userId)
    .where('code_hash', '=', codeHash)
    .where('created_at', '>', cutoff)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function invalidateCodes(
  db: Db,
  userId: string,
  beforeArrival = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  await db
    .updateTable('one_time_codes')
    .set({ code_hash: null })
    .where('user_id', '=', userId)
    .where('arrival', '<', beforeArrival)
    .execute();
}

export async function deleteCodesCreatedBefore(db: Db, cutoff: Date): Promise<void> {
  await db.deleteFrom('one_time_codes').where('created_at', '<', cutoff).execute();
}
