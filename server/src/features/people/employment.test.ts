import { describe, expect, test } from 'vitest';
import { ADMIN, getFieldErrors } from '../../../test/administration.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

/** Both accounts are created on Friday 8 January. */
function createUsers() {
  return server.createOrganisation({ admin: ADMIN, member: {} });
}

async function listAbsentDates(user) {
  const records = await server.db
    .selectFrom('day_records')
    .select('date')
    .where('user_id', '=', user.id)
    .where('status', '=', 'absent')
    .orderBy('date')
    .execute();
  return records.map(({ date }) => date);
}

describe('employment dates', () => {
  test('limit absences to the dates between them', async () => {
    const { admin, member } = await createUsers();

    await admin.api.people.update({
      id: member.id,
      startDate: '2027-01-12',
      lastDay: '2027-01-13',
    });
    await server.setTime('2027-01-16T12:00:00Z');

    expect(await listAbsentDates(member)).toEqual(['2027-01-12', '2027-01-13']);
  });

  test('clear the absences outside them when they are set afterwards', async () => {
    const { admin, member } = await createUsers();
    await server.setTime('2027-01-16T12:00:00Z');

    await admin.api.people.update({
      id: member.id,
      startDate: '2027-01-12',
      lastDay: '2027-01-13',
    });

    expect(await listAbsentDates(member)).toEqual(['2027-01-12', '2027-01-13']);
  });

  test('add no absence when the start date moves into the past', async () => {
    const { admin, member } = await server.createOrganisation({
      admin: ADMIN,
      member: { startDate: '2027-02-01' },
    });
    await server.setTime('2027-01-14T12:00:00Z');

    await admin.api.people.update({ id: member.id, startDate: '2027-01-11' });
    await server.setTime('2027-01-15T08:00:00Z');

    expect(await listAbsentDates(member)).toEqual([]);
  });

  test('reject a last day before the start date', async () => {
    const { admin, member } = await createUsers();

    const request = admin.api.people.update({ id: member.id, lastDay: '2027-01-07' });

    expect(await getFieldErrors(request)).toHaveProperty('lastDay');
  });
});

describe('deactivation', () => {
  test('ends access at once', async () => {
    const { admin, member } = await createUsers();
    await member.api.me.get();

    await admin.api.people.deactivate({ id: member.id });

    await expect(member.api.me.get()).rejects.toMatchObject({ code: 'ACCOUNT_DEACTIVATED' });
  });

  test('sets the last day to the current work date', async () => {
    const { admin, member } = await server.createOrganisation({
      admin: ADMIN,
      member: { start: '22:00', end: '06:00' },
    });
    await server.setTime('2027-01-13T02:00:00Z');

    await admin.api.people.deactivate({ id: member.id });

    expect((await admin.api.people.get({ id: member.id })).lastDay).toBe('2027-01-12');
  });

  test('with an earlier last day clears the absences after it', async () => {
    const { admin, member } = await createUsers();
    await server.setTime('2027-01-14T12:00:00Z');

    await admin.api.people.deactivate({ id: member.id, lastDay: '2027-01-11' });
    await server.setTime('2027-01-16T12:00:00Z');

    expect(await listAbsentDates(member)).toEqual(['2027-01-11']);
  });

  test('records no absence on a later date that a schedule edit had skipped', async () => {
    const { admin, member } = await createUsers();
    await server.setTime('2027-01-11T11:00:00Z');
    await admin.api.organisation.update({ cutoffMinutes: 15 });

    await admin.api.people.deactivate({ id: member.id, lastDay: '2027-01-08' });
    await server.setTime('2027-01-12T12:00:00Z');

    expect(await listAbsentDates(member)).toEqual([]);
  });

  test('rejects a last day in the future', async () => {
    const { admin, member } = await createUsers();

    const request = admin.api.people.deactivate({ id: member.id, lastDay: '2027-01-29' });

    expect(await getFieldErrors(request)).toHaveProperty('lastDay');
  });

  test('works before the start date', async () => {
    const { admin, member } = await server.createOrganisation({
      admin: ADMIN,
      member: { startDate: '2027-02-01' },
    });

    await admin.api.people.deactivate({ id: member.id });

    expect((await admin.api.people.get({ id: member.id })).active).toBe(false);
  });

  test('prevents clearing the last day', async () => {
    const { admin, member } = await createUsers();
    await admin.api.people.deactivate({ id: member.id });

    const request = admin.api.people.update({ id: member.id, lastDay: null });

    expect(await getFieldErrors(request)).toHaveProperty('lastDay');
  });

  test('keeps the person on past boards only', async () => {
    const { admin, member, teams } = await createUsers();
    await server.setTime('2027-01-11T09:10:00Z');
    await member.postUpdate();
    await admin.api.people.deactivate({ id: member.id });
    await server.setTime('2027-01-12T09:10:00Z');

    const pastBoard = await admin.api.board.get({ id: teams.Core, date: '2027-01-11' });
    const currentBoard = await admin.api.board.get({ id: teams.Core });

    expect(pastBoard.onTime).toMatchObject([{ userId: member.id }]);
    expect(currentBoard).toMatchObject({ notPosted: [], off: [] });
  });
});

describe('reactivation', () => {
  /** The member posts and is deactivated on Monday 11 January. */
  async function reactivateAt(isoTime) {
    const { admin, member } = await createUsers();
    await server.setTime('2027-01-11T09:10:00Z');
    await member.postUpdate();
    await admin.api.people.deactivate({ id: member.id });
    await server.setTime('2027-01-12T12:00:00Z');
    await server.setTime(isoTime);
    return { member, change: await admin.api.people.reactivate({ id: member.id }) };
  }

  test('records absences only for dates after it', async () => {
    const { member } = await reactivateAt('2027-01-20T14:00:00Z');

    await server.setTime('2027-01-22T08:00:00Z');

    expect(await listAbsentDates(member)).toEqual(['2027-01-21']);
  });

  test.each([
    ['before', '2027-01-14T08:00:00Z', '2027-01-14'],
    ['after', '2027-01-14T14:00:00Z', '2027-01-15'],
  ])('%s the deadline, at %s, applies from %s', async (_label, isoTime, expectedDate) => {
    expect((await reactivateAt(isoTime)).change.appliesFrom).toBe(expectedDate);
  });

  test('does not restore the previous sessions', async () => {
    const { member } = await reactivateAt('2027-01-13T08:00:00Z');

    await expect(member.api.me.get()).rejects.toMatchObject({ status: 401 });
  });

  test('continues the streak', async () => {
    const { member } = await reactivateAt('2027-01-14T09:00:00Z');
    const newSession = server.createClient(member.id);

    await newSession.postUpdate();

    expect((await newSession.api.home.get()).streak).toBe(2);
  });
});
