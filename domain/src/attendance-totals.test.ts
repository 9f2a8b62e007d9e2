import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getOnTimePercentage, sumAttendance, sumDecimals } from './attendance-totals.ts';
import { DAY_STATUSES, LEAVE_KINDS, LEAVE_PARTS, TIMINGS } from './vocabulary.ts';

const daysArbitrary = fc.array(
  fc.record({
    status: fc.constantFrom(...DAY_STATUSES),
    timing: fc.constantFrom(null, ...TIMINGS),
    hours: fc.integer({ min: 0, max: 2400 }).map((hundredths) => hundredths / 100),
    leave: fc.option(
      fc.record({ kind: fc.constantFrom(...LEAVE_KINDS), part: fc.constantFrom(...LEAVE_PARTS) }),
    ),
  }),
);

test('the status totals add up to the number of days', () => {
  fc.assert(
    fc.property(daysArbitrary, (days) => {
      const totals = sumAttendance(days);
      expect(sumDecimals(DAY_STATUSES.map((status) => totals[status]))).toBe(days.length);
    }),
  );
});

test('the kinds of leave add up to the leave total', () => {
  fc.assert(
    fc.property(daysArbitrary, (days) => {
      const { leave, leaveByKind } = sumAttendance(days);
      expect(sumDecimals(Object.values(leaveByKind))).toBe(leave);
    }),
  );
});

test('the hours of two periods add up exactly to the hours of both', () => {
  fc.assert(
    fc.property(daysArbitrary, daysArbitrary, (first, second) => {
      const parts = [sumAttendance(first).hours, sumAttendance(second).hours];
      expect(sumDecimals(parts)).toBe(sumAttendance([...first, ...second]).hours);
    }),
  );
});

test('decimals are added with no floating-point error', () => {
  expect(sumDecimals([0.1, 0.2, 7.33])).toBe(7.63);
});

test('an absent day with a late post counts as missed and not as late', () => {
  const totals = sumAttendance([{ status: 'absent', timing: 'late', hours: 0, leave: null }]);

  expect(totals).toMatchObject({ missed: 1, late: 0 });
});

test.each([
  [{ onTime: 2, late: 1, missed: 0 }, 67],
  [{ onTime: 0, late: 0, missed: 0 }, null],
])('the on-time percentage of %j is %s', (counts, expected) => {
  expect(getOnTimePercentage(counts)).toBe(expected);
});
