import { memoize } from './memoize.ts';

/** A day on the calendar, written `YYYY-MM-DD`. Dates compare correctly as strings. */
export type CalendarDate = string;

export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const SATURDAY = 6;

const DAY_MS = 86_400_000;

const padToTwoDigits = (value: number) => String(value).padStart(2, '0');

// A day number counts days since 1970. One response converts the same dates hundreds of times.
export const getDayNumber = memoize((date: CalendarDate) => Date.parse(date) / DAY_MS);
const formatDayNumber = memoize((dayNumber: number): CalendarDate => {
  const date = new Date(dayNumber * DAY_MS);
  return `${date.getUTCFullYear()}-${padToTwoDigits(date.getUTCMonth() + 1)}-${padToTwoDigits(date.getUTCDate())}`;
});

export function utcDateOf(instant: number): CalendarDate {
  return formatDayNumber(Math.floor(instant / DAY_MS));
}

/** True for real dates from 1900 to 2199. */
export function isCalendarDate(text: string): boolean {
  return /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) && utcDateOf(Date.parse(text)) === text;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return formatDayNumber(getDayNumber(date) + days);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return getDayNumber(to) - getDayNumber(from);
}

/** Every date of the range, both ends included. */
export function datesIn({ from, to }: DateRange): CalendarDate[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

export function isWithin({ from, to }: DateRange, date: CalendarDate): boolean {
  return from <= date && date <= to;
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: CalendarDate): number {
  // Day 0 is a Thursday, and earlier days have a negative remainder.
  return (((getDayNumber(date) % 7) + 10) % 7) + 1;
}

/** A week is named by its Monday. */
export function mondayOf(date: CalendarDate): CalendarDate {
  return addDays(date, 1 - weekdayOf(date));
}

export function weekOf(date: CalendarDate): DateRange {
  const from = mondayOf(date);
  return { from, to: addDays(from, 6) };
}

/** The month that holds the date, or the one `offset` months from it. */
export function monthOf(date: CalendarDate, offset = 0): DateRange {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7)) - 1 + offset;
  return { from: utcDateOf(Date.UTC(year, month, 1)), to: utcDateOf(Date.UTC(year, month + 1, 0)) };
}
