import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { countStatements } from '../../test/count-statements.ts';
import { startSuiteServer } from '../../test/suite-server.ts';
import { prepareBatchedLookup } from './batched-lookup.ts';

const server = await startSuiteServer();
const { db } = server.services;

/** Has a row for each date from 2027 on. */
const findNextDate = prepareBatchedLookup(
  { date: 'date' },
  (_db, { date }) => sql`(
    select ${date} + 1 as date, current_setting('work_mem') as "workMem" where ${date} >= '2027-01-01')`,
);

async function findNextDates(dates: string[]) {
  const rows = await Promise.all(dates.map((date) => findNextDate(db, { date })));
  return rows.map((row) => row?.date);
}

test('concurrent lookups share one statement', async () => {
  expect(await countStatements(() => findNextDates(['2027-01-01', '2027-01-02']))).toBe(1);
});

test('each lookup gets the row for its own arguments, or undefined', async () => {
  expect(await findNextDates(['2027-03-01', '2026-01-01', '2027-02-01', '2027-03-01'])).toEqual([
    '2027-03-02',
    undefined,
    '2027-02-02',
    '2027-03-02',
  ]);
});

test('a repeated lookup reads the database again', async () => {
  const args = { date: '2027-01-01' };
  await findNextDate(db, args);
  expect(await countStatements(() => findNextDate(db, args))).toBe(1);
});

test('a failed statement does not affect the next batch', async () => {
  await expect(findNextDates(['2027-02-30'])).rejects.toThrow('out of range');
  expect(await findNextDates(['2027-02-28'])).toEqual(['2027-03-01']);
});

test('a lookup in a transaction is not batched with one outside it', async () => {
  const args = { date: '2027-01-01' };
  const [inside, outside] = await db.transaction().execute(async (transaction) => {
    await sql`set local work_mem = '77kB'`.execute(transaction);
    return Promise.all([findNextDate(transaction, args), findNextDate(db, args)]);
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

test("concurrent board requests each return the caller's own team", async () => {
  const organisations = await Promise.all(
    [1, 2, 3].map(() =>
      server.createOrganisation({ lead: { role: 'lead' }, first: {}, second: {} }),
    ),
  );
  await organisations[0].first.postUpdate();
  await organisations[1].second.postUpdate({ blockers: 'No VPN' });
  const getBoard = ({ lead, teams }) => lead.api.board.get({ id: teams.Core });
  const expectedBoards = [];
  for (const organisation of organisations) expectedBoards.push(await getBoard(organisation));

  const rounds = await Promise.all(
    Array.from({ length: 10 }, () => Promise.all(organisations.map(getBoard))),
  );

  for (const boards of rounds) expect(boards).toEqual(expectedBoards);
});
