import { addDays, type CalendarDate, type DateRange } from './calendar-date.ts';

interface Employment {
  startDate: CalendarDate;
  lastDay: CalendarDate | null;
}

export function isEmployedOn({ startDate, lastDay }: Employment, date: CalendarDate): boolean {
  return date >= startDate && (lastDay === null || date <= lastDay);
}

/** The last day that a deactivation sets by default: `today`, or `lastDay` if that is earlier. */
export function getDefaultLastDay(lastDay: CalendarDate | null, today: CalendarDate): CalendarDate {
  return lastDay !== null && lastDay < today ? lastDay : today;
}

/** The parts of `range` before `startDate` and after `lastDay`. */
export function listRangesOutsideEmployment(
  { startDate, lastDay }: Employment,
  { from, to }: DateRange,
): DateRange[] {
  const ranges: DateRange[] = [];
  if (startDate > from) ranges.push({ from, to: startDate > to ? to : addDays(startDate, -1) });
  if (lastDay !== null && lastDay < to) {
    ranges.push({ from: lastDay < from ? from : addDays(lastDay, 1), to });
  }
  return ranges;
}
