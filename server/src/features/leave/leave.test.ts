import { describe, expect, test } from 'vitest';
import {
  createAttendanceTeam,
  enterLeave,
  getDay,
  getStreak,
  listNotifications,
  postOnDates,
} from '../../../test/attendance.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

const server = await startSuiteServer();

/** Creates a team whose member entered leave for Monday in advance, and sets the clock to `time`. */
async function createTeamWithLeave(time, fields = {}) {
  const team = await createAttendanceTeam(server);
  const leave = await enterLeave(team.member, team.member, MONDAY, fields);
  await server.setTime(`${MONDAY}T${time}Z`);
  return { ...team, leave };
}

describe('a full day of leave', () => {
  test('closes with status leave and no hours', async () => {
    const { member } = await createTeamWithLeave('12:00:00');
    await server.setTime(`${TUESDAY}T08:00:00Z`);

    expect(await getDay(member, MONDAY)).toMatchObject({ status: 'leave', hours: 0, final: true });
  });

  test('shows on Home in place of the shift', async () => {
    const { member } = await createTeamWithLeave('08:00:00');

    expect((await member.api.home.get()).schedule[0]).toMatchObject({
      shift: null,
      leave: { kind: 'sick', part: 'full' },
    });
  });

  test("puts the member in the board's Off group", async () => {
    const { member, lead, teams } = await createTeamWithLeave('10:00:00');

    expect((await lead.api.board.get({ id: teams.Core })).off).toMatchObject([
      { userId: member.id, status: 'leave' },
    ]);
  });

  test('has no reminder', async () => {
    const { member, lead } = await createTeamWithLeave('09:01:00');

    expect(await listNotifications(lead, 'reminder')).toHaveLength(1);
    expect(await listNotifications(member, 'reminder')).toEqual([]);
  });

  test('does not apply to a day off or a holiday', async () => {
    const { member } = await createAttendanceTeam(server, {}, { holidays: [MONDAY] });
    await enterLeave(member, member, '2027-01-10', { to: TUESDAY });

    const { days } = await member.api.timesheets.get({ from: '2027-01-10', to: TUESDAY });

    expect(days.map(({ status }) => status)).toEqual(['off', 'holiday', 'leave']);
  });

  test('gives a post made during it no timing, XP or hours', async () => {
    const { member } = await createTeamWithLeave('09:10:00');

    await member.postUpdate();

    expect(await getDay(member, MONDAY)).toMatchObject({
      status: 'leave',
      timing: null,
      xp: 0,
      hours: 0,
    });
  });

  test('leaves a day present that was posted before it was entered', async () => {
    const { member } = await createAttendanceTeam(server);
    await postOnDates(server, member, [MONDAY]);

    await enterLeave(member, member, MONDAY);

    expect(await getDay(member, MONDAY)).toMatchObject({ status: 'present', hours: 8, xp: 10 });
  });
});

describe('carry-over skips leave', () => {
  test('that was entered before the post', async () => {
    const { member } = await createAttendanceTeam(server);
    await enterLeave(member, member, TUESDAY);

    await postOnDates(server, member, [MONDAY], { next: 'Write tests' });

    expect((await member.api.home.get()).focus).toMatchObject([{ forDate: '2027-01-13' }]);
  });

  test('that is entered after the post', async () => {
    const { member } = await createAttendanceTeam(server);
    await postOnDates(server, member, [MONDAY], { next: 'Write tests' });

    await enterLeave(member, member, TUESDAY);

    expect((await member.api.home.get()).focus).toMatchObject([{ forDate: '2027-01-13' }]);
  });
});

describe('a streak of 6, sick leave on 9-10 February and an on-time post on the 11th', () => {
  async function createTeamWithStreak() {
    const team = await createAttendanceTeam(server, {}, { createdAt: '2027-01-29T12:00:00Z' });
    await postOnDates(
      server,
      team.member,
      ['01', '02', '03', '04', '05', '08'].map((day) => `2027-02-${day}`),
    );
    return team;
  }

  test('give 7 when the leave is entered beforehand', async () => {
    const { member } = await createTeamWithStreak();

    await enterLeave(member, member, '2027-02-09', { to: '2027-02-10' });
    await postOnDates(server, member, ['2027-02-11']);

    expect(await getStreak(member)).toBe(7);
  });

  test('give 7 when the leave is entered afterwards', async () => {
    const { member, lead } = await createTeamWithStreak();

    await postOnDates(server, member, ['2027-02-11']);
    await enterLeave(lead, member, '2027-02-09', { to: '2027-02-10' });

    expect(await getStreak(member)).toBe(7);
  });

  test('give 1 once the leave is cancelled', async () => {
    const { member, lead } = await createTeamWithStreak();
    const leave = await enterLeave(member, member, '2027-02-09', { to: '2027-02-10' });
    await postOnDates(server, member, ['2027-02-11']);

    await lead.api.leave.cancel(leave);

    expect(await getStreak(member)).toBe(1);
  });
});

describe('a half day', () => {
  test.each([
    ['morning', '13:30:00', 'on_time'],
    ['morning', '13:30:01', 'late'],
    ['afternoon', '09:30:00', 'on_time'],
    ['afternoon', '09:30:01', 'late'],
  ])('with the %s off makes a post at %s %s, for 4 hours', async (part, time, timing) => {
    const { member } = await createTeamWithLeave(time, { part });

    await member.postUpdate();

    expect(await getDay(member, MONDAY)).toMatchObject({ status: 'present', hours: 4, timing });
  });

  test('with the morning off starts the shift on Home at mid-shift', async () => {
    const { member } = await createTeamWithLeave('08:00:00', { part: 'morning' });

    expect((await member.api.home.get()).shift).toEqual({ start: '13:00', end: '17:00' });
  });

  test('on a night shift keeps the work date when the start moves past midnight', async () => {
    const { member } = await createAttendanceTeam(server, {
      member: { start: '22:00', end: '06:00' },
    });
    await enterLeave(member, member, MONDAY, { part: 'morning' });
    await server.setTime(`${TUESDAY}T02:20:00Z`);

    expect(await member.postUpdate()).toMatchObject({ workDate: MONDAY, timing: 'on_time' });
  });

  test('with no post is half leave and half absent', async () => {
    const { member } = await createTeamWithLeave('08:00:00', { part: 'morning' });
    await server.setTime(`${TUESDAY}T08:00:00Z`);

    const { totals } = await member.api.timesheets.get({ from: MONDAY, to: MONDAY });

    expect(totals).toMatchObject({ leave: 0.5, absent: 0.5, hours: 0 });
  });
});

test.each([
  ['09:10:00', { timing: 'on_time', xp: 10 }],
  ['09:45:00', { timing: 'late', xp: 3 }],
])('cancelling leave times a post made during it at %s', async (time, expected) => {
  const { member, leave } = await createTeamWithLeave(time);
  await member.postUpdate();
  await server.setTime(`${MONDAY}T15:00:00Z`);

  await member.api.leave.cancel(leave);

  expect(await getDay(member, MONDAY)).toMatchObject({ status: 'present', hours: 8, ...expected });
});
