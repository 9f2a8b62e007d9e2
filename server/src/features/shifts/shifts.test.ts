import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  ADMIN,
  createEmail,
  createWeekdayShifts,
  getFieldErrors,
} from '../../../test/administration.ts';
import { findDayRecord } from '../../../test/day-records.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

function setOwnShifts(admin, shifts) {
  return admin.api.shifts.set({ target: { kind: 'people', userIds: [admin.id] }, shifts });
}

test.each([
  ['people', ['Asha', 'Carmen']],
  ['team', ['Asha', 'Bruno']],
  ['location', ['Bruno', 'Carmen']],
  ['organisation', ['Admin', 'Asha', 'Bruno', 'Carmen']],
])('a target of kind %s changes the shifts of %j', async (kind, expectedNames) => {
  const { admin, asha, carmen, teams, locations } = await server.createOrganisation(
    {
      admin: ADMIN,
      asha: {},
      bruno: { location: 'Paris' },
      carmen: { team: 'Sales', location: 'Paris' },
    },
    { locations: [{ name: 'Paris', timezone: 'Europe/Paris' }] },
  );
  const selectors = {
    people: { userIds: [asha.id, carmen.id] },
    team: { teamId: teams.Core },
    location: { locationId: locations.Paris },
  };

  await admin.api.shifts.set({ target: { kind, ...selectors[kind] }, shifts: [] });

  const { items } = await admin.api.people.list({ missing: 'shift' });
  expect(items.map(({ name }) => name)).toEqual(expectedNames);
});

test.each([
  [['people', 'organisation'], '11:00'],
  [['organisation', 'people'], '10:00'],
])('of the targets %j, the later one decides the shift', async (kinds, expectedStart) => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  const startsByKind = { people: '10:00', organisation: '11:00' };

  for (const kind of kinds) {
    const shifts = createWeekdayShifts(startsByKind[kind], '18:00');
    await admin.api.shifts.set({ target: { kind, userIds: [admin.id] }, shifts });
  }

  const { shifts } = await admin.api.people.get({ id: admin.id });
  expect(shifts).toEqual(createWeekdayShifts(expectedStart, '18:00'));
});

test("an invitee keeps their own shift after everyone's was set", async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  await admin.api.shifts.set({ target: { kind: 'organisation' }, shifts: [] });
  const shifts = createWeekdayShifts('10:00', '18:00');

  const invitee = await admin.api.people.invite({ name: 'Asha', email: createEmail(), shifts });

  expect(invitee).toMatchObject({ shifts, hasShift: true });
});

test("setting everyone's shift leaves another organisation's unchanged", async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  const { outsider } = await server.createOrganisation({ outsider: ADMIN });

  await admin.api.shifts.set({ target: { kind: 'organisation' }, shifts: [] });

  expect(await outsider.api.people.get({ id: outsider.id })).toMatchObject({
    shifts: createWeekdayShifts('09:00', '17:00'),
    hasShift: true,
  });
});

describe("setting everyone's shift after a deactivation on a day off", () => {
  const shifts = createWeekdayShifts('09:00', '17:00');

  async function createLeaver() {
    const people = { admin: ADMIN, leaver: { weekdays: [2] } };
    const { admin, leaver } = await server.createOrganisation(people);
    await server.setTime('2027-01-11T08:00:00Z');
    await admin.api.people.deactivate({ id: leaver.id });
    await admin.api.shifts.set({ target: { kind: 'organisation' }, shifts });
    return { admin, leaver };
  }

  test('does not make the last day an absence', async () => {
    const { leaver } = await createLeaver();

    await server.setTime('2027-01-12T00:00:00Z');

    expect((await findDayRecord(server, leaver, '2027-01-11')).status).toBe('off');
  });

  test('applies after a reactivation', async () => {
    const { admin, leaver } = await createLeaver();

    await admin.api.people.reactivate({ id: leaver.id });

    expect((await admin.api.people.get({ id: leaver.id })).shifts).toEqual(shifts);
  });
});

test('setting a shift clears the no-shift flag', async () => {
  const { admin } = await server.createOrganisation({ admin: { ...ADMIN, weekdays: [] } });

  await setOwnShifts(admin, createWeekdayShifts('09:00', '17:00'));

  expect((await admin.api.organisation.overview()).flags.noShift).toBe(0);
});

test('a post after midnight belongs to the date on which an overnight shift starts', async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  await setOwnShifts(admin, createWeekdayShifts('22:00', '06:00'));

  await server.setTime('2027-01-13T00:40:00Z');

  expect((await admin.postUpdate()).workDate).toBe('2027-01-12');
});

test('a shift whose deadline is still ahead applies today', async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  await server.setTime('2027-01-12T09:00:00Z');

  const { appliesFrom } = await setOwnShifts(admin, createWeekdayShifts('10:00', '18:00'));

  expect(appliesFrom).toBe('2027-01-12');
  expect((await admin.api.home.get()).shift).toEqual({ start: '10:00', end: '18:00' });
});

test('a shift whose deadline has passed skips today', async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  await server.setTime('2027-01-12T09:00:00Z');

  const { appliesFrom } = await setOwnShifts(admin, createWeekdayShifts('07:00', '15:00'));

  expect(appliesFrom).toBe('2027-01-13');
  expect((await admin.api.home.get()).shift).toEqual({ start: '09:00', end: '17:00' });
});

test.each([
  [
    'an overnight shift that ends after 16:00',
    [{ weekday: 1, start: '22:00', end: '16:01' }],
    'shifts',
  ],
  ['a repeated weekday', Array(2).fill({ weekday: 1, start: '09:00', end: '17:00' }), 'shifts'],
  ['weekday 8', [{ weekday: 8, start: '09:00', end: '17:00' }], 'shifts.0.weekday'],
  ['the time 24:00', [{ weekday: 1, start: '09:00', end: '24:00' }], 'shifts.0.end'],
])('%s is rejected', async (_label, shifts, expectedField) => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });

  expect(Object.keys(await getFieldErrors(setOwnShifts(admin, shifts)))).toEqual([expectedField]);
});

test('a selection of over 1,000 people is rejected with the limit', async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  const userIds = Array.from({ length: 1001 }, () => randomUUID());

  const request = admin.api.shifts.set({ target: { kind: 'people', userIds }, shifts: [] });

  await expect(request).rejects.toThrow('at most 1,000 people');
});
