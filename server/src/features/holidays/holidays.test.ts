import { describe, expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

const EASTER_MONDAY = '2027-03-29';

/** `member` follows England's calendar, and `scot` follows Scotland's at the location Glasgow. */
function createOrganisation(options = {}) {
  return server.createOrganisation(
    { admin: { role: 'admin', weekdays: [] }, member: {}, scot: { location: 'Glasgow' } },
    {
      createdAt: '2027-03-12T12:00:00Z',
      holidayCountry: 'GB',
      holidayRegion: 'ENG',
      locations: [
        { name: 'Glasgow', timezone: 'Europe/London', holidayCountry: 'GB', holidayRegion: 'SCT' },
      ],
      ...options,
    },
  );
}

async function getDayKind(user, date) {
  const { schedule } = await user.api.home.get();
  return schedule.find((day) => day.date === date).kind;
}

async function getStatus(user, date) {
  return (await user.api.timesheets.get({ from: date, to: date })).days[0].status;
}

async function getHolidayId(admin, date) {
  const { items } = await admin.api.holidays.list({});
  return items.find((holiday) => holiday.date === date).id;
}

describe('public holidays', () => {
  test("follow the calendar of each person's location", async () => {
    const { member, scot } = await createOrganisation();

    expect(await getDayKind(member, EASTER_MONDAY)).toBe('holiday');
    expect(await getDayKind(scot, EASTER_MONDAY)).toBe('shift');
  });

  test('are working days when marked as not observed', async () => {
    const { admin, member } = await createOrganisation();
    const id = await getHolidayId(admin, EASTER_MONDAY);

    await admin.api.holidays.setObserved({ id, observed: false });

    expect(await getDayKind(member, EASTER_MONDAY)).toBe('shift');
  });

  test('stop applying when another region is selected', async () => {
    const { admin, member } = await createOrganisation();

    await admin.api.organisation.update({ holidayCountry: 'GB', holidayRegion: 'SCT' });

    expect(await getDayKind(member, EASTER_MONDAY)).toBe('shift');
  });

  test('cannot be removed', async () => {
    const { admin } = await createOrganisation();
    const id = await getHolidayId(admin, EASTER_MONDAY);

    await expect(admin.api.holidays.remove({ id })).rejects.toMatchObject({
      code: 'PUBLIC_HOLIDAY',
    });
  });

  test('excuse only their own calendar when observed after the date', async () => {
    const { admin, member, scot } = await createOrganisation();
    const id = await getHolidayId(admin, EASTER_MONDAY);
    await admin.api.holidays.setObserved({ id, observed: false });
    await server.setTime('2027-03-30T07:00:00Z');

    await admin.api.holidays.setObserved({ id, observed: true });

    expect(await getStatus(member, EASTER_MONDAY)).toBe('holiday');
    expect(await getStatus(scot, EASTER_MONDAY)).toBe('absent');
  });
});

describe('the list', () => {
  test('reports a coming year that has no data', async () => {
    const { admin } = await createOrganisation({ createdAt: '2099-06-01T12:00:00Z' });

    expect((await admin.api.holidays.list({})).yearsWithoutData).toEqual([2099, 2100]);
  });

  test('reports a country that needs a region', async () => {
    const { admin } = await createOrganisation({ holidayRegion: null });

    expect((await admin.api.holidays.list({})).isRegionMissing).toBe(true);
  });
});

describe('a manual holiday', () => {
  const offsite = { name: 'Offsite', date: '2027-03-23' };

  test('applies from its own date', async () => {
    const { admin } = await createOrganisation();

    expect((await admin.api.holidays.add(offsite)).appliesFrom).toBe(offsite.date);
  });

  test('for a location covers only that location', async () => {
    const { admin, member, scot, locations } = await createOrganisation();

    await admin.api.holidays.add({ ...offsite, locationId: locations.Glasgow });

    expect(await getDayKind(scot, offsite.date)).toBe('holiday');
    expect(await getDayKind(member, offsite.date)).toBe('shift');
  });

  test("cannot name another organisation's location", async () => {
    const { locations } = await createOrganisation();
    const { admin } = await createOrganisation();

    const request = admin.api.holidays.add({ ...offsite, locationId: locations.Glasgow });

    await expect(request).rejects.toMatchObject({ status: 404 });
  });

  test('cannot be added twice on one date', async () => {
    const { admin } = await createOrganisation();
    await admin.api.holidays.add(offsite);

    await expect(admin.api.holidays.add(offsite)).rejects.toHaveProperty('data.fields.date');
  });

  test('is a working day again once removed', async () => {
    const { admin, member } = await createOrganisation();
    const { id } = await admin.api.holidays.add(offsite);

    await admin.api.holidays.remove({ id });

    expect(await getDayKind(member, offsite.date)).toBe('shift');
  });

  test('stays a holiday when removed on its date after the deadline', async () => {
    const { admin, member } = await createOrganisation();
    const { id } = await admin.api.holidays.add(offsite);
    await server.setTime('2027-03-23T11:00:00Z');

    expect(await admin.api.holidays.remove({ id })).toEqual({ appliesFrom: null });
    expect(await getDayKind(member, offsite.date)).toBe('holiday');
  });

  test('has each change in the audit log', async () => {
    const { admin } = await createOrganisation();
    const { id } = await admin.api.holidays.add(offsite);
    await admin.api.holidays.setObserved({ id, observed: false });
    await admin.api.holidays.remove({ id });

    const { items } = await admin.api.audit.list({});

    expect(items.map(({ summary }) => summary)).toEqual([
      'Removed the holiday Offsite on 23 Mar 2027',
      'Marked Offsite on 23 Mar 2027 as not observed',
      'Added the holiday Offsite on 23 Mar 2027 for everyone',
    ]);
  });
});

describe('declaring a past date a holiday', () => {
  const snowDay = { name: 'Snow day', date: '2027-03-16' };

  /** `member` posts on the days before and after the snow day, and `scot` on the day itself. */
  async function createMissedDay() {
    const organisation = await createOrganisation();
    await server.setTime('2027-03-15T09:10:00Z');
    await organisation.member.postUpdate();
    await server.setTime('2027-03-16T09:10:00Z');
    await organisation.scot.postUpdate();
    await server.setTime('2027-03-17T09:10:00Z');
    await organisation.member.postUpdate();
    return organisation;
  }

  test('turns its absences into holidays', async () => {
    const { admin, member } = await createMissedDay();

    expect(await admin.api.holidays.add(snowDay)).toMatchObject({ excusedCount: 1 });
    expect(await getStatus(member, snowDay.date)).toBe('holiday');
  });

  test('restores the streak that the absence reset', async () => {
    const { admin, member } = await createMissedDay();

    await admin.api.holidays.add(snowDay);

    expect((await member.api.home.get()).streak).toBe(2);
  });

  test('leaves a user who posted as present', async () => {
    const { admin, scot } = await createMissedDay();

    await admin.api.holidays.add(snowDay);

    expect(await getStatus(scot, snowDay.date)).toBe('present');
  });

  test('uses the location that the user had on that date', async () => {
    const { admin, member, locations } = await createMissedDay();
    await admin.api.people.update({ id: member.id, locationId: locations.Glasgow });

    await admin.api.holidays.add({ ...snowDay, locationId: locations.Glasgow });

    expect(await getStatus(member, snowDay.date)).toBe('absent');
  });

  test('is rejected while the date is locked', async () => {
    const { admin, member } = await createMissedDay();
    await admin.api.corrections.setLock({ lockedThrough: snowDay.date });

    await expect(admin.api.holidays.add(snowDay)).rejects.toMatchObject({ code: 'DATE_LOCKED' });
    expect(await getStatus(member, snowDay.date)).toBe('absent');
  });
});
