import { expect, test } from 'vitest';
import { ADMIN, getFieldErrors } from '../../../test/administration.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const server = await startSuiteServer();

const OFFICE = {
  name: 'Office',
  timezone: 'America/New_York',
  holidayCountry: null,
  holidayRegion: null,
};

/** Creates an organisation in London on Friday 12 March, with `member` at a new location. */
async function createOffice(fields = {}) {
  const users = await server.createOrganisation(
    { admin: ADMIN, member: {} },
    { createdAt: '2027-03-12T08:00:00Z' },
  );
  const { id } = await users.admin.api.locations.create({ ...OFFICE, ...fields });
  await users.admin.api.people.update({ id: users.member.id, locationId: id });
  return { ...users, id };
}

async function getScheduledDay(user, date) {
  return (await user.api.home.get()).schedule.find((day) => day.date === date);
}

test.each([
  ['2027-03-12', '2027-03-12T14:30:00.000Z'],
  ['2027-03-15', '2027-03-15T13:30:00.000Z'],
])("New York's deadline on %s is %s", async (date, expectedDeadline) => {
  const { member } = await createOffice();

  expect((await getScheduledDay(member, date)).deadline).toBe(expectedDeadline);
});

test("a person without a location uses the organisation's time zone", async () => {
  const { admin } = await createOffice();

  expect((await getScheduledDay(admin, '2027-03-15')).deadline).toBe('2027-03-15T09:30:00.000Z');
});

test("a new location's holidays apply only to its people", async () => {
  const { admin, member } = await createOffice({ holidayCountry: 'GB', holidayRegion: 'ENG' });

  expect((await getScheduledDay(member, '2027-03-29')).kind).toBe('holiday');
  expect((await getScheduledDay(admin, '2027-03-29')).kind).toBe('shift');
});

test("changing a location's region loads that region's holidays", async () => {
  const { admin, member, id } = await createOffice({ holidayCountry: 'GB', holidayRegion: 'SCT' });

  await admin.api.locations.update({ id, holidayRegion: 'ENG' });

  expect((await getScheduledDay(member, '2027-03-29')).kind).toBe('holiday');
});

test('a time zone change skips a date whose deadline it would move into the past', async () => {
  const { admin, member, id } = await createOffice();

  const { appliesFrom } = await admin.api.locations.update({ id, timezone: 'Asia/Kolkata' });

  expect(appliesFrom).toBe('2027-03-13');
  expect((await getScheduledDay(member, '2027-03-12')).deadline).toBe('2027-03-12T14:30:00.000Z');
});

test.each([
  ['a duplicate name', { name: 'OFFICE' }, 'name'],
  ['an unknown time zone', { name: 'Other', timezone: 'Mars/Olympus' }, 'timezone'],
  ['an unknown country', { name: 'Other', holidayCountry: 'ZZ' }, 'holidayCountry'],
])('a location with %s is rejected', async (_label, fields, expectedField) => {
  const { admin } = await createOffice();

  const request = admin.api.locations.create({ ...OFFICE, ...fields });

  expect(await getFieldErrors(request)).toHaveProperty(expectedField);
});

test('an unused location can be deleted', async () => {
  const { admin } = await server.createOrganisation({ admin: ADMIN });
  const { id } = await admin.api.locations.create(OFFICE);

  await admin.api.locations.remove({ id });

  expect((await admin.api.locations.list()).items).toEqual([]);
});

test('a location with people cannot be deleted', async () => {
  const { admin, id } = await createOffice();

  await expect(admin.api.locations.remove({ id })).rejects.toMatchObject({ code: 'IN_USE' });
});
