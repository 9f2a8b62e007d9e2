import fc from 'fast-check';
import { addDays } from '../src/calendar-date.ts';
import { isAllowedShift } from '../src/shift.ts';
import { wallTimeOf } from '../src/time.ts';

export function createShifts(start, end, weekdays = [1, 2, 3, 4, 5]) {
  return weekdays.map((weekday) => ({ weekday, start, end }));
}

/** By default Europe/London, Monday to Friday, 09:00-17:00, with a 30-minute cutoff. */
export function createSchedule(overrides = {}) {
  return {
    zone: 'Europe/London',
    cutoffMinutes: 30,
    startDate: '2026-01-01',
    lastDay: null,
    shifts: createShifts('09:00', '17:00'),
    holidays: [],
    workingSaturdays: [],
    leave: [],
    recorded: {},
    ...overrides,
  };
}

/** The 30 days from this date include a clock change in each of `ZONES` that has one. */
export const PROPERTY_START_DATE = '2027-03-10';

const ZONES = [
  'Europe/London',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const arbitraryWallTime = fc
  .integer({ min: 0, max: 47 })
  .map((halfHours) => wallTimeOf(halfHours * 30));
const arbitraryDate = fc.nat(30).map((dayOffset) => addDays(PROPERTY_START_DATE, dayOffset));
const arbitraryShift = fc
  .record({
    weekday: fc.integer({ min: 1, max: 7 }),
    start: arbitraryWallTime,
    end: arbitraryWallTime,
  })
  .filter(isAllowedShift);
const arbitraryLeave = fc
  .record({ date: arbitraryDate, part: fc.constantFrom('full', 'morning', 'afternoon') })
  .map(({ date, part }) => ({
    from: date,
    to: date,
    part,
    kind: 'annual',
    enteredAt: 0,
    arrival: 0,
  }));

export const arbitrarySchedule = fc
  .record({
    zone: fc.constantFrom(...ZONES),
    cutoffMinutes: fc.nat(720),
    shifts: fc.uniqueArray(arbitraryShift, { selector: ({ weekday }) => weekday }),
    holidays: fc.array(fc.record({ date: arbitraryDate, name: fc.constant('Holiday') }), {
      maxLength: 3,
    }),
    leave: fc.array(arbitraryLeave, { maxLength: 5 }),
  })
  .map(createSchedule);
