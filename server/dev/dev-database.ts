import type { FastifyBaseLogger } from 'fastify';
import { type Database, type Db, openDatabase } from '../src/db/database.ts';
import { DEVELOPMENT_MARK, hasDevelopmentMark } from '../src/db/development-mark.ts';
import { migrate } from '../src/db/migrate.ts';
import { DATABASE_URL, MIGRATIONS, SetupProblem } from './environment.ts';
import { createDatabase, databaseExists, onPostgres } from './postgres-server.ts';

async function holdsAnOrganisation(db: Db): Promise<boolean> {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === 'organisations')) return false;
  return (await db.selectFrom('organisations').select('id').limit(1).execute()).length > 0;
}

/** Creates, marks and migrates the dev database, and refuses one that looks like production's. */
export async function openDevDatabase(logger: FastifyBaseLogger): Promise<Database> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  await onPostgres(
    async (client) => (await databaseExists(client, name)) || createDatabase(client, name),
  );

  const database = openDatabase(DATABASE_URL, logger);
  if (!(await hasDevelopmentMark(database.db))) {
    if (await holdsAnOrganisation(database.db)) {
      await database.close();
      throw new SetupProblem(
        `The database "${name}" holds a real organisation: set DATABASE_URL to another one for development.`,
      );
    }
    await database.db.schema.createSchema(DEVELOPMENT_MARK).ifNotExists().execute();
  }
  await migrate(database, MIGRATIONS);
  return database;
}
