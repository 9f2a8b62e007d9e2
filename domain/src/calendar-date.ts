/** A day on the calendar, written `YYYY-MM-DD`. Dates compare correctly as strings. */
export type CalendarDate = string;

export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const SATURDAY = 6;

const DAY_MS = 86_400_000;

const dayNumber = (date: CalendarDate) => Date.parse(date) / DAY_MS;
const twoDigits = (value: number) => String(value).padStart(2, '0');

export function utcDateOf(instant: number): CalendarDate {
  const moment = new Date(instant);
  return `${moment.getUTCFullYear()}-${twoDigits(moment.getUTCMonth() + 1)}-${twoDigits(moment.getUTCDate())}`;
}

/** True for real dates from 1900 to 2199. */
export function isCalendarDate(text: string): boolean {
  return /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) && utcDateOf(Date.parse(text)) === text;
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return utcDateOf((dayNumber(date) + days) * DAY_MS);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return dayNumber(to) - dayNumber(from);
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
  return new Date(date).getUTCDay() || 7;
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
