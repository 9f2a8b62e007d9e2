import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, datesIn } from './calendar-date.ts';
import { getDefaultLastDay, listRangesOutsideEmployment } from './employment.ts';

const anyDate = fc.integer({ min: 0, max: 30 }).map((offset) => addDays('2027-01-01', offset));

test.each([
  [null, '2027-01-12'],
  ['2027-01-08', '2027-01-08'],
  ['2027-01-29', '2027-01-12'],
])('on 12 January, a stored last day of %s defaults to %s', (lastDay, expected) => {
  expect(getDefaultLastDay(lastDay, '2027-01-12')).toBe(expected);
});

test('listRangesOutsideEmployment covers exactly the dates outside employment', () => {
  const range = { from: '2027-01-10', to: '2027-01-20' };
  fc.assert(
    fc.property(anyDate, fc.option(anyDate), (startDate, lastDay) => {
      const dates = listRangesOutsideEmployment({ startDate, lastDay }, range).flatMap(datesIn);
      const expected = datesIn(range).filter(
        (date) => date < startDate || date > (lastDay ?? date),
      );
      expect(new Set(dates)).toEqual(new Set(expected));
    }),
  );
});
