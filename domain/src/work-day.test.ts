import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  arbitrarySchedule,
  createSchedule,
  createShifts,
  PROPERTY_START_DATE,
} from '../test/schedules.ts';
import { addDays, datesIn, utcDateOf } from './calendar-date.ts';
import { isoOf, MINUTE } from './time.ts';
import { workDayAt, workDayOn } from './work-day.ts';

const getDeadline = (overrides, date) => isoOf(workDayOn(createSchedule(overrides), date).deadline);
const getCloseTime = (overrides, date) =>
  isoOf(workDayOn(createSchedule(overrides), date).closesAt);

describe('the deadline', () => {
  test.each([
    ['2027-03-12', '2027-03-12T14:30:00.000Z'],
    ['2027-03-15', '2027-03-15T13:30:00.000Z'],
  ])('in New York on %s is %s', (date, expectedDeadline) => {
    expect(getDeadline({ zone: 'America/New_York' }, date)).toBe(expectedDeadline);
  });

  test("is never later than the shift's end", () => {
    expect(getDeadline({ cutoffMinutes: 720 }, '2027-01-12')).toBe('2027-01-12T17:00:00.000Z');
  });

  test("is never later than the next shift's start", () => {
    const shifts = [...createShifts('22:00', '10:00', [2]), ...createShifts('07:00', '15:00', [3])];
    expect(getDeadline({ shifts, cutoffMinutes: 720 }, '2027-01-12')).toBe(
      '2027-01-13T07:00:00.000Z',
    );
  });

  test('moves forward when the shift starts at a skipped time', () => {
    const shifts = createShifts('01:30', '09:00', [7]);
    expect(getDeadline({ shifts, cutoffMinutes: 0 }, '2027-03-28')).toBe(
      '2027-03-28T01:30:00.000Z',
    );
  });

  test('uses the first occurrence of a repeated time', () => {
    const shifts = createShifts('01:30', '09:00', [7]);
    expect(getDeadline({ shifts, cutoffMinutes: 0 }, '2027-10-31')).toBe(
      '2027-10-31T00:30:00.000Z',
    );
  });
});

describe('a work date closes', () => {
  test('at local midnight after a day shift', () => {
    expect(getCloseTime({ zone: 'Asia/Kolkata' }, '2027-01-12')).toBe('2027-01-12T18:30:00.000Z');
  });

  test('four hours after an overnight shift ends', () => {
    expect(getCloseTime({ shifts: createShifts('22:00', '06:00') }, '2027-01-12')).toBe(
      '2027-01-13T10:00:00.000Z',
    );
  });

  test('four hours after a shift that ends at midnight', () => {
    expect(getCloseTime({ shifts: createShifts('16:00', '00:00') }, '2027-01-12')).toBe(
      '2027-01-13T04:00:00.000Z',
    );
  });

  test("no later than two hours before the next date's shift", () => {
    expect(getCloseTime({ shifts: createShifts('00:30', '08:30') }, '2027-01-12')).toBe(
      '2027-01-12T22:30:00.000Z',
    );
  });

  test('no earlier than its own deadline', () => {
    const shifts = [...createShifts('23:00', '23:45', [2]), ...createShifts('00:30', '08:30', [3])];
    expect(getCloseTime({ shifts }, '2027-01-12')).toBe('2027-01-12T23:30:00.000Z');
  });
});

test('each instant has exactly one work date', () => {
  // Half-hour marks and the millisecond before each, where the boundaries are.
  const arbitraryInstant = fc
    .tuple(fc.nat(30 * 48), fc.constantFrom(-1, 0))
    .map(
      ([halfHours, offsetMs]) =>
        Date.parse(PROPERTY_START_DATE) + halfHours * 30 * MINUTE + offsetMs,
    );

  fc.assert(
    fc.property(arbitrarySchedule, arbitraryInstant, (schedule, instant) => {
      const getClose = (date) => workDayOn(schedule, date).closesAt;
      const nearbyDates = datesIn({
        from: addDays(utcDateOf(instant), -3),
        to: addDays(utcDateOf(instant), 3),
      });
      const containingDates = nearbyDates.filter(
        (date) => getClose(addDays(date, -1)) <= instant && instant < getClose(date),
      );

      expect(containingDates).toEqual([workDayAt(schedule, instant).date]);
    }),
    { numRuns: 1000 },
  );
});
