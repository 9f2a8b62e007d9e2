import { expect, test } from 'vitest';
import { isCalendarDate, mondayOf, monthOf, weekdayOf } from './calendar-date.ts';

test.each(['2027-02-29', '2027-13-01', '2027-1-5', '0000-01-01', ''])(
  '"%s" is not a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('weekdays run from Monday as 1 to Sunday as 7', () => {
  expect(['2027-01-11', '2027-01-17'].map(weekdayOf)).toEqual([1, 7]);
});

test('a week that spans New Year is named by its Monday', () => {
  expect(mondayOf('2027-01-03')).toBe('2026-12-28');
});

test('February of a leap year has 29 days', () => {
  expect(monthOf('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('weekdays are the same before 1970', () => {
  expect(['1969-12-22', '1969-12-28'].map(weekdayOf)).toEqual([1, 7]);
});
