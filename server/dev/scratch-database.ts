import { hash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import type pg from 'pg';
import { pino } from 'pino';
import { openDatabase } from '../src/db/database.ts';
import { migrate } from '../src/db/migrate.ts';
import { MIGRATIONS } from './environment.ts';
import {
  createDatabase,
  databaseExists,
  dropDatabase,
  onPostgres,
  urlOfDatabase,
} from './postgres-server.ts';

/** A migrated database to copy from, named after its migrations so that it is never stale. */
async function ensureTemplate(client: pg.Client): Promise<string> {
  const migrations = readdirSync(MIGRATIONS).map((file) =>
    readFileSync(new URL(file, MIGRATIONS), 'utf8'),
  );
  const name = `standup_template_${hash('sha1', migrations.join()).slice(0, 12)}`;

  await client.query('select pg_advisory_lock(hashtext($1))', [name]);
  if (!(await databaseExists(client, name))) {
    const unfinished = `${name}_unfinished`;
    await dropDatabase(client, unfinished);
    await createDatabase(client, unfinished);
    const database = openDatabase(urlOfDatabase(unfinished), pino({ level: 'silent' }));
    await migrate(database, MIGRATIONS).finally(() => database.close());
    await client.query(`alter database ${unfinished} rename to ${name}`);
  }
  await client.query('select pg_advisory_unlock_all()');
  return name;
}

/** Creates a temporary database on the dev PostgreSQL server. Unless `migrated`, it has no tables. */
export async function createScratchDatabase({ migrated = true } = {}) {
  const name = `standup_scratch_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(async (client) =>
    createDatabase(client, name, migrated ? await ensureTemplate(client) : undefined),
  );
  return {
    url: urlOfDatabase(name),
    drop: () => onPostgres((client) => dropDatabase(client, name)),
  };
}
