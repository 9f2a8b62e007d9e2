import { readdir, readFile } from 'node:fs/promises';
import { Logger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Database } from './database.ts';

const MIGRATION_LOCK = 7_301_994;

async function readMigrations(folder: URL): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(folder)) {
    if (!file.endsWith('.sql')) continue;
    migrations[file] = {
      async up(db) {
        await sql.raw(await readFile(new URL(file, folder), 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

/** Brings our tables and the job queue's up to date. Servers that start together take turns. */
export async function migrate({ db, jobPool }: Database, folder: URL): Promise<void> {
  const turn = await jobPool.connect();
  try {
    await turn.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await runMigrations({ pgPool: jobPool, logger: new Logger(() => () => undefined) });
    const provider = { getMigrations: () => readMigrations(folder) };
    const { error } = await new Migrator({
      db,
      provider,
      allowUnorderedMigrations: true,
    }).migrateToLatest();
    if (error) throw new Error('Could not migrate the database', { cause: error });
  } finally {
    // Closing the connection frees the lock, whatever went wrong.
    turn.release(true);
  }
}
