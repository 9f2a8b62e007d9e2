import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { findDayRecord } from '../../../test/day-records.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

async function createMemberAt(isoTime, person = {}, options = {}) {
  const { member } = await server.createOrganisation({ member: person }, options);
  await server.setTime(isoTime);
  return member;
}

describe('timing', () => {
  test.each([
    ['09:20:00', { timing: 'on_time', xpGained: 10, postedTime: '09:20' }],
    ['09:30:00', { timing: 'on_time', xpGained: 10, postedTime: '09:30:00' }],
    ['09:30:01', { timing: 'late', xpGained: 3, postedTime: '09:30:01' }],
  ])('a post at %s gives %o', async (time, expected) => {
    const member = await createMemberAt(`2027-01-12T${time}Z`);
    expect(await member.postUpdate()).toMatchObject(expected);
  });

  test("uses the zone of the user's location", async () => {
    const locations = [{ name: 'New York', timezone: 'America/New_York' }];
    const member = await createMemberAt(
      '2027-01-12T14:30:00Z',
      { location: 'New York' },
      { locations },
    );
    expect((await member.postUpdate()).timing).toBe('on_time');
  });

  test("the first post marks the day present with the shift's hours", async () => {
    const member = await createMemberAt('2027-01-12T09:20:00Z');
    await member.postUpdate();
    expect(await findDayRecord(server, member, '2027-01-12')).toMatchObject({
      status: 'present',
      hours: 8,
    });
  });
});

describe('on a 22:00-06:00 shift', () => {
  const nightShift = { start: '22:00', end: '06:00', weekdays: [1, 2, 3, 4, 5, 6] };

  test("a post at 00:40 is the previous date's: late, present and 8 hours", async () => {
    const member = await createMemberAt('2027-01-13T00:40:00Z', nightShift);
    await member.postUpdate();
    expect(await findDayRecord(server, member, '2027-01-12')).toEqual({
      status: 'present',
      hours: 8,
      timing: 'late',
      xp: 3,
    });
  });

  test.each([
    ['09:59:59', true],
    ['10:00:00', false],
  ])('at %s the next morning, editable is %s', async (time, expectedEditable) => {
    const member = await createMemberAt('2027-01-13T00:40:00Z', nightShift);
    const { id } = await member.postUpdate();
    await server.setTime(`2027-01-13T${time}Z`);
    expect((await member.api.updates.get({ id })).can.edit).toBe(expectedEditable);
  });

  test('a post at 22:10 is on time for its own date', async () => {
    const member = await createMemberAt('2027-01-13T22:10:00Z', nightShift);
    expect(await member.postUpdate()).toMatchObject({ workDate: '2027-01-13', timing: 'on_time' });
  });

  test('the night of a clock change has 8 hours', async () => {
    const member = await createMemberAt('2027-03-27T22:10:00Z', nightShift);
    await member.postUpdate();
    expect((await findDayRecord(server, member, '2027-03-27')).hours).toBe(8);
  });
});

describe('a post on a non-working day', () => {
  test.each([
    ['off', '2027-01-09'],
    ['holiday', '2027-01-11'],
  ])('leaves the status %s, with no timing, XP or hours', async (status, date) => {
    const member = await createMemberAt(`${date}T09:00:00Z`, {}, { holidays: ['2027-01-11'] });
    await member.postUpdate();
    expect(await findDayRecord(server, member, date)).toEqual({
      status,
      hours: 0,
      timing: null,
      xp: 0,
    });
  });

  test('leaves the streak unchanged', async () => {
    const member = await createMemberAt('2027-01-15T09:00:00Z');
    await member.postUpdate();
    await server.setTime('2027-01-16T15:00:00Z');
    await member.postUpdate();
    expect((await member.api.home.get()).streak).toBe(1);
  });

  test('creates its focus items and blockers', async () => {
    const member = await createMemberAt('2027-01-09T09:00:00Z');
    await member.postUpdate({ next: 'Write tests', blockers: 'No VPN' });
    expect(await member.api.home.get()).toMatchObject({
      openBlockers: 1,
      focus: [{ forDate: '2027-01-11' }],
    });
  });
});

