import { sql } from 'kysely';
import type { Db } from './database.ts';

/** A schema that only the dev entry point creates. Such a database holds public demo passwords. */
export const DEVELOPMENT_MARK = 'development_only';

export async function hasDevelopmentMark(db: Db): Promise<boolean> {
  const { rows } = await sql`select from pg_namespace where nspname = ${DEVELOPMENT_MARK}`.execute(
    db,
  );
  return rows.length > 0;
}
