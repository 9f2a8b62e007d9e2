import type { DateOrder } from '@standup/contract/people-import';
import { addDays, type CalendarDate, isCalendarDate } from '@standup/domain/calendar-date';
import { strict as chrono } from 'chrono-node';

const MAX_DATE_LENGTH = 60;
const TIME_SUFFIX = /[T, ]+\d{1,2}:\d\d.*$/;
const YEAR_FIRST = /^(\d{4})[-/. ]+(\d{1,2})[-/. ]+(\d{1,2})\.?$/;
const YEAR_FIRST_COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d\d|\d{4})\.?$/;
/** A spreadsheet's day number, from 1954 to 2064. */
const SERIAL_NUMBER = /^[2-5]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';
/** Two-digit years up to this one are in the 2000s. */
const TWO_DIGIT_YEAR_PIVOT = 50;

/** The date that a cell means under each order. Null where it is not a real date. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

function createDate(...yearMonthDay: (string | number | null | undefined)[]): CalendarDate | null {
  const date = yearMonthDay.map((part) => String(part).padStart(2, '0')).join('-');
  return isCalendarDate(date) ? date : null;
}

function expandYear(year: string): string {
  if (year.length === 4) return year;
  return Number(year) <= TWO_DIGIT_YEAR_PIVOT ? `20${year}` : `19${year}`;
}

function parseDateWithMonthName(text: string): CalendarDate | null {
  const [result] = chrono.parse(text);
  const units = ['year', 'month', 'day'] as const;
  if (result?.text !== text || result.end) return null;
  if (!units.every((unit) => result.start.isCertain(unit))) return null;
  return createDate(...units.map((unit) => result.start.get(unit)));
}

function parseUnambiguousDate(text: string): CalendarDate | null {
  const yearFirst = YEAR_FIRST.exec(text) ?? YEAR_FIRST_COMPACT.exec(text);
  if (yearFirst) return createDate(...yearFirst.slice(1));
  if (SERIAL_NUMBER.test(text)) return addDays(SERIAL_EPOCH, parseInt(text, 10));
  return /[a-z]{3}/i.test(text) ? parseDateWithMonthName(text) : null;
}

/** A time of day after the date is ignored. */
export function parseDateReadings(cell: string): DateReadings {
  const text = cell.length > MAX_DATE_LENGTH ? '' : cell.replace(TIME_SUFFIX, '');
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (year === undefined) {
    const date = parseUnambiguousDate(text);
    return { 'day-first': date, 'month-first': date };
  }
  return {
    'day-first': createDate(expandYear(year), second, first),
    'month-first': createDate(expandYear(year), first, second),
  };
}

/** The distinct real dates among `readings`. Two of them make the cell ambiguous. */
export function listPossibleDates(readings: DateReadings): CalendarDate[] {
  return [...new Set(Object.values(readings))].filter((date) => date !== null);
}

/** The order that a column's dates prove, such as 25/01/2027 does. Undefined if neither or both. */
export function inferDateOrder(column: DateReadings[]): DateOrder | undefined {
  const isDayFirst = column.some((readings) => readings['day-first'] && !readings['month-first']);
  const isMonthFirst = column.some((readings) => readings['month-first'] && !readings['day-first']);
  if (isDayFirst === isMonthFirst) return undefined;
  return isDayFirst ? 'day-first' : 'month-first';
}
