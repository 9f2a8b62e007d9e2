import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startSuiteServer } from '../../test/suite-server.ts';
import { prepared } from './prepared.ts';

const { services } = await startSuiteServer();

const selectSetting = (db, name) => db.selectNoFrom(sql`current_setting(${name})`.as('value'));
// A statement is named by its text, so the limit keeps the plain query unnamed.
const findSetting = prepared((db, params) => selectSetting(db, params.name).limit(1));
const runPrepared = (db) => findSetting(db, { name: 'plan_cache_mode' });

test('a prepared statement reuses its plan', async () => {
  expect(await runPrepared(services.db)).toEqual([{ value: 'force_generic_plan' }]);
});

test('a plain query after a prepared statement is planned for its parameters', async () => {
  const rows = await services.db.connection().execute(async (db) => {
    await runPrepared(db);
    return selectSetting(db, 'plan_cache_mode').execute();
  });

  expect(rows).toEqual([{ value: 'auto' }]);
});

test('a prepared statement reuses its plan after a rollback', async () => {
  const rows = await services.db.connection().execute(async (db) => {
    await selectSetting(db, 'plan_cache_mode').execute();
    await sql`begin`.execute(db);
    await runPrepared(db);
    await sql`rollback`.execute(db);
    return runPrepared(db);
  });

  expect(rows).toEqual([{ value: 'force_generic_plan' }]);
});
