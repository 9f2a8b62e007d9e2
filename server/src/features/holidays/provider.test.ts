import { getYearRange } from '@standup/domain/calendar-year';
import { expect, test } from 'vitest';
import { readHolidayRecords } from '../../holiday-data.ts';
import { listBundledHolidays, listCountries } from './provider.ts';
import { assertHolidayCalendar } from './service.ts';

async function findHolidayName(country, region, date) {
  const [holiday] = await listBundledHolidays({ country, region }, { from: date, to: date });
  return holiday?.name;
}

test.each([
  ['GB', 'ENG', '2027-03-29', 'Easter Monday'],
  ['IN', null, '2027-10-29', 'Diwali (Deepavali)'],
  ['DE', 'BY', '2027-01-06', 'Epiphany'],
  ['US', null, '2032-11-25', 'Thanksgiving Day'],
])('%s, region %s, has %s as %s', async (country, region, date, expected) => {
  expect(await findHolidayName(country, region, date)).toBe(expected);
});

test.each([
  ['Easter Monday in Scotland', 'GB', 'SCT', '2027-03-29'],
  ['an ordinary Sunday in Sweden', 'SE', null, '2027-01-17'],
  ['the federal Columbus Day in Texas', 'US', 'TX', '2027-10-11'],
])('%s is not a holiday', async (_description, country, region, date) => {
  expect(await findHolidayName(country, region, date)).toBeUndefined();
});

test('a national record has exactly the documented fields', async () => {
  expect(await readHolidayRecords('GB')).toContainEqual({
    date: '2026-12-25',
    localName: 'Christmas Day',
    name: 'Christmas Day',
    countryCode: 'GB',
    global: true,
  });
});

test('no country or region has two records for one date', async () => {
  for (const { code: country, regions } of await listCountries()) {
    for (const region of [null, ...regions.map(({ code }) => code)]) {
      const holidays = await listBundledHolidays({ country, region }, getYearRange(2026, 2032));
      const dates = new Set(holidays.map(({ date }) => date));
      expect(dates.size, `${country} ${region}`).toBe(holidays.length);
    }
  }
});

test('every country has an English name', async () => {
  const countries = await listCountries();

  expect(countries.filter(({ code, name }) => name === code)).toEqual([]);
});

test.each([
  ['XX', null, 'holidayCountry'],
  ['regions', null, 'holidayCountry'],
  ['GB', 'BY', 'holidayRegion'],
  [null, 'ENG', 'holidayRegion'],
])('country %s with region %s is an error in %s', async (country, region, field) => {
  await expect(assertHolidayCalendar(country, region)).rejects.toHaveProperty(
    `data.fields.${field}`,
  );
});
