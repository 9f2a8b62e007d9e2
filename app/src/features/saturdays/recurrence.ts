import {
  addDays,
  type CalendarDate,
  monthOf,
  SATURDAY,
  weekdayOf,
} from '@standup/domain/calendar-date';
import type { SaturdayOrdinal, SaturdayPattern } from '@standup/domain/saturday-pattern';

export const RECURRENCE_MODES = ['once', 'monthly', 'weekly'] as const;

/** The form's state. It keeps the values of every mode, so switching modes loses nothing. */
export interface Recurrence {
  mode: (typeof RECURRENCE_MODES)[number];
  ordinals: SaturdayOrdinal[];
  intervalWeeks: number;
  /** A Saturday. In `once` mode it is the only date. */
  from: CalendarDate;
  to: CalendarDate;
}

const DEFAULT_MONTH_COUNT = 6;

/** Starts on the first Saturday after `today`. */
export function createDefaultRecurrence(today: CalendarDate): Recurrence {
  const from = addDays(today, (SATURDAY - weekdayOf(today) + 7) % 7 || 7);
  const { to } = monthOf(from, DEFAULT_MONTH_COUNT - 1);
  return { mode: 'once', ordinals: ['first', 'third'], intervalWeeks: 2, from, to };
}

export function createPatternInput({ mode, ordinals, intervalWeeks, from, to }: Recurrence) {
  const pattern: SaturdayPattern =
    mode === 'monthly' ? { kind: 'monthly', ordinals } : { kind: 'weekly', intervalWeeks };
  return { pattern, from, to: mode === 'once' ? from : to };
}
