import { describe, expect, test } from 'vitest';
import { findDayRecord } from '../../../test/day-records.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

async function postQueuedUpdate({ submittedAt, receivedAt }) {
  const { member, lead } = await server.createOrganisation({ member: {}, lead: { role: 'lead' } });
  await server.setTime(receivedAt);
  const response = await member.postUpdate({
    queuedMs: Date.parse(receivedAt) - Date.parse(submittedAt),
  });
  return { member, lead, response, record: await findDayRecord(server, member, response.workDate) };
}

describe('within the offline allowance', () => {
  test('a post submitted at 09:25 and received at 09:41 is on time and shows the delay', async () => {
    const { response } = await postQueuedUpdate({
      submittedAt: '2027-01-12T09:25Z',
      receivedAt: '2027-01-12T09:41Z',
    });
    expect(response).toMatchObject({
      timing: 'on_time',
      postedTime: '09:25',
      synced: { time: '09:41' },
    });
  });

  test('a delay of two minutes is not shown', async () => {
    const { response } = await postQueuedUpdate({
      submittedAt: '2027-01-12T09:25Z',
      receivedAt: '2027-01-12T09:27Z',
    });
    expect(response.synced).toBeNull();
  });

  test('a post counts in full after its date has closed', async () => {
    const { response, record } = await postQueuedUpdate({
      submittedAt: '2027-01-12T23:00Z',
      receivedAt: '2027-01-13T01:00Z',
    });
    expect(response.workDate).toBe('2027-01-12');
    expect(record).toEqual({ status: 'present', hours: 8, timing: 'late', xp: 3 });
  });

  test('a negative queuedMs counts as 0', async () => {
    const { response } = await postQueuedUpdate({
      submittedAt: '2027-01-13T09:00Z',
      receivedAt: '2027-01-12T09:45Z',
    });
    expect(response).toMatchObject({ workDate: '2027-01-12', postedTime: '09:45' });
  });
});

describe('past the offline allowance', () => {
  test('a post that arrives by its deadline is on time', async () => {
    const { response } = await postQueuedUpdate({
      submittedAt: '2027-01-12T05:00Z',
      receivedAt: '2027-01-12T09:30Z',
    });
    expect(response.timing).toBe('on_time');
  });

  test('a post that arrives after its deadline is late', async () => {
    const { record } = await postQueuedUpdate({
      submittedAt: '2027-01-12T09:20Z',
      receivedAt: '2027-01-12T11:21Z',
    });
    expect(record).toEqual({ status: 'present', hours: 8, timing: 'late', xp: 3 });
  });

  test('a closed date stays absent with no XP', async () => {
    const { response, record } = await postQueuedUpdate({
      submittedAt: '2027-01-12T09:20Z',
      receivedAt: '2027-01-13T08:00Z',
    });
    expect(response.workDate).toBe('2027-01-12');
    expect(record).toEqual({ status: 'absent', hours: 0, timing: 'late', xp: 0 });
  });

  test('the lead is notified', async () => {
    const { lead, response } = await postQueuedUpdate({
      submittedAt: '2027-01-12T09:20Z',
      receivedAt: '2027-01-13T08:00Z',
    });
    const { items } = await lead.api.notifications.list({});
    expect(items[0]).toMatchObject({ kind: 'device_time_in_doubt', updateId: response.id });
  });

  test('a post older than 30 days is rejected with the limit', async () => {
    await expect(
      postQueuedUpdate({ submittedAt: '2027-01-12T09:20Z', receivedAt: '2027-02-11T09:21Z' }),
    ).rejects.toThrow('over 30 days');
  });
});

test('a post submitted one second before sharing was turned on stays private', async () => {
  const { member, lead, teams } = await server.createOrganisation({
    member: {},
    lead: { role: 'lead' },
  });
  await server.setTime('2027-01-12T09:20Z');
  await lead.api.feed.setSharing({ id: teams.Core, shares: true });

  expect((await member.postUpdate({ queuedMs: 1000 })).shared).toBe(false);
});
