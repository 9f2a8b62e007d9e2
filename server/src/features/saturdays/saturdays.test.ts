import { addDays } from '@standup/domain/calendar-date';
import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

const SATURDAY = '2027-01-16';
const MORNING = { start: '10:00', end: '13:00' };

function createOrganisation() {
  return server.createOrganisation(
    { admin: { role: 'admin' }, member: {}, remote: { team: 'Support', location: 'Leeds' } },
    { locations: [{ name: 'Leeds', timezone: 'Europe/London' }] },
  );
}

async function getSaturdayShift(user) {
  const { schedule } = await user.api.home.get();
  return schedule.find(({ date }) => date === SATURDAY).shift;
}

async function listDates(admin, input = {}) {
  return (await admin.api.saturdays.list(input)).items.map(({ date }) => date);
}

describe('adding a working Saturday', () => {
  test('without hours uses the weekday shift', async () => {
    const { admin, member } = await createOrganisation();

    await admin.api.saturdays.add({ dates: [SATURDAY] });

    expect(await getSaturdayShift(member)).toEqual({ start: '09:00', end: '17:00' });
  });

  test('a second time changes its hours', async () => {
    const { admin, member } = await createOrganisation();
    await admin.api.saturdays.add({ dates: [SATURDAY] });

    await admin.api.saturdays.add({ dates: [SATURDAY], shift: MORNING });

    expect(await getSaturdayShift(member)).toEqual(MORNING);
  });

  test('counts a repeated date once', async () => {
    const { admin } = await createOrganisation();

    expect((await admin.api.saturdays.add({ dates: [SATURDAY, SATURDAY] })).count).toBe(1);
  });

  test.each([
    ['team', ({ teams }) => ({ teamId: teams.Support })],
    ['location', ({ locations }) => ({ locationId: locations.Leeds })],
  ])('for a %s covers only its people', async (_kind, getAudience) => {
    const organisation = await createOrganisation();
    const { admin, member, remote } = organisation;

    await admin.api.saturdays.add({
      dates: [SATURDAY],
      shift: MORNING,
      ...getAudience(organisation),
    });

    expect(await getSaturdayShift(remote)).toEqual(MORNING);
    expect(await getSaturdayShift(member)).toBeNull();
  });

  test("after today's deadline applies from the next date", async () => {
    const { admin, member } = await createOrganisation();
    await server.setTime('2027-01-16T11:00:00Z');

    const change = await admin.api.saturdays.add({ dates: [SATURDAY, '2027-01-23'] });

    expect(change.appliesFrom).toBe('2027-01-23');
    expect(await getSaturdayShift(member)).toBeNull();
  });

  test.each([
    [{ dates: [] }, 'Choose at least one Saturday'],
    [{ dates: ['2027-01-15'] }, 'Choose a Saturday'],
    [{ dates: ['2027-02-30'] }, 'Use a real date, written YYYY-MM-DD'],
    [{ dates: ['2027-01-02'] }, '2 Jan 2027 has already passed'],
    [{ dates: ['2029-01-06'] }, 'Choose a date up to 31 Dec 2028'],
    [
      { dates: [SATURDAY], shift: { start: '20:00', end: '17:00' } },
      'An overnight shift must end by 16:00',
    ],
  ])('rejects %j', async (input, message) => {
    const { admin } = await createOrganisation();

    await expect(admin.api.saturdays.add(input)).rejects.toMatchObject({ status: 400, message });
  });

  test('rejects a team together with a location', async () => {
    const { admin, teams, locations } = await createOrganisation();
    const input = { dates: [SATURDAY], teamId: teams.Core, locationId: locations.Leeds };

    await expect(admin.api.saturdays.add(input)).rejects.toMatchObject({ status: 400 });
  });
});

