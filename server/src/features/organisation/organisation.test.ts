import { isTimeZone } from '@standup/domain/zone';
import { describe, expect, test } from 'vitest';
import { ADMIN, createEmail, getFieldErrors } from '../../../test/administration.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

describe('settings', () => {
  test('cutting the cutoff to 15 at 11:00 leaves the 09:20 post on time', async () => {
    const { admin } = await server.createOrganisation({ admin: ADMIN });
    await server.setTime('2027-01-12T09:20:00Z');
    const { id } = await admin.postUpdate();
    await server.setTime('2027-01-12T11:00:00Z');

    await admin.api.organisation.update({ cutoffMinutes: 15 });

    expect((await admin.api.updates.get({ id })).timing).toBe('on_time');
  });

  test.each([
    ['09:10', '2027-01-12', '09:15'],
    ['09:20', '2027-01-13', '09:30'],
  ])(
    "a cutoff of 15 set at %s applies from %s, and that day's deadline is %s",
    async (time, date, deadlineTime) => {
      const { admin } = await server.createOrganisation({ admin: ADMIN });
      await server.setTime(`2027-01-12T${time}:00Z`);

      const { appliesFrom } = await admin.api.organisation.update({ cutoffMinutes: 15 });

      expect(appliesFrom).toBe(date);
      expect((await admin.api.home.get()).schedule[0].deadlineTime).toBe(deadlineTime);
    },
  );

  test('a longer offline allowance gives a delayed post full credit', async () => {
    const { admin } = await server.createOrganisation({ admin: ADMIN });
    await admin.api.organisation.update({ offlineAllowanceMinutes: 240 });
    await server.setTime('2027-01-12T12:20:00Z');

    expect((await admin.postUpdate({ queuedMs: 180 * 60_000 })).timing).toBe('on_time');
  });

  test('a plan change reaches members at once', async () => {
    const { admin, member } = await server.createOrganisation({ admin: ADMIN, member: {} });

    await admin.api.organisation.update({ plan: 'basic' });

    expect((await member.api.me.get()).organisation.plan).toBe('basic');
  });

  test('an update keeps the settings that it omits', async () => {
    const { admin } = await server.createOrganisation({ admin: ADMIN }, { holidayCountry: 'IN' });
    const before = await admin.api.organisation.get();

    await admin.api.organisation.update({ name: 'Renamed' });

    expect(await admin.api.organisation.get()).toEqual({ ...before, name: 'Renamed' });
  });

  test.each([
    ['cutoffMinutes', 721],
    ['cutoffMinutes', -1],
    ['cutoffMinutes', 1.5],
    ['offlineAllowanceMinutes', 1e12],
    ['timezone', '+05:30'],
    ['holidayRegion', 'ENG'],
    ['name', ''],
  ])('%s cannot be %j', async (field, value) => {
    const { admin } = await server.createOrganisation({ admin: ADMIN });

    expect(await getFieldErrors(admin.api.organisation.update({ [field]: value }))).toHaveProperty(
      field,
    );
  });
});

describe('the holiday calendar', () => {
  const ENGLAND = { holidayCountry: 'GB', holidayRegion: 'ENG' };
  const createdAt = '2027-03-29T06:00:00Z';

  test('is loaded when the organisation is created', async () => {
    const { admin } = await server.createOrganisation({ admin: ADMIN }, { createdAt, ...ENGLAND });

    expect((await admin.api.home.get()).schedule[0].holidayName).toBe('Easter Monday');
  });

  test('is loaded when it is selected', async () => {
    const { admin } = await server.createOrganisation({ admin: ADMIN }, { createdAt });

    await admin.api.organisation.update(ENGLAND);

    expect((await admin.api.home.get()).schedule[0].holidayName).toBe('Easter Monday');
  });
});

describe('the overview', () => {
  test('has no completed step for a new organisation', async () => {
    const { admin } = await server.createOrganisation({ admin: ADMIN });

    const { checklist } = await admin.api.organisation.overview();

    expect(checklist).toEqual({ settings: false, teams: false, people: false, leads: false });
  });

  test('has every step completed after setup', async () => {
    const { admin } = await server.createOrganisation({ admin: ADMIN });
    await admin.api.organisation.update({});
    const team = await admin.api.teams.create({ name: 'Core' });
    await admin.api.people.invite({
      name: 'Lead',
      email: createEmail(),
      role: 'lead',
      teamId: team.id,
    });

    const { checklist } = await admin.api.organisation.overview();

    expect(checklist).toEqual({ settings: true, teams: true, people: true, leads: true });
  });

  test('flags people with no shift or team, and teams with no lead', async () => {
    const { admin } = await server.createOrganisation({
      admin: ADMIN,
      asha: { weekdays: [] },
      bruno: { weekdays: [], team: 'Sales' },
      carmen: { team: 'Support' },
    });

    expect((await admin.api.organisation.overview()).flags).toEqual({
      pastLastDay: 0,
      noTeam: 1,
      noShift: 2,
      noLead: 3,
    });
  });

  test.each([
    { time: '2027-01-12T23:59:00Z', expectedNames: [] },
    { time: '2027-01-13T00:00:00Z', expectedNames: ['Leaver'] },
  ])(
    'at $time, flags $expectedNames as past a last day of 12 January',
    async ({ time, expectedNames }) => {
      const { admin, leaver } = await server.createOrganisation({ admin: ADMIN, leaver: {} });
      await admin.api.people.update({ id: leaver.id, lastDay: '2027-01-12' });

      await server.setTime(time);

      const { flags } = await admin.api.organisation.overview();
      const { items } = await admin.api.people.list({ status: 'past-last-day' });
      expect(flags.pastLastDay).toBe(expectedNames.length);
      expect(items.map(({ name }) => name)).toEqual(expectedNames);
    },
  );

  test('does not flag a deactivated person or the team that they leave empty', async () => {
    const { admin, leaver } = await server.createOrganisation({
      admin: ADMIN,
      leaver: { weekdays: [] },
    });

    await admin.api.people.deactivate({ id: leaver.id });

    expect((await admin.api.organisation.overview()).flags).toMatchObject({
      noShift: 0,
      noLead: 0,
    });
  });
});

describe('the time zone list', async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  const { items } = await admin.api.organisation.timeZones();
  const names = items.map(({ name }) => name);

  test.each([
    ['Asia/Kolkata', 'Asia/Calcutta'],
    ['Europe/Kyiv', 'Europe/Kiev'],
  ])('has %s in place of %s', (currentName, formerName) => {
    expect(names).toContain(currentName);
    expect(names).not.toContain(formerName);
  });

  test('has only names that the server accepts', () => {
    expect(names.filter((name) => !isTimeZone(name))).toEqual([]);
  });

  test('gives the current offset', () => {
    expect(items.find(({ name }) => name === 'Asia/Kolkata').offset).toBe('UTC+05:30');
  });
});
