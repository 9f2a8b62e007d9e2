import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween, monthOf } from './calendar-date.ts';
import { listPatternDates, SATURDAY_ORDINALS } from './saturday-pattern.ts';

const JANUARY_AND_FEBRUARY = { from: '2027-01-01', to: '2027-02-28' };

const anyDate = fc.nat(2500).map((dayCount) => addDays('2026-01-01', dayCount));
const anyRange = fc
  .tuple(anyDate, fc.nat(200))
  .map(([from, dayCount]) => ({ from, to: addDays(from, dayCount) }));

test.each([
  [
    ['first', 'third'],
    ['2027-01-02', '2027-01-16', '2027-02-06', '2027-02-20'],
  ],
  [['fifth'], ['2027-01-30']],
  [['last'], ['2027-01-30', '2027-02-27']],
  [
    ['fourth', 'last'],
    ['2027-01-23', '2027-01-30', '2027-02-27'],
  ],
])('the monthly pattern %j gives %j', (ordinals, expected) => {
  expect(listPatternDates({ kind: 'monthly', ordinals }, JANUARY_AND_FEBRUARY)).toEqual(expected);
});

test('every second week continues across a month with five Saturdays', () => {
  const dates = listPatternDates({ kind: 'weekly', intervalWeeks: 2 }, JANUARY_AND_FEBRUARY);

  expect(dates).toEqual(['2027-01-02', '2027-01-16', '2027-01-30', '2027-02-13', '2027-02-27']);
});

test('the dates of a weekly pattern are exactly its interval apart', () => {
  fc.assert(
    fc.property(anyRange, fc.integer({ min: 1, max: 8 }), (range, intervalWeeks) => {
      const dates = listPatternDates({ kind: 'weekly', intervalWeeks }, range);
      return dates.every(
        (date, index) => daysBetween(dates[0], date) === 7 * intervalWeeks * index,
      );
    }),
  );
});

test('the five numbered ordinals partition the Saturdays of any range', () => {
  fc.assert(
    fc.property(anyRange, (range) => {
      const dates = SATURDAY_ORDINALS.filter((ordinal) => ordinal !== 'last').flatMap((ordinal) =>
        listPatternDates({ kind: 'monthly', ordinals: [ordinal] }, range),
      );
      expect(dates.sort()).toEqual(listPatternDates({ kind: 'weekly', intervalWeeks: 1 }, range));
    }),
  );
});

test('every month has exactly one last Saturday', () => {
  fc.assert(
    fc.property(anyDate, (date) => {
      const dates = listPatternDates({ kind: 'monthly', ordinals: ['last'] }, monthOf(date));
      expect(dates).toHaveLength(1);
    }),
  );
});
