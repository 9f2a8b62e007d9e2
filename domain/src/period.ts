import { addDays, type DateRange, daysBetween, monthOf, weekOf } from './calendar-date.ts';

export const PERIOD_KINDS = ['week', 'month', 'range'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export function getPeriodKind({ from, to }: DateRange): PeriodKind {
  const isSameRange = (other: DateRange) => other.from === from && other.to === to;
  if (isSameRange(weekOf(from))) return 'week';
  return isSameRange(monthOf(from)) ? 'month' : 'range';
}

/** The adjacent month for a calendar month, otherwise the adjacent range of the same length. */
export function getAdjacentPeriod(range: DateRange, direction: 1 | -1): DateRange {
  if (getPeriodKind(range) === 'month') return monthOf(range.from, direction);
  const offset = direction * (daysBetween(range.from, range.to) + 1);
  return { from: addDays(range.from, offset), to: addDays(range.to, offset) };
}
