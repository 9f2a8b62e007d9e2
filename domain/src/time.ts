import { memoize } from './memoize.ts';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A reading of a wall clock, written `HH:MM`. */
export type WallTime = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = 1440;

/** Cached, because the same shift times are parsed for every date of every user. */
export const getMinuteOfDay = memoize(
  (time: WallTime) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5)),
);

export function wallTimeOf(minutes: number): WallTime {
  const withinDay = Math.floor(minutes) % MINUTES_PER_DAY;
  return [Math.floor(withinDay / 60), withinDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Cached, because the same deadlines and midnights are formatted for every user. */
export const isoOf = memoize((instant: Instant) => new Date(instant).toISOString());
