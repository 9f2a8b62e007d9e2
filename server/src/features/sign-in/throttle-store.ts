import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { countAll } from '../../db/expressions.ts';

/** Takes an advisory lock that lasts until the transaction ends. */
export async function lockIpAddress(db: Db, ipHash: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${ipHash}, 0))`.execute(db);
}

export async function countResponsesAfter(db: Db, ipHash: string, cutoff: Date): Promise<number> {
  const { responseCount } = await db
    .selectFrom('unknown_account_responses')
    .select(countAll.as('responseCount'))
    .where('ip_hash', '=', ipHash)
    .where('created_at', '>', cutoff)
    .executeTakeFirstOrThrow();
  return responseCount;
}

export async function insertResponse(db: Db, ipHash: string, now: Date): Promise<void> {
  await db
    .insertInto('unknown_account_responses')
    .values({ ip_hash: ipHash, created_at: now })
    .execute();
}

export async function deleteResponsesBefore(db: Db, cutoff: Date): Promise<void> {
  await db.deleteFrom('unknown_account_responses').where('created_at', '<', cutoff).execute();
}
