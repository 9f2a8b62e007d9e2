// A snapshot is a release's database as JSON, with responses that the release gave from it.
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { pino } from 'pino';
import { MIGRATIONS } from '../../dev/environment.ts';
import { createScratchDatabase } from '../../dev/scratch-database.ts';
import { openDatabase } from '../../src/db/database.ts';
import { migrate } from '../../src/db/migrate.ts';

export const SNAPSHOT_DIRECTORY = new URL('snapshots/', import.meta.url);

export async function dumpDatabase(db) {
  const selectRows = async (query) => (await query.execute(db)).rows;
  const tables = await selectRows(sql`
    select table_name as name, json_agg(column_name order by ordinal_position) as columns
    from information_schema.columns
    where table_schema = 'public' and table_name not like 'kysely%' and is_generated = 'NEVER'
    group by table_name`);

  const rowsByTable = {};
  for (const { name, columns } of tables) {
    // PostgreSQL's own JSON keeps values that a Date cannot hold, such as -infinity.
    const rowsJson = jsonArrayFrom(db.selectFrom(name).select(columns));
    const { rows } = await db.selectNoFrom(rowsJson.as('rows')).executeTakeFirst();
    if (rows.length > 0) rowsByTable[name] = rows;
  }
  const migrations = await selectRows(sql`select name from kysely_migration order by name`);
  const sequences = await selectRows(sql`
    select sequencename as name, last_value as value from pg_sequences
    where schemaname = 'public' and last_value is not null`);
  return { migrations: migrations.map(({ name }) => name), sequences, rowsByTable };
}

async function applyMigrations(database, fileNames) {
  const directory = await mkdtemp(join(tmpdir(), 'standup-migrations-'));
  for (const name of fileNames) await copyFile(new URL(name, MIGRATIONS), join(directory, name));
  await migrate(database, pathToFileURL(`${directory}/`));
  await rm(directory, { recursive: true });
}

/** Uses one statement, at whose end the foreign keys are checked, because users and teams form a cycle. */
async function insertRows(db, rowsByTable) {
  const inserts = Object.entries(rowsByTable).map(([table, rows]) => {
    const columns = sql.join(Object.keys(rows[0]).map((column) => sql.ref(column)));
    return sql`${sql.id(`inserted_${table}`)} as (
      insert into ${sql.table(table)} (${columns}) overriding system value
      select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)}))`;
  });
  await sql`with ${sql.join(inserts)} select`.execute(db);
}

/** Restores the result of `dumpDatabase` into a scratch database, then applies the later migrations. */
export async function restoreAndUpgrade({ migrations, sequences, rowsByTable }) {
  const scratchDatabase = await createScratchDatabase({ migrated: false });
  const database = openDatabase(scratchDatabase.url, pino({ level: 'silent' }));
  await applyMigrations(database, migrations);
  await insertRows(database.db, rowsByTable);
  for (const { name, value } of sequences)
    await sql`select setval(${name}, ${value})`.execute(database.db);
  await migrate(database, MIGRATIONS);
  await database.close();
  return scratchDatabase;
}

/** The body of a successful GET: parsed JSON, or the text of a CSV file. */
export async function readResponse(user, path) {
  const response = await user.fetch(path);
  if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
  return path.includes('.csv') ? response.text() : response.json();
}
