import type { Db } from '../../db/database.ts';
import type { SignInTokenPurpose } from '../../db/tables.ts';

interface NewToken {
  tokenHash: string;
  userId: string;
  purpose: SignInTokenPurpose;
  expiresAt: Date;
}

export async function insertToken(
  db: Db,
  { tokenHash, userId, purpose, expiresAt }: NewToken,
): Promise<void> {
  await db
    .insertInto('sign_in_tokens')
    .values({ token_hash: tokenHash, user_id: userId, purpose, expires_at: expiresAt })
    .execute();
}

export function findActiveTokenOwner(db: Db, tokenHash: string, now: Date) {
  return db
    .selectFrom('sign_in_tokens')
    .innerJoin('users', 'users.id', 'sign_in_tokens.user_id')
    .select('users.id')
    .where('token_hash', '=', tokenHash)
    .where('expires_at', '>', now)
    .where('users.active', '=', true)
    .executeTakeFirst();
}

/** Returns false if the token was already deleted. */
export async function deleteToken(db: Db, tokenHash: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('sign_in_tokens')
    .where('token_hash', '=', tokenHash)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteUserTokens(
  db: Db,
  userId: string,
  purposes: SignInTokenPurpose[],
): Promise<void> {
  await db
    .deleteFrom('sign_in_tokens')
    .where('user_id', '=', userId)
    .where('purpose', 'in', purposes)
    .execute();
}

export async function deleteExpiredTokens(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('sign_in_tokens').where('expires_at', '<=', now).execute();
}
