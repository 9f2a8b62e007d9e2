import { HOUR } from '@standup/domain/time';
import { describe, expect, test } from 'vitest';
import {
  correctDay,
  createAttendanceTeam,
  enterLeave,
  fetchCsvRows,
  getDay,
  listAuditSummaries,
} from '../../../test/attendance.ts';
import { waitForBlockedStatement } from '../../../test/locks.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { withPeopleLocked } from '../attendance/service.ts';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';

const server = await startSuiteServer();

const setLock = (admin, lockedThrough) => admin.api.corrections.setLock({ lockedThrough });

/** The member is on leave on Monday and absent on Tuesday. Both are locked, at 00:30 on Wednesday. */
async function createLockedTeam() {
  const team = await createAttendanceTeam(server);
  const leave = await enterLeave(team.member, team.member, MONDAY);
  await server.setTime(`${WEDNESDAY}T00:30:00Z`);
  await setLock(team.admin, TUESDAY);
  return { ...team, leave };
}

describe('on a locked date', () => {
  test.each([
    ['a correction', ({ admin, member }) => correctDay(admin, member, TUESDAY)],
    ['new leave', ({ admin, member }) => enterLeave(admin, member, TUESDAY, { to: WEDNESDAY })],
    ['a new holiday', ({ admin }) => admin.api.holidays.add({ date: TUESDAY, name: 'Snow day' })],
    ['cancelling leave', ({ admin, leave }) => admin.api.leave.cancel(leave)],
    [
      'accepting a device time',
      ({ admin, member }) =>
        admin.api.corrections.acceptDeviceTime({ userId: member.id, date: TUESDAY }),
    ],
  ])('%s is refused', async (_label, sendRequest) => {
    await expect(sendRequest(await createLockedTeam())).rejects.toMatchObject({
      status: 409,
      code: 'DATE_LOCKED',
    });
  });

  test.each([
    ['a queued post within the allowance', ({ member }) => member.postUpdate({ queuedMs: HOUR })],
    [
      'a back-dated last day',
      ({ admin, member }) => admin.api.people.deactivate({ id: member.id, lastDay: MONDAY }),
    ],
  ])('%s leaves an absence unchanged', async (_label, sendRequest) => {
    const team = await createLockedTeam();

    await sendRequest(team);

    expect(await getDay(team.member, TUESDAY, team.admin)).toMatchObject({
      status: 'absent',
      hours: 0,
      locked: true,
    });
  });

  test('accepting all device times skips the post', async () => {
    const { member, admin } = await createAttendanceTeam(server);
    await server.setTime(`${WEDNESDAY}T09:00:00Z`);
    await member.postUpdate({ queuedMs: 24 * HOUR });
    await setLock(admin, TUESDAY);

    expect(await admin.api.corrections.acceptAllDeviceTimes({})).toEqual({ acceptedCount: 0 });
  });
});

test('the CSV marks locked days', async () => {
  const { member } = await createLockedTeam();

  const rows = await fetchCsvRows(member, '/api/timesheet.csv', { from: TUESDAY, to: WEDNESDAY });

  expect(rows.map((row) => row.Locked)).toEqual(['yes', 'no']);
});

test('a date can be corrected after it is unlocked', async () => {
  const { member, lead, admin } = await createLockedTeam();

  await setLock(admin, MONDAY);
  await correctDay(lead, member, TUESDAY);

  expect((await getDay(member, TUESDAY)).status).toBe('present');
});

test('a post that arrived while its date was locked can be accepted after unlocking', async () => {
  const { member, lead, admin } = await createLockedTeam();
  await member.postUpdate({ queuedMs: 15.25 * HOUR });

  await setLock(admin, null);
  await lead.api.corrections.acceptAllDeviceTimes({});

  expect(await getDay(member, TUESDAY)).toMatchObject({ status: 'present', timing: 'on_time' });
});

test('locking is audited', async () => {
  const { orgId } = await createLockedTeam();

  expect(await listAuditSummaries(server, orgId, 'attendance.locked')).toEqual([
    'Locked attendance up to 12 Jan 2027',
  ]);
});

test('unlocking is audited', async () => {
  const { admin, orgId } = await createLockedTeam();

  await setLock(admin, MONDAY);
  await setLock(admin, null);

  expect(await listAuditSummaries(server, orgId, 'attendance.unlocked')).toEqual([
    'Unlocked attendance after 11 Jan 2027',
    'Unlocked all attendance',
  ]);
});

test('a date that a night shift keeps open cannot be locked', async () => {
  const { admin } = await createAttendanceTeam(server, {
    member: { start: '22:00', end: '06:00' },
  });
  await server.setTime(`${WEDNESDAY}T09:00:00Z`);

  await expect(setLock(admin, TUESDAY)).rejects.toMatchObject({
    status: 400,
    message: 'Choose 11 Jan 2027 or earlier. Later days have not closed for everyone.',
  });
});

test("locking waits for a change in progress to a user's days", async () => {
  const { admin, member } = await createAttendanceTeam(server);

  const { response } = await withPeopleLocked(server.createScope(), [member.id], async () => {
    const response = setLock(admin, '2027-01-01');
    await waitForBlockedStatement(server.db);
    return { response };
  });

  expect((await response).lockedThrough).toBe('2027-01-01');
});

test('locking does not wait for a change in another organisation', async () => {
  const { member: otherMember } = await createAttendanceTeam(server);
  const { admin } = await createAttendanceTeam(server);

  const { lockedThrough } = await withPeopleLocked(server.createScope(), [otherMember.id], () =>
    setLock(admin, '2027-01-01'),
  );

  expect(lockedThrough).toBe('2027-01-01');
});
