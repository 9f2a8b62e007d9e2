import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Db } from '../src/db/database.ts';

/** Resolves once a statement in the database of `db` waits for a lock. */
export async function waitForBlockedStatement(db: Db): Promise<void> {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await query.execute(db)).rows.length > 0, { timeout: 40_000 });
}
