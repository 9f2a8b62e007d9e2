import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { countStatements } from '../../test/count-statements.ts';
import { startSuiteServer } from '../../test/suite-server.ts';
import { createBatchedLookup } from './batched-lookup.ts';

const server = await startSuiteServer();
const { db } = server.services;

/** Has a row for each positive divisor, and fails for 0. */
const findQuotient = createBatchedLookup(
  async (db, divisors) => {
    const query = sql`select divisor, 120 / divisor as quotient, current_setting('work_mem') as "workMem"
      from unnest(${divisors}::integer[]) divisor where divisor >= 0 order by divisor`;
    return (await query.execute(db)).rows;
  },
  (row, divisor) => row.divisor === divisor,
);

async function findQuotients(divisors: number[]) {
  const rows = await Promise.all(divisors.map((divisor) => findQuotient(db, divisor)));
  return rows.map((row) => row?.quotient);
}

test('concurrent lookups share one statement', async () => {
  expect(await countStatements(() => findQuotients([1, 2, 3]))).toBe(1);
});

test('each lookup gets the row of its own key, or undefined', async () => {
  expect(await findQuotients([3, -1, 2, 3])).toEqual([40, undefined, 60, 40]);
});

test('a repeated lookup reads the database again', async () => {
  await findQuotient(db, 1);
  expect(await countStatements(() => findQuotient(db, 1))).toBe(1);
});

test('a failed statement does not affect the next batch', async () => {
  await expect(findQuotients([0, 1])).rejects.toThrow('division by zero');
  expect(await findQuotients([1])).toEqual([120]);
});

test('a lookup in a transaction is not batched with one outside it', async () => {
  const [inside, outside] = await db.transaction().execute(async (transaction) => {
    await sql`set local work_mem = '77kB'`.execute(transaction);
    return Promise.all([findQuotient(transaction, 1), findQuotient(db, 1)]);
  });
  expect(inside.workMem).toBe('77kB');
  expect(outside.workMem).not.toBe('77kB');
});

test("concurrent Home requests each return the caller's own data", async () => {
  const organisations = await Promise.all(
    [1, 2].map(() => server.createOrganisation({ first: {}, second: {} })),
  );
  const users = organisations.flatMap(({ first, second }) => [first, second]);
  await Promise.all(users.map((user) => user.postUpdate({ finished: user.id, next: user.id })));
  const callers = Array.from({ length: 10 }, () => users).flat();

  const homes = await Promise.all(callers.map(({ api }) => api.home.get()));

  const texts = homes.map(({ update, focus }) => [
    update.finished,
    ...focus.map(({ text }) => text),
  ]);
  expect(texts).toEqual(callers.map(({ id }) => [id, id]));
});
