import { describe, expect, test } from 'vitest';
import { createSchedule, createShifts } from '../test/schedules.ts';
import { dutyOn, getLeaveOn, nextWorkingDay } from './schedule.ts';

const SATURDAY = '2027-01-16';
const workingSaturdays = [{ date: SATURDAY, shift: null }];

describe('the kind of day', () => {
  test('outside employment takes precedence over a working Saturday', () => {
    const schedule = createSchedule({ workingSaturdays, lastDay: '2027-01-15' });
    expect(dutyOn(schedule, SATURDAY).kind).toBe('outside_employment');
  });

  test('a working Saturday takes precedence over a holiday', () => {
    const schedule = createSchedule({
      workingSaturdays,
      holidays: [{ date: SATURDAY, name: 'Fair' }],
    });
    expect(dutyOn(schedule, SATURDAY).kind).toBe('working_saturday');
  });

  test('a holiday takes precedence over a weekly shift', () => {
    const schedule = createSchedule({ holidays: [{ date: '2027-01-12', name: 'Fair' }] });
    expect(dutyOn(schedule, '2027-01-12')).toEqual({
      kind: 'holiday',
      holidayName: 'Fair',
      shift: null,
    });
  });

  test('a weekday without a shift is off', () => {
    expect(dutyOn(createSchedule(), SATURDAY).kind).toBe('off');
  });

  test('leave does not apply to a day off', () => {
    const leave = [{ from: '2027-01-15', to: '2027-01-18', part: 'full' }];
    expect(getLeaveOn(createSchedule({ leave }), SATURDAY)).toBeNull();
  });
});

describe('the times of a working Saturday', () => {
  const shifts = [...createShifts('09:00', '17:00', [1]), ...createShifts('11:00', '19:00', [4])];

  test("are the record's own when it has some", () => {
    const shift = { start: '10:00', end: '14:00' };
    const schedule = createSchedule({ workingSaturdays: [{ date: SATURDAY, shift }] });
    expect(dutyOn(schedule, SATURDAY).shift).toEqual(shift);
  });

  test("default to the user's Saturday shift", () => {
    const schedule = createSchedule({
      workingSaturdays,
      shifts: [...shifts, ...createShifts('08:00', '12:00', [6])],
    });
    expect(dutyOn(schedule, SATURDAY).shift).toEqual({ start: '08:00', end: '12:00' });
  });

  test('fall back to the nearest earlier weekday shift', () => {
    const schedule = createSchedule({ workingSaturdays, shifts });
    expect(dutyOn(schedule, SATURDAY).shift).toEqual({ start: '11:00', end: '19:00' });
  });

  test('do not apply to a user with no shift', () => {
    const shift = { start: '10:00', end: '14:00' };
    const schedule = createSchedule({ workingSaturdays: [{ date: SATURDAY, shift }], shifts: [] });
    expect(dutyOn(schedule, SATURDAY).kind).toBe('off');
  });
});

test.each([
  ['2027-01-12', '2027-01-13'],
  ['2027-01-22', '2027-01-25'],
  ['2027-01-15', SATURDAY],
])('the next working day after %s is %s', (date, expectedDate) => {
  expect(nextWorkingDay(createSchedule({ workingSaturdays }), date)).toBe(expectedDate);
});
