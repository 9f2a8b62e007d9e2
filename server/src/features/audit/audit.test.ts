import { contract } from '@standup/contract';
import { describe, expect, test } from 'vitest';
import { ACCESS_RULES } from '../../../test/access/access-rules.ts';
import { createAccessFixture } from '../../../test/access/fixture.ts';
import { ADMIN, createWeekdayShifts, listAuditSummaries } from '../../../test/administration.ts';
import { ROUTES, sendRouteRequest } from '../../../test/routes.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { recordAuditEvents } from './service.ts';

const server = await startSuiteServer();

const NO_HOLIDAYS = { holidayCountry: null, holidayRegion: null };

/** A preview is a POST that changes nothing. */
function isAdminWrite({ name, method }) {
  const [featureName, procedureName] = name.split('.');
  const { access } = contract[featureName][procedureName]['~orpc'].meta;
  return access === 'admin' && method !== 'GET' && !procedureName.startsWith('preview');
}

test.each(ROUTES.filter(isAdminWrite))('$name adds an entry', async (route) => {
  const fixture = await createAccessFixture(server);
  const { admin } = fixture;
  const input = await ACCESS_RULES[route.name].getInput(fixture, admin);
  const previousCount = (await listAuditSummaries(admin)).length;

  await sendRouteRequest(server.url, route, input, await admin.getToken());

  expect((await listAuditSummaries(admin)).length).toBeGreaterThan(previousCount);
});

test.each([
  ["Changed Example's plan from pro to basic", (api) => api.organisation.update({ plan: 'basic' })],
  [
    'Invited Asha (asha@example.com) as member',
    (api) => api.people.invite({ name: 'Asha', email: 'asha@example.com' }),
  ],
  [
    "Changed Member's role from member to admin",
    (api, { member }) => api.people.update({ id: member.id, role: 'admin' }),
  ],
  [
    "Changed Member's last day from none to 29 Jan 2027",
    (api, { member }) => api.people.update({ id: member.id, lastDay: '2027-01-29' }),
  ],
  [
    'Moved Member to no team',
    (api, { member }) => api.people.update({ id: member.id, teamId: null }),
  ],
  [
    'Moved Member to the location Paris',
    (api, { member, locations }) =>
      api.people.move({ userIds: [member.id], locationId: locations.Paris }),
  ],
  ['Created the team Sales', (api) => api.teams.create({ name: 'Sales' })],
  [
    'Renamed the team Core to Web',
    (api, { teams }) => api.teams.update({ id: teams.Core, name: 'Web' }),
  ],
  [
    'Made Member lead of Core',
    (api, { teams, member }) => api.teams.update({ id: teams.Core, leadId: member.id }),
  ],
  [
    'Added the location Pune in Asia/Kolkata',
    (api) => api.locations.create({ name: 'Pune', timezone: 'Asia/Kolkata', ...NO_HOLIDAYS }),
  ],
  [
    "Changed Paris's holiday country from none to FR",
    (api, { locations }) => api.locations.update({ id: locations.Paris, holidayCountry: 'FR' }),
  ],
  [
    'Deleted the location Paris',
    (api, { locations }) => api.locations.remove({ id: locations.Paris }),
  ],
  [
    'Set the shift of everyone in Core to Mon–Fri 22:00–06:00',
    (api, { teams }) =>
      api.shifts.set({
        target: { kind: 'team', teamId: teams.Core },
        shifts: createWeekdayShifts('22:00', '06:00'),
      }),
  ],
])('the log records "%s"', async (expectedSummary, sendRequest) => {
  const organisation = await server.createOrganisation(
    { admin: ADMIN, member: {} },
    { locations: [{ name: 'Paris', timezone: 'Europe/Paris' }] },
  );

  await sendRequest(organisation.admin.api, organisation);

  expect(await listAuditSummaries(organisation.admin)).toEqual([expectedSummary]);
});

test('the log records deactivation and reactivation', async () => {
  const { admin, member } = await server.createOrganisation({ admin: ADMIN, member: {} });

  await admin.api.people.deactivate({ id: member.id });
  await admin.api.people.reactivate({ id: member.id });

  expect(await listAuditSummaries(admin)).toEqual([
    'Deactivated Member, with 8 Jan 2027 as the last day',
    'Reactivated Member',
  ]);
});

test("the log records a team's deletion", async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });

  await admin.api.teams.remove(await admin.api.teams.create({ name: 'Sales' }));

  expect(await listAuditSummaries(admin)).toContain('Deleted the team Sales');
});

test('a rejected change is not recorded', async () => {
  const { admin, teams } = await server.createOrganisation({
    admin: ADMIN,
    lead: { role: 'lead' },
  });

  await expect(admin.api.teams.remove({ id: teams.Core })).rejects.toMatchObject({ status: 409 });

  expect(await listAuditSummaries(admin)).toEqual([]);
});

test("an entry has its time in the organisation's time zone", async () => {
  const { admin } = await server.createOrganisation(
    { admin: ADMIN },
    { timezone: 'Asia/Kolkata', createdAt: '2027-01-08T20:00:00Z' },
  );

  await admin.api.teams.create({ name: 'Sales' });

  expect((await admin.api.audit.list({})).items).toMatchObject([
    { date: '2027-01-09', time: '01:30' },
  ]);
});

test('entries of the same instant are paged newest first', async () => {
  const { admin, orgId } = await server.createOrganisation({ admin: ADMIN });
  const summaries = Array.from({ length: 70 }, (_, index) => `Event ${index}`);
  const scope = { ...server.createScope(), actor: { id: null, orgId } };
  await recordAuditEvents(
    scope,
    ...summaries.map((summary) => ({ action: 'test.event', summary })),
  );

  const firstPage = await admin.api.audit.list({});
  const secondPage = await admin.api.audit.list({ before: firstPage.items.at(-1).id });

  expect([...firstPage.items, ...secondPage.items].map(({ summary }) => summary)).toEqual(
    summaries.toReversed(),
  );
  expect([firstPage.more, secondPage.more]).toEqual([true, false]);
});

describe('the log is filtered', async () => {
  const { admin, otherAdmin, zoe } = await server.createOrganisation({
    admin: ADMIN,
    otherAdmin: ADMIN,
    zoe: { name: 'Zoë' },
  });
  await admin.api.teams.create({ name: 'Sales' });
  await otherAdmin.api.people.update({ id: zoe.id, teamId: null });

  test.each([
    ['words', { search: 'zoe MOVED' }],
    ['actor', { actorId: otherAdmin.id }],
    ['subject', { subjectId: zoe.id }],
  ])('by %s', async (_label, filter) => {
    expect(await listAuditSummaries(admin, filter)).toEqual(['Moved Zoë to no team']);
  });
});
