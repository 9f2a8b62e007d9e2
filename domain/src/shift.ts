import { MINUTES_PER_DAY, getMinuteOfDay, type WallTime, wallTimeOf } from './time.ts';
import type { LeavePart } from './vocabulary.ts';

export interface Shift {
  start: WallTime;
  end: WallTime;
}

export interface WeeklyShift extends Shift {
  weekday: number;
}

export const LATEST_OVERNIGHT_END = '16:00';

export function isOvernight(shift: Shift): boolean {
  return shift.end <= shift.start;
}

export function isAllowedShift(shift: Shift): boolean {
  return !isOvernight(shift) || shift.end <= LATEST_OVERNIGHT_END;
}

/** The shift in wall-clock minutes after the midnight that begins its date. */
export function spanOf(shift: Shift) {
  const start = getMinuteOfDay(shift.start);
  const end = getMinuteOfDay(shift.end) + (isOvernight(shift) ? MINUTES_PER_DAY : 0);
  return { start, middle: Math.floor((start + end) / 2), end };
}

/** The part of a shift that is left to work beside any leave. */
export function shiftToWork(shift: Shift | null, leave: LeavePart | undefined): Shift | null {
  if (!shift || leave === 'full') return null;
  if (!leave) return shift;
  const middle = wallTimeOf(spanOf(shift).middle);
  return leave === 'morning' ? { ...shift, start: middle } : { ...shift, end: middle };
}

/** Wall-clock length to the hundredth of an hour, so that days add up to their totals. */
export function hoursOf(shift: Shift, share = 1): number {
  const { start, end } = spanOf(shift);
  return Math.round(((end - start) * share * 100) / 60) / 100;
}