describe('the preview', () => {
  const input = {
    pattern: { kind: 'monthly', ordinals: ['first', 'third'] },
    from: '2027-01-09',
    to: '2027-02-10',
  };

  test('marks the holidays and existing records among the dates', async () => {
    const { admin } = await createOrganisation();
    await admin.api.holidays.add({ name: 'Pongal', date: SATURDAY });
    await admin.api.saturdays.add({ dates: ['2027-02-06'] });

    expect((await admin.api.saturdays.preview(input)).items).toEqual([
      { date: SATURDAY, holidayName: 'Pongal', isAlreadyAdded: false },
      { date: '2027-02-06', holidayName: null, isAlreadyAdded: true },
    ]);
  });

  test.each([
    [undefined, 'Carnival in Leeds'],
    ['Support', 'Carnival'],
    ['Core', null],
  ])("for team %s names a location's holiday as %s", async (teamName, expected) => {
    const { admin, teams, locations } = await createOrganisation();
    await admin.api.holidays.add({ name: 'Carnival', date: SATURDAY, locationId: locations.Leeds });

    const { items } = await admin.api.saturdays.preview({ ...input, teamId: teams[teamName] });

    expect(items[0].holidayName).toBe(expected);
  });

  test('ignores a holiday that is not observed', async () => {
    const { admin } = await createOrganisation();
    const { id } = await admin.api.holidays.add({ name: 'Pongal', date: SATURDAY });
    await admin.api.holidays.setObserved({ id, observed: false });

    expect((await admin.api.saturdays.preview(input)).items[0].holidayName).toBeNull();
  });
});

describe('the list', () => {
  test('shows past Saturdays newest first', async () => {
    const { admin } = await createOrganisation();
    await admin.api.saturdays.add({ dates: ['2027-01-09', SATURDAY, '2027-01-23'] });
    await server.setTime('2027-01-18T08:00:00Z');

    expect(await listDates(admin, { period: 'past' })).toEqual([SATURDAY, '2027-01-09']);
  });

  test('continues on a second page', async () => {
    const { admin } = await createOrganisation();
    const dates = Array.from({ length: 102 }, (_, index) => addDays(SATURDAY, 7 * index));
    await admin.api.saturdays.add({ dates });

    const firstPage = await admin.api.saturdays.list({});

    expect(firstPage.more).toBe(true);
    expect(await listDates(admin, { after: firstPage.items.at(-1).id })).toEqual(dates.slice(100));
  });
});

describe('removing', () => {
  async function createThreeSaturdays() {
    const organisation = await createOrganisation();
    await organisation.admin.api.saturdays.add({ dates: ['2027-01-09', SATURDAY, '2027-01-23'] });
    const { items } = await organisation.admin.api.saturdays.list({});
    return { ...organisation, id: items[1].id };
  }

  test('one Saturday keeps the others', async () => {
    const { admin, id } = await createThreeSaturdays();

    await admin.api.saturdays.remove({ id });

    expect(await listDates(admin)).toEqual(['2027-01-09', '2027-01-23']);
  });

  test('later Saturdays keeps those of another audience', async () => {
    const { admin, teams, id } = await createThreeSaturdays();
    await admin.api.saturdays.add({ dates: ['2027-01-30'], teamId: teams.Support });

    await admin.api.saturdays.remove({ id, includeLater: true });

    expect(await listDates(admin)).toEqual(['2027-01-09', '2027-01-30']);
  });

  test('a past Saturday is rejected', async () => {
    const { admin, id } = await createThreeSaturdays();
    await server.setTime('2027-01-18T08:00:00Z');

    await expect(admin.api.saturdays.remove({ id })).rejects.toMatchObject({ status: 400 });
  });

  test('is audited, as adding is', async () => {
    const { admin, id } = await createThreeSaturdays();

    await admin.api.saturdays.remove({ id });

    const { items } = await admin.api.audit.list({});
    expect(items.map(({ summary }) => summary)).toEqual([
      'Removed the working Saturday on 16 Jan 2027 for everyone',
      'Set 3 working Saturdays from 9 Jan 2027 to 23 Jan 2027 for everyone, usual hours',
    ]);
  });
});
