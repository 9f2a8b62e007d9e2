import { expect, test } from 'vitest';
import { findDayRecord } from '../../../test/day-records.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { changeSchedules } from '../attendance/schedule-edit-service.ts';

const server = await startSuiteServer();

async function createMember() {
  const { member, orgId } = await server.createOrganisation({ member: {} });
  const updateOrganisation = (columns) =>
    changeSchedules(server.createScope(), [member.id], ({ db }) =>
      db.updateTable('organisations').set(columns).where('id', '=', orgId).execute(),
    );
  return { member, updateOrganisation };
}

test("cutting the cutoff at 11:00 leaves that day's 09:20 post on time", async () => {
  const { member, updateOrganisation } = await createMember();
  await server.setTime('2027-01-12T09:20:00Z');
  await member.postUpdate();
  await server.setTime('2027-01-12T11:00:00Z');
  await updateOrganisation({ cutoff_minutes: 15 });
  expect((await findDayRecord(server, member, '2027-01-12')).timing).toBe('on_time');
});

test('an edit before the new deadline applies from today', async () => {
  const { updateOrganisation } = await createMember();
  await server.setTime('2027-01-12T08:00:00Z');
  expect(await updateOrganisation({ cutoff_minutes: 15 })).toEqual({ appliesFrom: '2027-01-12' });
});

test('an edit skips a date whose deadline it would move into the past', async () => {
  const { member, updateOrganisation } = await createMember();
  await server.setTime('2027-01-12T09:20:00Z');
  expect(await updateOrganisation({ cutoff_minutes: 15 })).toEqual({ appliesFrom: '2027-01-13' });
  expect((await member.postUpdate()).timing).toBe('on_time');
});

test('a move to an earlier zone does not reopen a closed date', async () => {
  const { member, updateOrganisation } = await createMember();
  await server.setTime('2027-01-13T01:00:00Z');
  await updateOrganisation({ timezone: 'America/Los_Angeles' });
  expect((await member.api.home.get()).workDate).toBe('2027-01-13');
});
