import { expect, test } from 'vitest';
import { ADMIN } from '../../../test/administration.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

const { admin, lead, teams } = await server.createOrganisation({
  admin: ADMIN,
  lead: { role: 'lead', team: 'Core' },
  designer: { team: 'design' },
  seller: { team: 'Sales Zürich' },
});
await admin.api.teams.create({ name: 'Unused' });

async function listNames(filter, user = admin) {
  const { items, more } = await user.api.teams.list(filter);
  return { names: items.map(({ name }) => name), more };
}

test('without a limit, every team is listed by name in any letter case', async () => {
  expect(await listNames({})).toEqual({
    names: ['Core', 'design', 'Sales Zürich', 'Unused'],
    more: false,
  });
});

test('a limit gives the first page', async () => {
  expect(await listNames({ limit: 2 })).toEqual({ names: ['Core', 'design'], more: true });
});

test('the last page follows its cursor', async () => {
  expect(await listNames({ limit: 2, after: teams.design })).toEqual({
    names: ['Sales Zürich', 'Unused'],
    more: false,
  });
});

test('a search matches words in any order, without case or accents', async () => {
  expect((await listNames({ search: 'ZURICH sal' })).names).toEqual(['Sales Zürich']);
});

test('a team is missing a lead only if it has members', async () => {
  expect((await listNames({ missing: 'lead' })).names).toEqual(['design', 'Sales Zürich']);
});

test("a lead's search excludes the teams of others", async () => {
  expect((await listNames({ search: 'design' }, lead)).names).toEqual([]);
});

test('a limit of 0 is rejected', async () => {
  await expect(listNames({ limit: 0 })).rejects.toMatchObject({ status: 400 });
});

test('one team is read by its id', async () => {
  expect(await admin.api.teams.get({ id: teams.design })).toEqual({
    id: teams.design,
    name: 'design',
    lead: null,
    memberCount: 1,
  });
});
