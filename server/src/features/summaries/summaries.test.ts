import { describe, expect, test } from 'vitest';
import { createAttendanceTeam, enterLeave, postOnDates } from '../../../test/attendance.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { awardGameXp } from '../attendance/service.ts';

const server = await startSuiteServer();

test("a week's totals count posts, leave, hours and XP", async () => {
  const { member } = await createAttendanceTeam(server);
  await enterLeave(member, member, '2027-01-14');
  await postOnDates(server, member, ['2027-01-11']);
  await server.setTime('2027-01-12T10:00:00Z');
  await member.postUpdate();
  await awardGameXp(server.createScope(), member.id, '2027-01-12');
  await server.setTime('2027-01-15T08:00:00Z');

  const { totals } = await member.api.summaries.get({});

  expect(totals).toMatchObject({
    onTime: 1,
    late: 1,
    missed: 1,
    leave: 1,
    hours: 16,
    xp: 10 + 3 + 5,
  });
});

test("a week's totals count focus items done and carried", async () => {
  const { member } = await createAttendanceTeam(server);
  await postOnDates(server, member, ['2027-01-11'], { next: 'Design\nBuild\nShip\nDocument' });
  const items = (await member.api.home.get()).focus;
  const focus = ['done', 'done', 'carried'].map((state, index) => ({ id: items[index].id, state }));
  await postOnDates(server, member, ['2027-01-12'], { focus });

  expect((await member.api.summaries.get({})).totals).toMatchObject({
    focusDone: 2,
    focusCarried: 1,
  });
});

describe('over New Year', () => {
  async function createMemberOverNewYear() {
    const { member } = await server.createOrganisation(
      { member: {} },
      { createdAt: '2026-12-27T12:00:00Z' },
    );
    await postOnDates(server, member, ['2026-12-31', '2027-01-01', '2027-01-04']);
    return member;
  }

  test.each(['2026-12-28', '2026-12-31', '2027-01-01', '2027-01-03'])(
    '%s is in the week of 28 December',
    async (week) => {
      const member = await createMemberOverNewYear();

      expect(await member.api.summaries.get({ week })).toMatchObject({
        week: '2026-12-28',
        totals: { onTime: 2, missed: 3 },
      });
    },
  );

  test('the eight-week trend has that week once', async () => {
    const member = await createMemberOverNewYear();

    const { trend } = await member.api.summaries.get({ week: '2027-01-04' });

    expect(trend.map(({ week, onTime, missed }) => [week, onTime, missed])).toEqual([
      ['2026-11-16', 0, 0],
      ['2026-11-23', 0, 0],
      ['2026-11-30', 0, 0],
      ['2026-12-07', 0, 0],
      ['2026-12-14', 0, 0],
      ['2026-12-21', 0, 0],
      ['2026-12-28', 2, 3],
      ['2027-01-04', 1, 0],
    ]);
  });
});

async function resolveOwnBlocker(user, isoTime) {
  await server.setTime(isoTime);
  const { items } = await user.api.blockers.mine();
  await user.api.blockers.resolve({ id: items[0].id });
}

async function listBlockerTexts(lead, teamId, week) {
  const { blockers } = await lead.api.summaries.getTeam({ id: teamId, week });
  return blockers.map(({ text }) => text);
}

test('a blocker is listed in every week from its raising to its resolution', async () => {
  const { member, lead, teams } = await createAttendanceTeam(server);
  await postOnDates(server, member, ['2027-01-15'], { blockers: 'No access' });
  await resolveOwnBlocker(member, '2027-01-25T08:00:00Z');
  const mondays = ['2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25', '2027-02-01'];

  const texts = await Promise.all(mondays.map((week) => listBlockerTexts(lead, teams.Core, week)));

  expect(texts).toEqual([[], ['No access'], ['No access'], ['No access'], []]);
});

test("an admin gets a team's counts without its blockers", async () => {
  const { member, admin, teams } = await createAttendanceTeam(server);
  await postOnDates(server, member, ['2027-01-11'], { blockers: 'No access' });

  expect(await admin.api.summaries.getTeam({ id: teams.Core })).toMatchObject({
    totals: { onTime: 1 },
    blockers: null,
  });
});

describe('after a move to another team on Wednesday', () => {
  const WEEK = '2027-01-11';

  async function createTeamsWithMover() {
    const team = await createAttendanceTeam(server, { newLead: { role: 'lead', team: 'Ops' } });
    const { member, admin, teams } = team;
    await postOnDates(server, member, ['2027-01-11'], { blockers: 'Resolved before the move' });
    await resolveOwnBlocker(member, '2027-01-11T15:00:00Z');
    await postOnDates(server, member, ['2027-01-12'], { blockers: 'Open during the move' });
    await server.setTime('2027-01-13T08:00:00Z');
    await admin.api.people.update({ id: member.id, teamId: teams.Ops });
    await postOnDates(server, member, ['2027-01-13'], { blockers: 'Raised in the new team' });
    await resolveOwnBlocker(member, '2027-01-13T15:00:00Z');
    return team;
  }

  test('the former lead gets the blockers from before the move', async () => {
    const { lead, teams } = await createTeamsWithMover();

    expect(await listBlockerTexts(lead, teams.Core, WEEK)).toEqual([
      'Resolved before the move',
      'Open during the move',
    ]);
  });

  test('the new lead gets the blockers that were open after the move', async () => {
    const { newLead, teams } = await createTeamsWithMover();

    expect(await listBlockerTexts(newLead, teams.Ops, WEEK)).toEqual([
      'Open during the move',
      'Raised in the new team',
    ]);
  });

  test("the new lead's totals and trend of the member start at the move", async () => {
    const { member, newLead } = await createTeamsWithMover();

    const { totals, trend } = await newLead.api.summaries.get({ userId: member.id });

    expect([totals.onTime, totals.xp, trend.at(-1).onTime]).toEqual([1, 10, 1]);
  });
});
