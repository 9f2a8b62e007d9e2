import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  DEFAULT_WEEKLY_SHIFTS,
  groupShifts,
  sortShifts,
  toggleWeekday,
  WEEKDAYS,
} from './weekly-shifts.ts';

const anyWeekday = fc.constantFrom(...WEEKDAYS);
const anyShifts = fc.uniqueArray(
  fc.record({
    weekday: anyWeekday,
    start: fc.constantFrom('09:00', '22:00'),
    end: fc.constant('15:00'),
  }),
  { selector: ({ weekday }) => weekday, maxLength: 7 },
);

test('groupShifts joins Monday to Friday into one range', () => {
  expect(groupShifts(DEFAULT_WEEKLY_SHIFTS)).toEqual([
    { firstWeekday: 1, lastWeekday: 5, start: '09:00', end: '17:00' },
  ]);
});

test('expanding the ranges of groupShifts returns the original shifts', () => {
  fc.assert(
    fc.property(anyShifts, (shifts) => {
      const expanded = groupShifts(shifts).flatMap(({ firstWeekday, lastWeekday, start, end }) =>
        WEEKDAYS.slice(firstWeekday - 1, lastWeekday).map((weekday) => ({ weekday, start, end })),
      );
      expect(expanded).toEqual(sortShifts(shifts));
    }),
  );
});

test('toggleWeekday changes no other weekday', () => {
  fc.assert(
    fc.property(anyShifts, anyWeekday, (shifts, weekday) => {
      const isOtherWeekday = (shift) => shift.weekday !== weekday;
      expect(toggleWeekday(shifts, weekday).filter(isOtherWeekday)).toEqual(
        sortShifts(shifts).filter(isOtherWeekday),
      );
    }),
  );
});

test('toggleWeekday removes a weekday that has a shift', () => {
  expect(toggleWeekday(DEFAULT_WEEKLY_SHIFTS, 3).map(({ weekday }) => weekday)).toEqual([
    1, 2, 4, 5,
  ]);
});

test('toggleWeekday gives an added weekday the times of the nearest earlier shift', () => {
  const shifts = [
    { weekday: 1, start: '08:00', end: '16:00' },
    { weekday: 4, start: '10:00', end: '14:00' },
  ];
  expect(toggleWeekday(shifts, 6).at(-1)).toEqual({ weekday: 6, start: '10:00', end: '14:00' });
});
