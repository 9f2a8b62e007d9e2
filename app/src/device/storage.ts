import { openDatabaseSync } from 'expo-sqlite';
import { createSerialQueue } from './serial-queue.ts';

/** Text by key. Each write is atomic, and rejects when the device is full. */
export interface Storage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  remove(key: string): Promise<void>;
  valuesUnder(prefix: string): Promise<string[]>;
  removeUnder(prefix: string): Promise<void>;
}

// expo-sqlite's own key-value store has no range query, and runs one statement per key.
const database = openDatabaseSync('standup.db');
database.execSync(`
  pragma journal_mode = wal;
  create table if not exists entries (key text primary key not null, value text not null)`);

const KEY_RANGE = 'key >= ? and key < ?';
const getKeyRange = (prefix: string) => [prefix, `${prefix}\uffff`];

// Native statements run on a thread pool. The queue keeps them in call order, as IndexedDB does.
const enqueue = createSerialQueue();

async function runStatement(statement: string, parameters: string[]): Promise<void> {
  await enqueue(() => database.runAsync(statement, parameters));
}

async function selectValues(condition: string, parameters: string[]): Promise<string[]> {
  const statement = `select value from entries where ${condition}`;
  const rows = await enqueue(() => database.getAllAsync<{ value: string }>(statement, parameters));
  return rows.map(({ value }) => value);
}

export const storage: Storage = {
  get: async (key) => (await selectValues('key = ?', [key]))[0] ?? null,
  set: (key, value) => runStatement('replace into entries values (?, ?)', [key, value]),
  setMany: (entries) =>
    runStatement('replace into entries select value ->> 0, value ->> 1 from json_each(?)', [
      JSON.stringify(entries),
    ]),
  remove: (key) => runStatement('delete from entries where key = ?', [key]),
  valuesUnder: (prefix) => selectValues(KEY_RANGE, getKeyRange(prefix)),
  removeUnder: (prefix) =>
    runStatement(`delete from entries where ${KEY_RANGE}`, getKeyRange(prefix)),
};
