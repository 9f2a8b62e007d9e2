import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import {
  createAttendanceTeam,
  enterLeave,
  getDay,
  getStreak,
  postOnDates,
} from '../../../test/attendance.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { createServer } from '../../create-server.ts';
import { openDatabase } from '../../db/database.ts';

const WEEK = { from: '2027-01-11', to: '2027-01-17' };

const server = await startSuiteServer();

test('a timesheet has the date, status and hours of every day in the range', async () => {
  const { member } = await createAttendanceTeam(server, {}, { holidays: ['2027-01-13'] });
  await enterLeave(member, member, '2027-01-14');
  await postOnDates(server, member, ['2027-01-11']);
  await server.setTime('2027-01-15T12:00:00Z');

  const response = await member.fetch('/api/timesheet?from=2027-01-11&to=2027-01-16');

  expect((await response.json()).days).toMatchObject([
    { date: '2027-01-11', status: 'present', hours: 8, final: true },
    { date: '2027-01-12', status: 'absent', hours: 0, final: true },
    { date: '2027-01-13', status: 'holiday', hours: 0, final: true },
    { date: '2027-01-14', status: 'leave', hours: 0, final: true },
    { date: '2027-01-15', status: 'pending', hours: 0, final: false },
    { date: '2027-01-16', status: 'off', hours: 0, final: false },
  ]);
});

test('dates before the account existed are not absences', async () => {
  const { member } = await server.createOrganisation({ member: { startDate: '2026-06-01' } });

  const { totals } = await member.api.timesheets.get({ from: '2026-12-01', to: '2027-01-07' });

  expect(totals).toMatchObject({ absent: 0, off: 0 });
});

test('a back-dated last day drops the later dates from the totals', async () => {
  const { member, admin } = await createAttendanceTeam(server);
  await enterLeave(member, member, '2027-01-14');
  await server.setTime('2027-01-18T08:00:00Z');

  await admin.api.people.deactivate({ id: member.id, lastDay: '2027-01-11' });

  const { totals } = await admin.api.timesheets.get({ ...WEEK, userId: member.id });
  expect(totals).toMatchObject({ absent: 1, leave: 0, off: 0 });
});

test('a range of 366 days is served', async () => {
  const { member } = await server.createOrganisation({ member: {} });

  const { days } = await member.api.timesheets.get({ from: '2028-01-01', to: '2028-12-31' });

  expect(days).toHaveLength(366);
});

test.each([
  ['2028-01-01', '2029-01-01', 'Choose at most 366 days'],
  ['2027-01-12', '2027-01-11', 'The last day cannot be before the first'],
  ['2027-02-30', '2027-03-01', 'Use a real date, written YYYY-MM-DD'],
])('the range %s to %s is refused', async (from, to, message) => {
  const { member } = await server.createOrganisation({ member: {} });

  await expect(member.api.timesheets.get({ from, to })).rejects.toMatchObject({
    status: 400,
    message,
  });
});

test('a day gives its shift, its deadline and when the post was submitted and received', async () => {
  const { member } = await server.createOrganisation({ member: {} });
  await server.setTime('2027-01-11T09:41:00Z');
  await member.postUpdate({ queuedMs: 16 * 60_000 });

  expect(await getDay(member, '2027-01-11')).toMatchObject({
    shift: { start: '09:00', end: '17:00' },
    deadlineTime: '09:30',
    postedTime: '09:25',
    received: { date: '2027-01-11', time: '09:41' },
  });
});

test('a day links to its update for the lead but not for an admin', async () => {
  const { member, lead, admin } = await createAttendanceTeam(server);
  const { id } = await member.postUpdate();

  const days = [
    await getDay(member, '2027-01-08', lead),
    await getDay(member, '2027-01-08', admin),
  ];

  expect(days.map(({ updateId }) => updateId)).toEqual([id, null]);
});

test("a new lead cannot open a day from before the member's move", async () => {
  const { member, admin, otherLead, teams } = await createAttendanceTeam(server, {
    otherLead: { role: 'lead', team: 'Ops' },
  });
  await server.setTime('2027-01-12T08:00:00Z');
  await admin.api.people.update({ id: member.id, teamId: teams.Ops });

  await expect(getDay(member, '2027-01-11', otherLead)).rejects.toMatchObject({ status: 404 });
});

test('pages of totals list everyone once, also when names repeat', async () => {
  const people = Object.fromEntries(
    Array.from({ length: 9 }, (_, index) => [`user${index}`, { name: 'Same Name' }]),
  );
  const { admin } = await server.createOrganisation({ admin: { role: 'admin' }, ...people });
  const pages = [];

  do {
    const after = pages.at(-1)?.nextCursor;
    pages.push(
      await admin.api.timesheets.listOrganisationTotals({
        from: '2027-01-01',
        to: '2027-12-31',
        after,
      }),
    );
  } while (pages.at(-1).nextCursor);

  const userIds = pages.flatMap(({ items }) => items.map(({ id }) => id));
  expect([pages.length, userIds.length, new Set(userIds).size]).toEqual([5, 10, 10]);
});

test('start-up records the three days that closed while the server was down', async () => {
  const { member } = await createAttendanceTeam(server, {}, { holidays: ['2027-01-14'] });
  await enterLeave(member, member, '2027-01-12');
  await postOnDates(server, member, ['2027-01-11']);
  server.clock.stoppedAt = Date.parse('2027-01-15T08:00:00Z');
  const database = openDatabase(server.databaseUrl, pino({ level: 'error' }));
  const restartedServer = createServer({ ...server.services, database });
  onTestFinished(() => restartedServer.stop().then(database.close));

  await restartedServer.start({ host: '127.0.0.1', port: 0 });

  const records = await server.db
    .selectFrom('day_records')
    .select('status')
    .where('user_id', '=', member.id)
    .where('date', '>=', WEEK.from)
    .where('closed_at', 'is not', null)
    .orderBy('date')
    .execute();
  expect(records.map(({ status }) => status)).toEqual(['present', 'leave', 'absent', 'holiday']);
  expect(await getStreak(member)).toBe(0);
});
