import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, monthOf, weekOf } from './calendar-date.ts';
import { getAdjacentPeriod, getPeriodKind } from './period.ts';

const dateArbitrary = fc
  .integer({ min: 0, max: 3000 })
  .map((offset) => addDays('2024-01-01', offset));

test.each([
  ['week', weekOf],
  ['month', monthOf],
])('the period after a %s is the one that holds the next date', (_kind, getPeriod) => {
  fc.assert(
    fc.property(dateArbitrary, (date) => {
      const period = getPeriod(date);
      expect(getAdjacentPeriod(period, 1)).toEqual(getPeriod(addDays(period.to, 1)));
    }),
  );
});

test('another range steps back by its own length', () => {
  expect(getAdjacentPeriod({ from: '2027-01-04', to: '2027-01-17' }, -1)).toEqual({
    from: '2026-12-21',
    to: '2027-01-03',
  });
});

test('seven days that do not start on a Monday are not a week', () => {
  expect(getPeriodKind({ from: '2027-01-05', to: '2027-01-11' })).toBe('range');
});