describe('validation', () => {
  test('rejects blank Finished and Next with a field error', async () => {
    const member = await createMemberAt('2027-01-12T09:00:00Z');
    await expect(member.postUpdate({ finished: ' \n', blockers: 'No VPN' })).rejects.toMatchObject({
      status: 400,
      data: { fields: { finished: 'Fill in Finished or Next' } },
    });
  });

  test('accepts 2,000 code points after trimming', async () => {
    const member = await createMemberAt('2027-01-12T09:00:00Z');
    const { id } = await member.postUpdate({ finished: ` ${'😀'.repeat(2000)} ` });
    expect((await member.api.updates.get({ id })).finished).toBe('😀'.repeat(2000));
  });

  test('rejects 2,001 code points and names the limit', async () => {
    const member = await createMemberAt('2027-01-12T09:00:00Z');
    await expect(member.postUpdate({ next: 'a'.repeat(2001) })).rejects.toThrow(
      'Use at most 2,000 characters',
    );
  });
});

describe('a repeated post', () => {
  test('returns the first response', async () => {
    const member = await createMemberAt('2027-01-12T09:20:00Z');
    const firstResponse = await member.postUpdate();
    await server.setTime('2027-01-13T11:00:00Z');
    expect(await member.postUpdate({ id: firstResponse.id })).toEqual(firstResponse);
  });

  test('does not undo a later edit', async () => {
    const member = await createMemberAt('2027-01-12T09:20:00Z');
    const { id } = await member.postUpdate({ finished: 'First' });
    await member.api.updates.edit({ id, finished: 'Edited' });
    await member.postUpdate({ id, finished: 'First' });
    expect((await member.api.updates.get({ id })).finished).toBe('Edited');
  });
});

describe('posts from several devices', () => {
  test('twenty at once give one update, one XP award and one set of blockers', async () => {
    const member = await createMemberAt('2027-01-12T09:20:00Z');

    const responses = await Promise.all(
      Array.from({ length: 20 }, () =>
        member.postUpdate({ blockers: 'No VPN\nWaiting for review' }),
      ),
    );

    expect(new Set(responses.map(({ id }) => id)).size).toBe(1);
    expect(responses.filter(({ xpGained }) => xpGained > 0)).toHaveLength(1);
    expect(await member.api.home.get()).toMatchObject({ xp: 10, streak: 1, openBlockers: 2 });
  });

  test('the better result counts', async () => {
    const member = await createMemberAt('2027-01-12T09:45:00Z');
    await member.postUpdate();
    await member.postUpdate({ queuedMs: 20 * 60_000 });
    expect(await member.api.home.get()).toMatchObject({
      xp: 10,
      streak: 1,
      update: { timing: 'on_time' },
    });
  });

  test('the latest submit sets the text, and the author can read the other', async () => {
    const member = await createMemberAt('2027-01-12T09:45:00Z');
    const { id } = await member.postUpdate({ finished: 'Laptop' });
    await member.postUpdate({ finished: 'Phone', queuedMs: 20 * 60_000 });
    expect(await member.api.updates.get({ id })).toMatchObject({
      finished: 'Laptop',
      otherTexts: [{ finished: 'Phone' }],
    });
  });

  test('a submit that arrives after the date closed does not replace the text', async () => {
    const member = await createMemberAt('2027-01-12T09:00:00Z');
    const { id } = await member.postUpdate({ finished: 'Laptop' });
    await server.setTime('2027-01-13T00:10:00Z');
    await member.postUpdate({ finished: 'Phone', queuedMs: 20 * 60_000 });
    expect(await member.api.updates.get({ id })).toMatchObject({
      finished: 'Laptop',
      otherTexts: [{ finished: 'Phone' }],
    });
  });

  test("an edit under the second device's id reaches the surviving update", async () => {
    const member = await createMemberAt('2027-01-12T09:20:00Z');
    const { id: survivingId } = await member.postUpdate();
    const secondId = randomUUID();
    await member.postUpdate({ id: secondId });
    expect(await member.api.updates.edit({ id: secondId, finished: 'Edited' })).toMatchObject({
      id: survivingId,
      finished: 'Edited',
    });
  });
});
