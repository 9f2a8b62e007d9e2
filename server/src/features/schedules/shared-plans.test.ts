import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { ADMIN, createEmail, createWeekdayShifts } from '../../../test/administration.ts';
import { enterLeave, getDay } from '../../../test/attendance.ts';
import { findDayRecord } from '../../../test/day-records.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { workDayOf } from './service.ts';

const server = await startSuiteServer();

const TODAY = '2027-01-12';
const AFTER_CLOSE = '2027-01-13T00:01:00Z';

/** At 09:20 the cutoff is cut to 15 minutes, so today keeps its deadline of 09:30. */
async function createOrganisationWithSharedPlan() {
  const organisation = await server.createOrganisation({
    admin: ADMIN,
    lead: { role: 'lead' },
    member: {},
    salesMember: { team: 'Sales' },
  });
  await server.setTime(`${TODAY}T09:20:00Z`);
  await organisation.admin.api.organisation.update({ cutoffMinutes: 15 });
  return organisation;
}

async function listDeadlineTimes(user) {
  const { schedule } = await user.api.home.get();
  return schedule.slice(0, 2).map(({ deadlineTime }) => deadlineTime);
}

function listSharedPlans(orgId) {
  return server.db
    .selectFrom('shared_day_plans')
    .select('date')
    .where('org_id', '=', orgId)
    .execute();
}

function findScheduleKey(user) {
  return server.db
    .selectFrom('standings')
    .select('schedule_key')
    .where('user_id', '=', user.id)
    .executeTakeFirstOrThrow();
}

function countStandingsScans(operation) {
  const query = sql`select seq_scan + idx_scan as count from pg_stat_xact_user_tables where relname = 'standings'`;
  return server.db.transaction().execute(async (db) => {
    const getScanCount = async () => (await query.execute(db)).rows[0].count;
    const initialCount = await getScanCount();
    await operation({ ...server.createScope(), db });
    return (await getScanCount()) - initialCount;
  });
}

test('keeping the plan writes no day record', async () => {
  const { member } = await createOrganisationWithSharedPlan();
  expect(await findDayRecord(server, member, TODAY)).toBeUndefined();
});

test('Home has the kept deadline today and the new one tomorrow', async () => {
  const { member } = await createOrganisationWithSharedPlan();
  expect(await listDeadlineTimes(member)).toEqual(['09:30', '09:15']);
});

test('the board has the kept deadline', async () => {
  const { lead, teams } = await createOrganisationWithSharedPlan();
  const { notPosted } = await lead.api.board.get({ id: teams.Core });
  expect(notPosted.map(({ deadlineTime }) => deadlineTime)).toEqual(['09:30']);
});

test('another organisation with the same schedule key does not get the plan', async () => {
  const other = await server.createOrganisation({ member: {} }, { cutoffMinutes: 45 });
  const { member } = await createOrganisationWithSharedPlan();
  expect(await findScheduleKey(other.member)).toEqual(await findScheduleKey(member));
  expect(await listDeadlineTimes(other.member)).toEqual(['09:45', '09:45']);
});

test('a later edit for everyone does not reach the kept date', async () => {
  const { admin, member } = await createOrganisationWithSharedPlan();
  await admin.api.organisation.update({ cutoffMinutes: 60 });
  expect(await listDeadlineTimes(member)).toEqual(['09:30', '10:00']);
});

test('the plan outlasts a settlement of another date', async () => {
  const { member } = await createOrganisationWithSharedPlan();
  await enterLeave(member, member, '2027-01-15');
  expect(await listDeadlineTimes(member)).toEqual(['09:30', '09:15']);
});

test('the date closes with the kept deadline', async () => {
  const { member } = await createOrganisationWithSharedPlan();
  await server.setTime(AFTER_CLOSE);
  expect(await getDay(member, TODAY)).toMatchObject({ status: 'absent', deadlineTime: '09:30' });
});

test('the kept date stays with the team that the user had', async () => {
  const { admin, lead, member, teams } = await createOrganisationWithSharedPlan();
  await admin.api.people.move({ userIds: [member.id], teamId: teams.Sales });
  const { notPosted } = await lead.api.board.get({ id: teams.Core });
  expect(notPosted.map(({ userId }) => userId)).toEqual([member.id]);
});

test('declaring the kept date a holiday excuses it', async () => {
  const { admin, member } = await createOrganisationWithSharedPlan();
  await admin.api.holidays.add({ date: TODAY, name: 'Snow day' });
  await server.setTime(AFTER_CLOSE);
  expect((await findDayRecord(server, member, TODAY)).status).toBe('holiday');
});

test('an edit keeps no plan for a locked date', async () => {
  const { admin, locations } = await server.createOrganisation(
    { admin: ADMIN },
    { timezone: 'Asia/Tokyo', locations: [{ name: 'West', timezone: 'America/Los_Angeles' }] },
  );
  // TODAY has closed in Tokyo, and it is 09:20 in Los Angeles.
  await server.setTime(`${TODAY}T17:20:00Z`);
  await admin.api.corrections.setLock({ lockedThrough: TODAY });
  const invitee = await admin.api.people.invite({
    name: 'Invitee',
    email: createEmail(),
    locationId: locations.West,
    shifts: createWeekdayShifts('09:00', '17:00'),
  });

  await admin.api.organisation.update({ cutoffMinutes: 15 });

  expect((await getDay(invitee, TODAY, admin)).deadlineTime).toBe('09:15');
});

test('the sweeps keep a plan that is in use', async () => {
  const { member } = await createOrganisationWithSharedPlan();
  await server.setTime(`${TODAY}T09:25:00Z`);
  expect((await member.postUpdate()).timing).toBe('on_time');
});

test('the sweeps delete a plan once its date has closed', async () => {
  const { orgId } = await createOrganisationWithSharedPlan();
  expect(await listSharedPlans(orgId)).toEqual([{ date: TODAY }]);
  await server.setTime(AFTER_CLOSE);
  expect(await listSharedPlans(orgId)).toEqual([]);
});

test('loading a schedule reads `standings` once, however many schedule keys have a plan', async () => {
  const { admin, member } = await server.createOrganisation({
    admin: ADMIN,
    member: { end: '16:00' },
    otherMember: { end: '15:00' },
  });
  await server.setTime(`${TODAY}T09:20:00Z`);
  await admin.api.organisation.update({ cutoffMinutes: 15 });

  expect(await countStandingsScans((scope) => workDayOf(scope, member.id))).toBe(1);
});

test('loading a schedule does not read `standings` while the organisation has no plan', async () => {
  await createOrganisationWithSharedPlan();
  const { member } = await server.createOrganisation({ member: {} });
  expect(await countStandingsScans((scope) => workDayOf(scope, member.id))).toBe(0);
});
