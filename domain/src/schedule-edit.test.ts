import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSchedule, createShifts } from '../test/schedules.ts';
import { getScheduleSignature, reachOfEdit } from './schedule-edit.ts';
import { HOUR } from './time.ts';
import { WEEKDAYS } from './weekly-shifts.ts';
import { workDayAt, workDayOn } from './work-day.ts';

const THURSDAY = '2027-01-14';
const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';

const arbitraryShifts = fc.constantFrom(
  createShifts('09:00', '17:00'),
  createShifts('16:00', '23:45'),
  createShifts('22:00', '06:00'),
  createShifts('00:30', '08:30', WEEKDAYS),
);
const arbitrarySaturday = fc.record({
  date: fc.constant(SATURDAY),
  shift: fc.constantFrom(null, { start: '00:00', end: '08:00' }),
});

/** One arbitrary for each input that can differ between users of a location. */
const PERSONAL_INPUTS = {
  shifts: arbitraryShifts,
  startDate: fc.constantFrom('2026-01-01', THURSDAY, FRIDAY, SATURDAY),
  lastDay: fc.constantFrom(null, '2027-06-30', '2027-12-31', FRIDAY),
  workingSaturdays: fc.array(arbitrarySaturday, { maxLength: 1 }),
  leavePart: fc.constantFrom('full', 'morning', 'afternoon'),
  /** The shifts with which Friday was recorded, if it was. */
  recordedShifts: fc.option(arbitraryShifts, { freq: 2 }),
};

const arbitraryEdit = fc.record(
  {
    zone: fc.constantFrom('Pacific/Kiritimati', 'Europe/Paris', 'America/New_York'),
    cutoffMinutes: fc.constantFrom(0, 240, 720),
    shifts: arbitraryShifts,
    holidays: fc.subarray([FRIDAY, SATURDAY].map((date) => ({ date, name: 'Holiday' }))),
  },
  { requiredKeys: [] },
);

function createUserSchedule({ leavePart, recordedShifts, ...inputs }) {
  const getPlan = (overrides, date) => workDayOn(createSchedule(overrides), date).plan;
  return createSchedule({
    ...inputs,
    leave: [{ from: FRIDAY, to: FRIDAY, part: leavePart }],
    recorded: {
      [THURSDAY]: { ...getPlan({}, THURSDAY), closedAt: Date.parse(FRIDAY) },
      [FRIDAY]: recordedShifts ? getPlan({ shifts: recordedShifts }, FRIDAY) : undefined,
    },
  });
}

function getEditEffect(before, edit, now) {
  const after = { ...before, ...edit };
  return { ...reachOfEdit(before, after, now), closesAt: workDayAt(after, now).closesAt };
}

test('an edit has the same effect on schedules with equal signatures', () => {
  const arbitraryDifference = fc.oneof(
    ...Object.entries(PERSONAL_INPUTS).map(([name, arbitrary]) => fc.record({ [name]: arbitrary })),
  );

  fc.assert(
    fc.property(
      fc.record(PERSONAL_INPUTS),
      arbitraryDifference,
      arbitraryEdit,
      fc.nat(21),
      (inputs, difference, edit, hour) => {
        const first = createUserSchedule(inputs);
        const second = createUserSchedule({ ...inputs, ...difference });
        fc.pre(getScheduleSignature(first, FRIDAY) === getScheduleSignature(second, FRIDAY));
        const now = Date.parse(FRIDAY) + hour * HOUR;

        expect(getEditEffect(second, edit, now)).toEqual(getEditEffect(first, edit, now));
      },
    ),
    { numRuns: 3000 },
  );
});

test('an earlier start date and later leave do not change the signature', () => {
  const leave = [{ from: '2027-02-01', to: '2027-02-01', part: 'morning' }];
  const schedule = createSchedule({ startDate: '2020-05-04', leave });

  expect(getScheduleSignature(schedule, FRIDAY)).toBe(
    getScheduleSignature(createSchedule(), FRIDAY),
  );
});
