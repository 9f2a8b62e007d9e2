import { randomUUID } from 'node:crypto';
import { addDays } from '@standup/domain/calendar-date';
import { describe, expect, test } from 'vitest';
import {
  correctDay,
  createAttendanceTeam,
  enterLeave,
  getDay,
  listAuditSummaries,
  listNotifications,
} from '../../../test/attendance.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const YESTERDAY = '2027-01-11';
const TODAY = '2027-01-12';
const TOMORROW = '2027-01-13';

const server = await startSuiteServer();

async function createTeamToday(otherPeople = {}) {
  const team = await createAttendanceTeam(server, otherPeople);
  await server.setTime(`${TODAY}T08:00:00Z`);
  return team;
}

describe('back-dating', () => {
  test.each(['member', 'lead', 'admin'])('is refused for the own leave of a %s', async (key) => {
    const user = (await createTeamToday())[key];

    await expect(enterLeave(user, user, YESTERDAY, { to: TOMORROW })).rejects.toMatchObject({
      status: 403,
      code: 'OWN_DAY',
    });
  });

  test("is allowed for a sole admin's own leave", async () => {
    const { admin } = await createTeamToday({ secondAdmin: {} });

    await enterLeave(admin, admin, YESTERDAY);

    expect((await getDay(admin, YESTERDAY)).status).toBe('leave');
  });

  test.each(['lead', 'admin'])("is allowed to a %s for a member's leave", async (key) => {
    const team = await createTeamToday();

    await enterLeave(team[key], team.member, YESTERDAY);

    expect(await getDay(team.member, YESTERDAY)).toMatchObject({
      status: 'leave',
      leaveEntered: { by: team[key].name },
    });
  });

  test('is refused to a new lead for days recorded with the former team', async () => {
    const { member, admin, otherLead, teams } = await createTeamToday({
      otherLead: { role: 'lead', team: 'Ops' },
    });
    await admin.api.people.update({ id: member.id, teamId: teams.Ops });

    await expect(enterLeave(otherLead, member, YESTERDAY)).rejects.toMatchObject({
      code: 'OTHER_TEAM',
    });
  });

  test('is refused for a date that was corrected to absent', async () => {
    const { member, lead } = await createTeamToday();
    await correctDay(lead, member, YESTERDAY, { status: 'absent', hours: 0 });

    await expect(enterLeave(lead, member, YESTERDAY)).rejects.toMatchObject({
      code: 'DAY_CORRECTED',
    });
  });

  test('is audited', async () => {
    const { member, lead, orgId } = await createTeamToday();

    await enterLeave(lead, member, YESTERDAY);

    expect(await listAuditSummaries(server, orgId, 'leave.entered')).toEqual([
      'Entered leave for Member: Sick leave, 11 Jan 2027',
    ]);
  });
});

describe('leave that began yesterday', () => {
  async function createTeamWithCurrentLeave() {
    const team = await createTeamToday();
    return {
      ...team,
      leave: await enterLeave(team.lead, team.member, YESTERDAY, { to: TOMORROW }),
    };
  }

  test("is cancellable by a new lead from the member's first date in that team", async () => {
    const { member, lead, otherLead, admin, teams } = await createTeamToday({
      otherLead: { role: 'lead', team: 'Ops' },
    });
    await enterLeave(lead, member, YESTERDAY, { to: TOMORROW });
    await admin.api.people.update({ id: member.id, teamId: teams.Ops });

    const { items } = await otherLead.api.leave.listTeam({ id: teams.Ops });

    expect(items).toMatchObject([{ cancellableFrom: TODAY }]);
  });

  test('cannot be cancelled whole by the member', async () => {
    const { member, leave } = await createTeamWithCurrentLeave();

    await expect(member.api.leave.cancel(leave)).rejects.toMatchObject({ code: 'OWN_DAY' });
  });

  test('is listed to the member as cancellable from today', async () => {
    const { member } = await createTeamWithCurrentLeave();

    expect((await member.api.leave.listOwn({})).items).toMatchObject([{ cancellableFrom: TODAY }]);
  });

  test('keeps its past days when the member cancels it from today', async () => {
    const { member, leave } = await createTeamWithCurrentLeave();

    await member.api.leave.cancel({ ...leave, from: TODAY });

    const { days } = await member.api.timesheets.get({ from: YESTERDAY, to: TOMORROW });
    expect(days.map(({ status }) => status)).toEqual(['leave', 'pending', 'pending']);
  });
});

