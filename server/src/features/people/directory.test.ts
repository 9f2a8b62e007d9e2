import { describe, expect, test } from 'vitest';
import { ADMIN } from '../../../test/administration.ts';
import { countStatements } from '../../../test/count-statements.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

async function listNames(user, filter = {}) {
  return (await user.api.people.list(filter)).items.map(({ name }) => name);
}

describe('a small organisation', async () => {
  const { admin, lead, zoe, leaver, teams, locations } = await server.createOrganisation(
    {
      admin: ADMIN,
      lead: { role: 'lead' },
      zoe: { name: 'Zoë Dvořák', phone: '+447700900123', employeeId: 'HR-1042' },
      emile: { name: 'émile Roux', team: 'Sales', location: 'Paris', weekdays: [] },
      leaver: {},
    },
    { locations: [{ name: 'Paris', timezone: 'Europe/Paris' }] },
  );
  await admin.api.people.deactivate({ id: leaver.id });

  test('is sorted by name without case or accents', async () => {
    expect(await listNames(admin)).toEqual(['Admin', 'émile Roux', 'Lead', 'Zoë Dvořák']);
  });

  test.each(['DVORAK', 'dvoř zo', 'zoe@', '7700 900123', '(07700) 900-123', 'hr-1042'])(
    'finds a person by %j',
    async (search) => {
      expect(await listNames(admin, { search })).toEqual(['Zoë Dvořák']);
    },
  );

  test.each(['%', 'z_e', '\\'])('treats %j as literal text', async (search) => {
    expect(await listNames(admin, { search })).toEqual([]);
  });

  test.each([
    ['role', { role: 'lead' }, 'Lead'],
    ['team', { teamId: teams.Sales }, 'émile Roux'],
    ['location', { locationId: locations.Paris }, 'émile Roux'],
    ['missing shift', { missing: 'shift' }, 'émile Roux'],
    ['missing team', { missing: 'team' }, 'Admin'],
    ['status', { status: 'deactivated' }, 'Leaver'],
  ])('is filtered by %s', async (_label, filter, expectedName) => {
    expect(await listNames(admin, filter)).toEqual([expectedName]);
  });

  test('shows a lead only the people in their teams', async () => {
    expect(await listNames(lead)).toEqual(['Lead', 'Zoë Dvořák']);
  });

  test('shows a member only themselves', async () => {
    expect(await listNames(zoe)).toEqual(['Zoë Dvořák']);
  });
});

describe('an organisation with 120 people of the same name', async () => {
  const entries = Array.from({ length: 120 }, (_, index) => [`user${index}`, { name: 'Sam Lee' }]);
  const { admin } = await server.createOrganisation({
    admin: ADMIN,
    ...Object.fromEntries(entries),
  });

  test('is paged with each person exactly once', async () => {
    const userIds = [];
    let page;
    do {
      page = await admin.api.people.list({ after: userIds.at(-1) });
      userIds.push(...page.items.map(({ id }) => id));
    } while (page.more);

    expect(userIds).toHaveLength(121);
    expect(new Set(userIds).size).toBe(121);
  });

  test('takes one statement for the session and one for a page', async () => {
    await admin.getToken();

    expect(await countStatements(() => admin.api.people.list({}))).toBe(2);
  });
});
