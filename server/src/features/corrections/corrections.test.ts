import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  correctDay,
  createAttendanceTeam,
  enterLeave,
  getDay,
  getStreak,
  listAuditSummaries,
  listNotifications,
  postOnDates,
} from '../../../test/attendance.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const MISSED_DATE = '2027-01-12';

const server = await startSuiteServer();

/** The member posts on Monday and Wednesday and misses Tuesday: streak 1, 20 XP. */
async function createTeamWithAbsence(otherPeople = {}) {
  const team = await createAttendanceTeam(server, otherPeople);
  await postOnDates(server, team.member, ['2027-01-11', '2027-01-13']);
  await server.setTime('2027-01-13T12:00:00Z');
  return team;
}

describe('correcting an absence to present', () => {
  async function createTeamWithCorrection() {
    const team = await createTeamWithAbsence();
    await correctDay(team.lead, team.member, MISSED_DATE, { hours: 7.25 });
    return team;
  }

  test('shows the member the status, the hours, the reason and its author', async () => {
    const { member } = await createTeamWithCorrection();

    expect(await getDay(member, MISSED_DATE)).toMatchObject({
      status: 'present',
      hours: 7.25,
      corrections: [{ reason: 'At a client site', by: 'Lead' }],
    });
  });

  test('gives no XP', async () => {
    const { member } = await createTeamWithCorrection();

    expect((await member.api.home.get()).xp).toBe(20);
  });

  test('does not mend the streak', async () => {
    const { member } = await createTeamWithCorrection();

    expect(await getStreak(member)).toBe(1);
  });

  test('notifies the member', async () => {
    const { member } = await createTeamWithCorrection();

    expect(await listNotifications(member, 'day_corrected')).toMatchObject([
      { date: MISSED_DATE, excerpt: 'At a client site' },
    ]);
  });

  test('is audited with the values before and after', async () => {
    const { orgId } = await createTeamWithCorrection();

    expect(await listAuditSummaries(server, orgId, 'attendance.corrected')).toEqual([
      'Corrected 12 Jan 2027 for Member from absent, 0 h to present, 7.25 h: At a client site',
    ]);
  });
});

test.each(['leave', 'holiday', 'off'])(
  'correcting an absence to %s mends the streak',
  async (status) => {
    const { member, lead } = await createTeamWithAbsence();

    await correctDay(lead, member, MISSED_DATE, { status, hours: 0 });

    expect(await getStreak(member)).toBe(2);
  },
);

test('a replayed correction does not undo a later one', async () => {
  const { member, lead, admin } = await createTeamWithAbsence();
  const first = { writeId: randomUUID(), hours: 4 };
  await correctDay(lead, member, MISSED_DATE, first);
  await correctDay(admin, member, MISSED_DATE, { hours: 6 });

  await correctDay(lead, member, MISSED_DATE, first);

  expect(await getDay(member, MISSED_DATE)).toMatchObject({
    hours: 6,
    corrections: [{ hours: 6 }, { hours: 4 }],
  });
});

test('a correction of an open day survives its closing', async () => {
  const { lead, admin } = await createTeamWithAbsence();
  await correctDay(admin, lead, '2027-01-13');

  await server.setTime('2027-01-14T08:00:00Z');

  expect(await getDay(lead, '2027-01-13')).toMatchObject({
    status: 'present',
    hours: 8,
    final: true,
  });
});

test.each(['member', 'lead', 'admin'])('a %s cannot correct their own day', async (key) => {
  const user = (await createTeamWithAbsence())[key];

  await expect(correctDay(user, user, MISSED_DATE)).rejects.toMatchObject({
    status: 403,
    code: 'OWN_DAY',
  });
});

test('an admin corrects their own day once the other admin is deactivated', async () => {
  const { admin, secondAdmin } = await createTeamWithAbsence();
  await admin.api.people.deactivate({ id: secondAdmin.id });

  await correctDay(admin, admin, MISSED_DATE);

  expect((await getDay(admin, MISSED_DATE)).status).toBe('present');
});

test.each([
  [{ reason: '  ' }, 'reason'],
  [{ hours: 24.5 }, 'hours'],
  [{ hours: -1 }, 'hours'],
  [{ hours: 7.125 }, 'hours'],
  [{ status: 'absent', hours: 8 }, 'hours'],
  [{ status: 'pending', hours: 0 }, 'status'],
  [{ date: '2027-01-11' }, 'date'],
  [{ date: '2026-12-01' }, 'date'],
])('on 8 January, a correction with %j is refused', async (fields, fieldName) => {
  const { member, lead } = await createAttendanceTeam(server);

  await expect(correctDay(lead, member, '2027-01-08', fields)).rejects.toMatchObject({
    status: 400,
    data: { fields: { [fieldName]: expect.any(String) } },
  });
});

describe('declaring a past date a holiday', () => {
  test('turns its absences into holidays', async () => {
    const { member, admin } = await createTeamWithAbsence();

    await admin.api.holidays.add({ date: MISSED_DATE, name: 'Snow day' });

    expect(await getDay(member, MISSED_DATE)).toMatchObject({
      status: 'holiday',
      holidayName: 'Snow day',
    });
  });

  test('mends streaks', async () => {
    const { member, admin } = await createTeamWithAbsence();

    await admin.api.holidays.add({ date: MISSED_DATE, name: 'Snow day' });

    expect(await getStreak(member)).toBe(2);
  });

  test('turns leave on that date into a holiday', async () => {
    const { member, admin } = await createTeamWithAbsence();
    await enterLeave(admin, member, MISSED_DATE);

    await admin.api.holidays.add({ date: MISSED_DATE, name: 'Snow day' });

    expect(await getDay(member, MISSED_DATE)).toMatchObject({ status: 'holiday', leave: null });
  });

  test('keeps the hours of someone who worked', async () => {
    const { member, admin } = await createTeamWithAbsence();

    await admin.api.holidays.add({ date: '2027-01-11', name: 'Snow day' });

    expect(await getDay(member, '2027-01-11')).toMatchObject({ status: 'present', hours: 8 });
  });
});
