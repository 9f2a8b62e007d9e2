import { expect, test } from 'vitest';
import { countStatements } from '../../../test/count-statements.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { withPeopleLocked } from '../attendance/service.ts';
import { holidayJobs } from './jobs.ts';

const server = await startSuiteServer();
const [loadHolidays] = holidayJobs;

function createEnglishOrganisation() {
  return server.createOrganisation(
    { admin: { role: 'admin' } },
    { holidayCountry: 'GB', holidayRegion: 'ENG', createdAt: '2027-03-24T12:00:00Z' },
  );
}

function runLoader(isoTime) {
  server.clock.stoppedAt = Date.parse(isoTime);
  return loadHolidays.run(server.createScope());
}

async function findHoliday(admin, date) {
  const { items } = await admin.api.holidays.list({ year: date.slice(0, 4) });
  return items.find((holiday) => holiday.date === date);
}

test("a new organisation has next year's holidays", async () => {
  const { admin } = await createEnglishOrganisation();

  expect(await findHoliday(admin, '2028-12-25')).toMatchObject({ source: 'provider' });
});

test('the year after next is not loaded before New Year', async () => {
  const { admin } = await createEnglishOrganisation();

  await runLoader('2027-12-31T23:07:00Z');

  expect(await findHoliday(admin, '2029-12-25')).toBeUndefined();
});

test('loading a year at New Year does not wait for locked users', async () => {
  const { admin } = await createEnglishOrganisation();

  await withPeopleLocked(server.createScope(), [admin.id], () => runLoader('2028-01-01T00:07:00Z'));

  expect(await findHoliday(admin, '2029-12-25')).toMatchObject({ name: 'Christmas Day' });
});

test('a run with nothing to load costs one statement', async () => {
  await createEnglishOrganisation();
  await server.createOrganisation({ member: {} }, { holidayCountry: 'LK' });
  await runLoader('2027-03-25T12:07:00Z');

  expect(await countStatements(() => runLoader('2027-03-25T13:07:00Z'))).toBe(1);
});

test('a reload keeps a holiday that is marked as not observed', async () => {
  const { admin } = await createEnglishOrganisation();
  const { id } = await findHoliday(admin, '2028-12-25');
  await admin.api.holidays.setObserved({ id, observed: false });

  await runLoader('2028-01-01T00:07:00Z');

  expect(await findHoliday(admin, '2028-12-25')).toMatchObject({ id, observed: false });
});

test('a past holiday that arrives with newer data leaves the recorded absence', async () => {
  const { admin } = await createEnglishOrganisation();
  const { id } = await findHoliday(admin, '2027-03-26');
  await server.db.deleteFrom('holidays').where('id', '=', id).execute();

  await server.setTime('2027-03-27T12:00:00Z');

  const { days } = await admin.api.timesheets.get({ from: '2027-03-26', to: '2027-03-26' });
  expect(await findHoliday(admin, '2027-03-26')).toMatchObject({ name: 'Good Friday' });
  expect(days[0].status).toBe('absent');
});
