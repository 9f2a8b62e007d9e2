import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';

const activeUsers = (db: Db) =>
  db.selectFrom('users').select(['id', 'email', 'phone']).where('active', '=', true);

export function findByEmail(db: Db, email: string) {
  return activeUsers(db).where('email', '=', email).executeTakeFirst();
}

export function findByPhoneEnding(db: Db, digits: string) {
  return activeUsers(db)
    .where(sql`right(phone, 6)`, '=', digits.slice(-6))
    .execute();
}

/** Holds the row until the transaction ends, so that parallel tries are counted one by one. */
export function lockCredentials(db: Db, userId: string) {
  return db
    .insertInto('credentials')
    .values({ user_id: userId })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ user_id: userId }))
    .returning(['password_hash as passwordHash', 'failures', 'locked_until as lockedUntil'])
    .executeTakeFirstOrThrow();
}
export type Credentials = Awaited<ReturnType<typeof lockCredentials>>;

export async function saveFailures(
  db: Db,
  userId: string,
  failures: number,
  lockedUntil: Date | null,
): Promise<void> {
  await db
    .updateTable('credentials')
    .set({ failures, locked_until: lockedUntil })
    .where('user_id', '=', userId)
    .execute();
}

export async function savePasswordHash(db: Db, userId: string, hash: string): Promise<void> {
  await db
    .insertInto('credentials')
    .values({ user_id: userId, password_hash: hash })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ password_hash: hash }))
    .execute();
}
