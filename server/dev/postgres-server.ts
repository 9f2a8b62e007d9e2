import pg from 'pg';
import { DATABASE_URL, SetupProblem } from './environment.ts';

export function urlOfDatabase(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Connects to the PostgreSQL server itself, to create or drop databases on it. */
export async function onPostgres<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(urlOfDatabase('postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupProblem(
      `Cannot use PostgreSQL at ${new URL(DATABASE_URL).host} (${error.message || error.code}): start it, or set DATABASE_URL in .env.`,
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function databaseExists(client: pg.Client, name: string): Promise<boolean> {
  return (await client.query('select from pg_database where datname = $1', [name])).rowCount === 1;
}

export async function createDatabase(
  client: pg.Client,
  name: string,
  template = 'template0',
): Promise<void> {
  await client.query(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
}

export async function dropDatabase(client: pg.Client, name: string): Promise<void> {
  await client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
