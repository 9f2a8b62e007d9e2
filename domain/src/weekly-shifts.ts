import type { Shift, WeeklyShift } from './shift.ts';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DEFAULT_SHIFT: Shift = { start: '09:00', end: '17:00' };
export const DEFAULT_WEEKLY_SHIFTS: WeeklyShift[] = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  ...DEFAULT_SHIFT,
}));

/** Consecutive weekdays with the same times. */
export interface ShiftRange extends Shift {
  firstWeekday: number;
  lastWeekday: number;
}

export function hasSameTimes(first: Shift, second: Shift): boolean {
  return first.start === second.start && first.end === second.end;
}

export function sortShifts(shifts: WeeklyShift[]): WeeklyShift[] {
  return [...shifts].sort((first, second) => first.weekday - second.weekday);
}

export function groupShifts(shifts: WeeklyShift[]): ShiftRange[] {
  const ranges: ShiftRange[] = [];
  for (const { weekday, ...times } of sortShifts(shifts)) {
    const previous = ranges.at(-1);
    if (previous?.lastWeekday === weekday - 1 && hasSameTimes(previous, times)) {
      previous.lastWeekday = weekday;
    } else {
      ranges.push({ firstWeekday: weekday, lastWeekday: weekday, ...times });
    }
  }
  return ranges;
}

/** Removes `weekday`, or adds it with the times of the nearest earlier shift. */
export function toggleWeekday(shifts: WeeklyShift[], weekday: number): WeeklyShift[] {
  const others = sortShifts(shifts).filter((shift) => shift.weekday !== weekday);
  if (others.length < shifts.length) return others;
  const earlier = others.filter((shift) => shift.weekday < weekday);
  const template = earlier.at(-1) ?? others[0] ?? DEFAULT_SHIFT;
  return sortShifts([...others, { ...template, weekday }]);
}
