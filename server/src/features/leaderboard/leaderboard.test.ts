import { expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { awardGameXp } from '../attendance/service.ts';

const server = await startSuiteServer();

async function postUpdatesAt(isoTime, users) {
  await server.setTime(isoTime);
  for (const user of users) await user.postUpdate();
}

async function listEntries(viewer, teamId, week) {
  return (await viewer.api.leaderboard.get({ id: teamId, week })).entries;
}

async function moveUser(user, teamId) {
  await server.db.updateTable('users').set({ team_id: teamId }).where('id', '=', user.id).execute();
}

test('members are ranked by weekly XP, and ties share a rank', async () => {
  const { asha, bruno, carmen, teams } = await server.createOrganisation({
    asha: {},
    bruno: {},
    carmen: {},
    dmitri: {},
    outsider: { team: 'Other' },
  });
  await postUpdatesAt('2027-01-11T09:10:00Z', [bruno, carmen]);
  await postUpdatesAt('2027-01-11T11:00:00Z', [asha]);

  expect(await listEntries(asha, teams.Core)).toMatchObject([
    { name: 'Bruno', rank: 1, xp: 10, streak: 1 },
    { name: 'Carmen', rank: 1, xp: 10, streak: 1 },
    { name: 'Asha', rank: 3, xp: 3, streak: 0 },
    { name: 'Dmitri', rank: 4, xp: 0, streak: 0 },
  ]);
});

test('an entry has no timing or attendance', async () => {
  const { asha, teams } = await server.createOrganisation({ asha: {} });
  await postUpdatesAt('2027-01-12T11:00:00Z', [asha]);

  const [entry] = await listEntries(asha, teams.Core);

  expect(Object.keys(entry).sort()).toEqual(['name', 'rank', 'streak', 'userId', 'xp']);
});

test('a week counts the XP of its Monday through its Sunday', async () => {
  const { asha, teams } = await server.createOrganisation({ asha: {} });
  for (const date of ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18']) {
    await awardGameXp(server.createScope(), asha.id, date);
  }
  await server.setTime('2027-01-18T12:00:00Z');

  const leaderboard = await asha.api.leaderboard.get({ id: teams.Core, week: '2027-01-14' });

  expect(leaderboard).toMatchObject({ week: '2027-01-11', entries: [{ xp: 10 }] });
});

test("a Sunday night shift's post on Monday counts for the week of its work date", async () => {
  const { noor, teams } = await server.createOrganisation({
    noor: { weekdays: [7], start: '22:00', end: '06:00' },
  });
  await postUpdatesAt('2027-01-18T00:40:00Z', [noor]);

  expect(await noor.api.leaderboard.get({ id: teams.Core })).toMatchObject({
    week: '2027-01-11',
    entries: [{ xp: 3 }],
  });
});

test('an earlier week keeps a member who has moved, without their streak', async () => {
  const { asha, bruno, teams } = await server.createOrganisation({
    asha: {},
    bruno: {},
    outsider: { team: 'Other' },
  });
  await postUpdatesAt('2027-01-15T09:10:00Z', [bruno]);
  await server.setTime('2027-01-18T08:00:00Z');

  await moveUser(bruno, teams.Other);

  expect(await listEntries(asha, teams.Core, '2027-01-11')).toMatchObject([
    { name: 'Bruno', xp: 10, streak: null },
    { name: 'Asha' },
  ]);
});

test.each([
  ['the current week', '2027-01-18'],
  ['an earlier week', '2027-01-11'],
])('%s leaves out a member who starts after it', async (_label, week) => {
  const { asha, teams } = await server.createOrganisation({
    asha: {},
    newcomer: { startDate: '2027-01-25' },
  });
  await server.setTime('2027-01-19T08:00:00Z');

  expect(await listEntries(asha, teams.Core, week)).toMatchObject([{ name: 'Asha' }]);
});
