import { sql } from 'kysely';
import type { Db } from '../../src/db/database.ts';
import { viewerColumns } from '../../src/features/sessions/store.ts';
import type { Actor } from '../../src/http/context.ts';
import type { DemoContext } from './seeder.ts';

export type DemoState = Omit<DemoContext, 'dates'>;

type DemoTables = {
  'demo.state': { value: DemoState };
  'demo.completed_events': { key: string };
};

export async function createDemoTables(db: Db): Promise<void> {
  await sql`
    create schema if not exists demo;
    create table if not exists demo.state (value jsonb not null);
    create table if not exists demo.completed_events (key text primary key)`.execute(db);
}

export async function findDemoState(db: Db): Promise<DemoState | undefined> {
  const query = db.withTables<DemoTables>().selectFrom('demo.state').select('value');
  return (await query.executeTakeFirst())?.value;
}

export async function insertDemoState(db: Db, value: DemoState): Promise<void> {
  await db.withTables<DemoTables>().insertInto('demo.state').values({ value }).execute();
}

export async function findCompletedEventKeys(db: Db): Promise<Set<string>> {
  const query = db.withTables<DemoTables>().selectFrom('demo.completed_events').select('key');
  return new Set((await query.execute()).map(({ key }) => key));
}

export async function insertCompletedEvent(db: Db, key: string): Promise<void> {
  await db.withTables<DemoTables>().insertInto('demo.completed_events').values({ key }).execute();
}

/** Returns undefined for a deactivated user. */
export async function findActor(db: Db, userId: string): Promise<Actor | undefined> {
  const viewer = await db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.org_id')
    .select([...viewerColumns, 'organisations.plan'])
    .where('users.id', '=', userId)
    .where('users.active', '=', true)
    .executeTakeFirst();
  return viewer && { ...viewer, sessionId: 'demo' };
}
