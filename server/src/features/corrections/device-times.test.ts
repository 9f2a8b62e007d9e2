import { describe, expect, test } from 'vitest';
import {
  createAttendanceTeam,
  getDay,
  listAuditSummaries,
  postOnDates,
} from '../../../test/attendance.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const TUESDAY = '2027-01-12';
const WEDNESDAY_NOON = '2027-01-13T12:00:00Z';

const server = await startSuiteServer();

async function postQueuedUpdate(user, submittedAt = `${TUESDAY}T09:10:00Z`) {
  await user.postUpdate({ queuedMs: server.clock.now() - Date.parse(submittedAt) });
}

function acceptDeviceTime(editor, user) {
  return editor.api.corrections.acceptDeviceTime({ userId: user.id, date: TUESDAY });
}

/** The member posts on time on Monday, and Tuesday's 09:10 post arrives at `receivedAt`. */
async function createTeamWithQueuedPost(receivedAt = WEDNESDAY_NOON, otherPeople = {}) {
  const team = await createAttendanceTeam(server, otherPeople);
  await postOnDates(server, team.member, ['2027-01-11']);
  await server.setTime(receivedAt);
  await postQueuedUpdate(team.member);
  return team;
}

describe.each([
  ['late on the same day', `${TUESDAY}T14:00:00Z`, { streak: 0, xp: 13 }],
  ['after its date closed', WEDNESDAY_NOON, { streak: 0, xp: 10 }],
])('accepting the device time of a post that arrived %s', (_label, receivedAt, homeBefore) => {
  test('restores its timing and hours', async () => {
    const { member, lead } = await createTeamWithQueuedPost(receivedAt);

    await acceptDeviceTime(lead, member);

    expect(await getDay(member, TUESDAY)).toMatchObject({
      status: 'present',
      timing: 'on_time',
      hours: 8,
      deviceTimeInDoubt: false,
      deviceTimeAccepted: { by: 'Lead' },
    });
  });

  test('restores XP and the streak', async () => {
    const { member, lead } = await createTeamWithQueuedPost(receivedAt);
    expect(await member.api.home.get()).toMatchObject(homeBefore);

    await acceptDeviceTime(lead, member);

    expect(await member.api.home.get()).toMatchObject({ streak: 2, xp: 20 });
  });
});

test('an accepted post that was submitted after the deadline is present but late', async () => {
  const { member, lead } = await createAttendanceTeam(server);
  await server.setTime(WEDNESDAY_NOON);
  await postQueuedUpdate(member, `${TUESDAY}T11:00:00Z`);

  await acceptDeviceTime(lead, member);

  expect(await getDay(member, TUESDAY)).toMatchObject({ status: 'present', timing: 'late', xp: 3 });
});

test('two concurrent acceptances are audited once', async () => {
  const { member, lead, admin, orgId } = await createTeamWithQueuedPost();

  await Promise.all([acceptDeviceTime(lead, member), acceptDeviceTime(admin, member)]);

  expect(await listAuditSummaries(server, orgId, 'attendance.device_time_accepted')).toEqual([
    'Accepted the device time of Member on 12 Jan 2027',
  ]);
});

test.each(['member', 'lead', 'admin'])('a %s cannot accept their own device time', async (key) => {
  const user = (await createTeamWithQueuedPost())[key];
  await postQueuedUpdate(user);

  await expect(acceptDeviceTime(user, user)).rejects.toMatchObject({
    status: 403,
    code: 'OWN_DAY',
  });
});

test('a sole admin accepts their own device time', async () => {
  const { admin } = await createTeamWithQueuedPost(WEDNESDAY_NOON, { secondAdmin: {} });
  await postQueuedUpdate(admin);

  expect(await acceptDeviceTime(admin, admin)).toEqual({ acceptedCount: 1 });
});

test('the list shows when a post was submitted and received', async () => {
  const { member, lead } = await createTeamWithQueuedPost();

  expect((await lead.api.corrections.listDeviceTimes()).items).toEqual([
    {
      person: { id: member.id, name: 'Member' },
      date: TUESDAY,
      postedTime: '09:10',
      received: { date: '2027-01-13', time: '12:00' },
    },
  ]);
});

describe('accepting all after an outage', () => {
  async function createTeamAfterOutage() {
    const team = await createTeamWithQueuedPost(WEDNESDAY_NOON, { outsider: { team: 'Ops' } });
    await postQueuedUpdate(team.member, '2027-01-13T09:10:00Z');
    await postQueuedUpdate(team.lead);
    await postQueuedUpdate(team.outsider);
    return team;
  }

  async function listWaitingNames(admin) {
    const { items } = await admin.api.corrections.listDeviceTimes();
    return items.map(({ person }) => person.name);
  }

  test('restores a streak over several days', async () => {
    const { member, lead } = await createTeamAfterOutage();

    await lead.api.corrections.acceptAllDeviceTimes({});

    expect(await member.api.home.get()).toMatchObject({ streak: 3, xp: 30 });
  });

  test("by a lead skips their own and other teams' posts", async () => {
    const { lead, admin } = await createTeamAfterOutage();

    await lead.api.corrections.acceptAllDeviceTimes({});

    expect(await listWaitingNames(admin)).toEqual(['Lead', 'Outsider']);
  });

  test('by an admin covers every team', async () => {
    const { admin } = await createTeamAfterOutage();

    expect(await admin.api.corrections.acceptAllDeviceTimes({})).toEqual({ acceptedCount: 4 });
  });

  test('skips a post that arrived after the list was loaded', async () => {
    const { admin, secondAdmin } = await createTeamAfterOutage();
    const { receivedThrough } = await admin.api.corrections.listDeviceTimes();
    await server.setTime('2027-01-13T12:05:00Z');
    await postQueuedUpdate(secondAdmin);

    await admin.api.corrections.acceptAllDeviceTimes({ receivedThrough });

    expect(await listWaitingNames(admin)).toEqual(['SecondAdmin']);
  });
});

test("accepting a device time marks the lead's notification of it read", async () => {
  const { member, lead } = await createTeamWithQueuedPost();

  await acceptDeviceTime(lead, member);

  const { items } = await lead.api.notifications.list({});
  expect(items.find(({ kind }) => kind === 'device_time_in_doubt').read).toBe(true);
});
