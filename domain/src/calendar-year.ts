import type { CalendarDate, DateRange } from './calendar-date.ts';

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getYearRange(firstYear: number, lastYear = firstYear): DateRange {
  return { from: `${firstYear}-01-01`, to: `${lastYear}-12-31` };
}

/** This year and the next: the dates whose public holidays are loaded. */
export function getPlanningRange(today: CalendarDate): DateRange {
  return getYearRange(getYear(today), getYear(today) + 1);
}
