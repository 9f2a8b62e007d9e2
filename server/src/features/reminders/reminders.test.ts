import { randomUUID } from 'node:crypto';
import { DAY } from '@standup/domain/time';
import { describe, expect, test } from 'vitest';
import { countStatements } from '../../../test/count-statements.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { reminderSweep } from './jobs.ts';
import { deliverDueReminders } from './service.ts';

const server = await startSuiteServer();
const MONDAY = '2027-01-11';

function setMondayTime(time) {
  return server.setTime(`${MONDAY}T${time}Z`);
}

/** Returns at 06:00 on Monday, after a sweep has stored the member's next check. */
async function createMember(memberFields = {}, organisationFields = {}) {
  const organisation = await server.createOrganisation(
    { member: memberFields, admin: { role: 'admin' } },
    { createdAt: '2027-01-10T12:00:00Z', ...organisationFields },
  );
  await setMondayTime('06:00');
  return organisation;
}

async function listReminders(user) {
  const { items } = await user.api.notifications.list({});
  return items.filter(({ kind }) => kind === 'reminder');
}

async function listRemindedDatesAt(time, user) {
  await setMondayTime(time);
  return (await listReminders(user)).map(({ date }) => date);
}

function enterLeave(user, part = 'full') {
  return user.api.leave.enter({
    id: randomUUID(),
    userId: user.id,
    from: MONDAY,
    to: MONDAY,
    kind: 'annual',
    part,
  });
}

describe('the in-app reminder', () => {
  test('is not delivered before the shift starts', async () => {
    const { member } = await createMember();
    expect(await listRemindedDatesAt('08:59:59', member)).toEqual([]);
  });

  test('is delivered once per work date, from the start of the shift', async () => {
    const { member } = await createMember();
    await setMondayTime('09:00');
    await member.api.settings.update({ reminderTime: '10:00' });
    await setMondayTime('10:00');
    expect(await listReminders(member)).toMatchObject([
      { date: MONDAY, createdAt: `${MONDAY}T09:00:00.000Z` },
    ]);
  });

  test('is delivered once when several servers sweep at the same time', async () => {
    const { member } = await createMember();
    server.clock.stoppedAt = Date.parse(`${MONDAY}T09:00Z`);
    await Promise.all(Array.from({ length: 4 }, () => reminderSweep.run(server.createScope())));
    expect(await listReminders(member)).toHaveLength(1);
  });

  test('is not repeated by a slow sweep that started on the previous work date', async () => {
    const { member } = await createMember();
    await member.api.settings.update({ reminderTime: '00:00' });
    await setMondayTime('23:59');
    const slowSweepScope = server.createScope();
    await server.setTime('2027-01-12T00:00Z');

    await deliverDueReminders(slowSweepScope, [member.id]);

    expect(await listReminders(member)).toMatchObject([{ date: '2027-01-12' }, { date: MONDAY }]);
  });

  test('is delivered only for the current work date after an outage', async () => {
    const { member } = await createMember();
    await server.setTime('2027-01-14T11:00Z');
    expect(await listReminders(member)).toMatchObject([{ date: '2027-01-14' }]);
  });

  test("belongs to a night shift's work date after midnight", async () => {
    const { member } = await createMember({ start: '22:00', end: '06:00' });
    await member.api.settings.update({ reminderTime: '00:30' });
    await server.setTime('2027-01-12T00:30Z');
    expect(await listReminders(member)).toMatchObject([{ date: MONDAY }]);
  });

  test('links to the update once there is one', async () => {
    const { member } = await createMember();
    await setMondayTime('09:00');
    const { id } = await member.postUpdate();
    expect(await listReminders(member)).toMatchObject([{ updateId: id }]);
  });

  test('is marked read by the post', async () => {
    const { member } = await createMember();
    await setMondayTime('09:00');
    await member.postUpdate();
    expect(await listReminders(member)).toMatchObject([{ read: true }]);
  });

  test('stays unread when a queued post for an earlier date arrives', async () => {
    const { member } = await createMember();
    await setMondayTime('09:00');
    await member.postUpdate({ queuedMs: DAY });
    expect(await listReminders(member)).toMatchObject([{ read: false }]);
  });

  test.each([
    ['a day off', { weekdays: [2] }, {}],
    ['a holiday', {}, { holidays: [MONDAY] }],
  ])('is not delivered on %s', async (_label, memberFields, organisationFields) => {
    const { member } = await createMember(memberFields, organisationFields);
    expect(await listRemindedDatesAt('09:00', member)).toEqual([]);
  });

  test.each([
    ['a post', ({ member }) => member.postUpdate()],
    ['a day of leave', ({ member }) => enterLeave(member)],
    ['a morning off', ({ member }) => enterLeave(member, 'morning')],
    [
      'a later reminder time',
      ({ member }) => member.api.settings.update({ reminderTime: '09:15' }),
    ],
  ])('is not delivered at 09:00 after %s', async (_label, applyChange) => {
    const organisation = await createMember();
    await applyChange(organisation);
    expect(await listRemindedDatesAt('09:00', organisation.member)).toEqual([]);
  });

  test.each([
    ['reminder time', ({ member }) => member.api.settings.update({ reminderTime: '08:00' })],
    ['zone', ({ admin }) => admin.api.organisation.update({ timezone: 'Europe/Paris' })],
    [
      'shift',
      ({ admin }) =>
        admin.api.shifts.set({
          target: { kind: 'organisation' },
          shifts: [{ weekday: 1, start: '08:00', end: '16:00' }],
        }),
    ],
  ])('moves to 08:00 with a change of %s', async (_label, applyChange) => {
    const organisation = await createMember();
    await applyChange(organisation);
    expect(await listRemindedDatesAt('08:00', organisation.member)).toEqual([MONDAY]);
  });

  test('is delivered after leave is cancelled', async () => {
    const { member } = await createMember();
    const { id } = await enterLeave(member);
    await setMondayTime('07:00');
    await member.api.leave.cancel({ id });
    expect(await listRemindedDatesAt('09:00', member)).toEqual([MONDAY]);
  });

  test('costs one statement per sweep while nothing is due', async () => {
    await createMember();
    server.clock.stoppedAt = Date.parse(`${MONDAY}T06:01Z`);
    expect(await countStatements(() => reminderSweep.run(server.createScope()))).toBe(1);
  });
});

