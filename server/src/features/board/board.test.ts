import { BOARD_GROUPS } from '@standup/domain/board-group';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

const getNamesByGroup = (board) =>
  Object.fromEntries(BOARD_GROUPS.map((group) => [group, board[group].map(({ name }) => name)]));

async function createTeam() {
  const { lead, asha, bruno, teams } = await server.createOrganisation({
    lead: { role: 'lead' },
    asha: {},
    bruno: {},
    carmen: { start: '22:00', end: '06:00' },
    dev: { weekdays: [1] },
  });
  await server.setTime('2027-01-12T09:10:00Z');
  await asha.postUpdate({ finished: '- Fixed login\n- Reviewed', blockers: 'No VPN' });
  await lead.postUpdate();
  await server.setTime('2027-01-12T09:50:00Z');
  await bruno.postUpdate();
  return { asha, getBoard: (date?) => lead.api.board.get({ id: teams.Core, date }) };
}

const TUESDAY_GROUPS = { onTime: ['Asha'], late: ['Bruno'], notPosted: ['Carmen'], off: ['Dev'] };

test('members are split into the four groups', async () => {
  const { getBoard } = await createTeam();
  expect(getNamesByGroup(await getBoard())).toEqual(TUESDAY_GROUPS);
});

test('the lead has a separate row', async () => {
  const { getBoard } = await createTeam();
  expect((await getBoard()).lead).toMatchObject({ name: 'Lead', timing: 'on_time' });
});

test("a row has the update's first line and blocker count", async () => {
  const { getBoard } = await createTeam();
  expect((await getBoard()).onTime[0].update).toMatchObject({
    firstLine: 'Fixed login',
    openBlockers: 1,
  });
});

test("today's board uses each member's own work date", async () => {
  const { getBoard } = await createTeam();
  await server.setTime('2027-01-13T02:00:00Z');
  expect((await getBoard()).notPosted).toMatchObject([
    { name: 'Asha', workDate: '2027-01-13' },
    { name: 'Bruno', workDate: '2027-01-13' },
    { name: 'Carmen', workDate: '2027-01-12' },
  ]);
});

test('a past date shows the groups of that date', async () => {
  const { getBoard } = await createTeam();
  await server.setTime('2027-02-01T12:00:00Z');
  expect(getNamesByGroup(await getBoard('2027-01-12'))).toEqual(TUESDAY_GROUPS);
});

test('a closed date leaves the board before the sweep has run', async () => {
  const { getBoard } = await createTeam();
  const clockSpy = vi.spyOn(server.services.clock, 'now');
  onTestFinished(() => clockSpy.mockRestore());

  clockSpy.mockReturnValue(Date.parse('2027-01-13T00:00:00Z'));

  expect((await getBoard()).notPosted[0]).toMatchObject({ name: 'Asha', workDate: '2027-01-13' });
});

test('the row of a member who has posted shows their half day of leave', async () => {
  const { asha, getBoard } = await createTeam();
  const leave = { kind: 'annual', part: 'afternoon' };

  await asha.api.leave.enter({ ...leave, userId: asha.id, from: '2027-01-12', to: '2027-01-12' });

  expect((await getBoard()).onTime).toMatchObject([{ name: 'Asha', leave }]);
});

test("a member who moved after posting is only on the former team's board that day", async () => {
  const { admin, asha, teams } = await server.createOrganisation({
    admin: { role: 'admin', team: 'Sales' },
    asha: {},
  });
  await server.setTime('2027-01-12T09:10:00Z');
  await asha.postUpdate();

  await admin.api.people.move({ userIds: [asha.id], teamId: teams.Sales });

  const formerBoard = await admin.api.board.get({ id: teams.Core });
  const newBoard = await admin.api.board.get({ id: teams.Sales });
  expect(getNamesByGroup(formerBoard).onTime).toEqual(['Asha']);
  expect(Object.values(getNamesByGroup(newBoard)).flat()).toEqual(['Admin']);
});

test("today is the date at the viewer's location", async () => {
  const { admin, teams } = await server.createOrganisation({ admin: { role: 'admin' } });
  const location = await admin.api.locations.create({
    name: 'Tokyo',
    timezone: 'Asia/Tokyo',
    holidayCountry: null,
    holidayRegion: null,
  });
  await admin.api.people.move({ userIds: [admin.id], locationId: location.id });

  await server.setTime('2027-01-12T20:00:00Z');

  expect((await admin.api.board.get({ id: teams.Core })).today).toBe('2027-01-13');
});
