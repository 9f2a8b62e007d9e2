import {
  addDays,
  type CalendarDate,
  type DateRange,
  datesIn,
  monthOf,
  SATURDAY,
  weekdayOf,
} from './calendar-date.ts';

export const SATURDAY_ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'last'] as const;
export type SaturdayOrdinal = (typeof SATURDAY_ORDINALS)[number];

export type SaturdayPattern =
  { kind: 'monthly'; ordinals: SaturdayOrdinal[] } | { kind: 'weekly'; intervalWeeks: number };

export function isSaturday(date: CalendarDate): boolean {
  return weekdayOf(date) === SATURDAY;
}

function hasOrdinal(saturday: CalendarDate, ordinal: SaturdayOrdinal): boolean {
  if (ordinal === 'last') return addDays(saturday, 7) > monthOf(saturday).to;
  const dayOfMonth = Number(saturday.slice(8));
  return SATURDAY_ORDINALS[Math.floor((dayOfMonth - 1) / 7)] === ordinal;
}

/** The Saturdays of `range` that match. A weekly pattern starts on the range's first Saturday. */
export function listPatternDates(pattern: SaturdayPattern, range: DateRange): CalendarDate[] {
  const saturdays = datesIn(range).filter(isSaturday);
  return pattern.kind === 'weekly'
    ? saturdays.filter((_, index) => index % pattern.intervalWeeks === 0)
    : saturdays.filter((date) => pattern.ordinals.some((ordinal) => hasOrdinal(date, ordinal)));
}