describe('the e-mail fallback', () => {
  /** Returns at 09:00 on Monday, when the in-app reminder has been delivered. */
  async function createRemindedMember() {
    const organisation = await createMember();
    await organisation.member.api.settings.update({ remindByEmail: true });
    await setMondayTime('09:00');
    return organisation;
  }

  async function listEmailsAt(time, user) {
    await setMondayTime(time);
    await server.runJobs();
    return server.inbox.messages.filter(({ to }) => to === user.email);
  }

  test('is not sent before 15 minutes have passed', async () => {
    const { member } = await createRemindedMember();
    expect(await listEmailsAt('09:14:59', member)).toEqual([]);
  });

  test('is sent after 15 minutes with a link to Compose', async () => {
    const { member } = await createRemindedMember();
    expect(await listEmailsAt('09:15', member)).toMatchObject([
      { text: expect.stringContaining(`${server.url}/compose`) },
    ]);
  });

  test('is sent once when several servers sweep at the same time', async () => {
    const { member } = await createRemindedMember();
    await Promise.all([setMondayTime('09:15'), setMondayTime('09:15')]);
    expect(await listEmailsAt('09:16', member)).toHaveLength(1);
  });

  test('is off by default', async () => {
    const { member } = await createMember();
    await setMondayTime('09:00');
    expect(await listEmailsAt('09:15', member)).toEqual([]);
  });

  test.each([
    ['reads the reminder', ({ member }) => member.api.notifications.markRead({})],
    ['posts', ({ member }) => member.postUpdate()],
    ['enters leave', ({ member }) => enterLeave(member)],
    ['turns it off', ({ member }) => member.api.settings.update({ remindByEmail: false })],
    ['is deactivated', ({ member, admin }) => admin.api.people.deactivate({ id: member.id })],
  ])('is not sent if the member %s while the job is queued', async (_label, applyChange) => {
    const organisation = await createRemindedMember();
    await setMondayTime('09:15');
    await applyChange(organisation);
    expect(await listEmailsAt('09:15', organisation.member)).toEqual([]);
  });
});
