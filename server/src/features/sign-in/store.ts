import type { LockState } from '@standup/domain/sign-in-limits';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { epochMs } from '../../db/expressions.ts';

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

/** A user's addresses and sign-in methods. */
export function findAccountDetails(db: Db, userId: string) {
  return db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.org_id')
    .leftJoin('credentials', 'credentials.user_id', 'users.id')
    .leftJoin('two_step_secrets', 'two_step_secrets.user_id', 'users.id')
    .select((eb) => [
      'users.id',
      'users.org_id as orgId',
      'users.name',
      'users.email',
      'users.phone',
      'users.role',
      'users.active',
      'organisations.name as organisationName',
      epochMs(eb.ref('credentials.locked_until')).as('lockedUntil'),
      sql<boolean>`credentials.password_hash is not null`.as('hasPassword'),
      sql<boolean>`two_step_secrets.enabled is true`.as('hasTwoStep'),
      sql<number>`coalesce(cardinality(recovery_code_hashes), 0)`.as('recoveryCodeCount'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirst();
}

/** Locks the row until the transaction ends, which serialises the attempts on one account. */
export function lockCredentials(db: Db, userId: string) {
  return db
    .insertInto('credentials')
    .values({ user_id: userId })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ user_id: userId }))
    .returning((eb) => [
      'password_hash as passwordHash',
      'failures as failureCount',
      epochMs(eb.ref('locked_until')).as('lockedUntil'),
    ])
    .executeTakeFirstOrThrow();
}
export type Credentials = Awaited<ReturnType<typeof lockCredentials>>;

export async function saveLockState(
  db: Db,
  userId: string,
  { failureCount, lockedUntil }: LockState,
): Promise<void> {
  await db
    .updateTable('credentials')
    .set({
      failures: failureCount,
      locked_until: lockedUntil === null ? null : new Date(lockedUntil),
    })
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
