import type { CalendarDate } from './calendar-date.ts';

export type StreakEffect = 'extend' | 'reset' | 'skip';

export interface StreakDay {
  date: CalendarDate;
  streakEffect: StreakEffect;
}

export interface Streak {
  current: number;
  best: number;
  /** The latest date that extended or reset it. A change on or before this needs a replay. */
  lastDate: CalendarDate | null;
}

export const NO_STREAK: Streak = { current: 0, best: 0, lastDate: null };

/** Continues a streak over later days, which must be in date order. */
export function continueStreak(streak: Streak, days: Iterable<StreakDay>): Streak {
  let { current, best, lastDate } = streak;
  for (const { date, streakEffect } of days) {
    if (streakEffect === 'skip') continue;
    current = streakEffect === 'extend' ? current + 1 : 0;
    best = Math.max(best, current);
    lastDate = date;
  }
  return { current, best, lastDate };
}