describe('notifications', () => {
  test('tell the lead of leave that a member enters', async () => {
    const { member, lead } = await createTeamToday();

    await enterLeave(member, member, TODAY, { to: TOMORROW });

    expect(await listNotifications(lead, 'leave_entered')).toMatchObject([
      { subject: { id: member.id }, excerpt: 'Sick leave, 12 Jan 2027 to 13 Jan 2027' },
    ]);
  });

  test('tell an admin without a lead once of leave that another admin enters', async () => {
    const { admin, secondAdmin } = await createTeamToday();

    await enterLeave(secondAdmin, admin, TODAY);

    expect(await listNotifications(admin, 'leave_entered')).toHaveLength(1);
  });

  test('tell the lead once of leave that a member cancels twice', async () => {
    const { member, lead } = await createTeamToday();
    const leave = await enterLeave(member, member, TODAY);

    await member.api.leave.cancel(leave);
    await member.api.leave.cancel(leave);

    expect(await listNotifications(lead, 'leave_cancelled')).toHaveLength(1);
  });

  test('tell a member of leave that is entered for them', async () => {
    const { member, lead } = await createTeamToday();

    await enterLeave(lead, member, TODAY);

    expect(await listNotifications(member, 'leave_entered')).toMatchObject([
      { actor: { id: lead.id } },
    ]);
  });
});

test('a replay does not restore leave that was cancelled since', async () => {
  const { member } = await createTeamToday();
  const id = randomUUID();
  await enterLeave(member, member, TODAY, { id });
  await member.api.leave.cancel({ id });

  await enterLeave(member, member, TODAY, { id });

  expect((await getDay(member, TODAY)).status).toBe('pending');
});

test('of two concurrent overlapping entries, one is refused', async () => {
  const { member, lead } = await createTeamToday();

  const results = await Promise.allSettled([
    enterLeave(member, member, TODAY, { to: TOMORROW }),
    enterLeave(lead, member, TOMORROW),
  ]);

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['LEAVE_OVERLAPS']);
});

test.each([
  [{ to: YESTERDAY }, 'The last day cannot be before the first'],
  [{ to: '2029-01-01' }, 'Choose at most 366 days'],
  [{ to: TOMORROW, part: 'morning' }, 'A half day covers one date'],
  [{ kind: 'garden' }, 'Choose annual, sick, unpaid or other'],
])('leave with %j is refused', async (fields, message) => {
  const { member } = await server.createOrganisation({ member: {} });

  await expect(enterLeave(member, member, TODAY, fields)).rejects.toMatchObject({
    status: 400,
    message,
  });
});

test('upcoming leave is paged soonest first', async () => {
  const { member, lead, teams } = await createTeamToday();
  const dates = Array.from({ length: 32 }, (_, index) => addDays(TODAY, index));
  for (const date of dates.toReversed()) await enterLeave(member, member, date);

  const firstPage = await lead.api.leave.listTeam({ id: teams.Core });
  const secondPage = await lead.api.leave.listTeam({ id: teams.Core, after: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ from }) => from)).toEqual(dates);
});

test("a new lead does not see leave from before the member's move", async () => {
  const { member, admin, otherLead, teams } = await createTeamToday({
    otherLead: { role: 'lead', team: 'Ops' },
  });
  await enterLeave(admin, member, YESTERDAY);
  await admin.api.people.update({ id: member.id, teamId: teams.Ops });

  const { items } = await otherLead.api.leave.listTeam({ id: teams.Ops, period: 'past' });

  expect(items).toEqual([]);
});

test("the former lead still sees leave from before the member's move", async () => {
  const { member, admin, lead, teams } = await createTeamToday({
    otherLead: { role: 'lead', team: 'Ops' },
  });
  await enterLeave(admin, member, YESTERDAY);
  await admin.api.people.update({ id: member.id, teamId: teams.Ops });

  const { items } = await lead.api.leave.listTeam({ id: teams.Core, period: 'past' });

  expect(items).toMatchObject([{ person: { id: member.id }, from: YESTERDAY }]);
});

test("leave after a leaver's last day is not listed", async () => {
  const { member, admin, lead, teams } = await createTeamToday();
  await enterLeave(member, member, '2027-03-01');
  await admin.api.people.deactivate({ id: member.id });

  expect((await lead.api.leave.listTeam({ id: teams.Core })).items).toEqual([]);
});
