import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';
import { type CalendarDate, utcDateOf } from './calendar-date.ts';
import { type Instant, isoOf, MINUTE, type WallTime } from './time.ts';

// A conversion is slow, and a whole office asks for the same few.
const conversions = new LRUCache<string, number>({ max: 20_000 });

function remembered(key: string, convert: () => number): number {
  let value = conversions.get(key);
  if (value === undefined) conversions.set(key, (value = convert()));
  return value;
}

/**
 * When the zone's wall clock shows `minutes` after the date's midnight, which may reach into later
 * dates. A skipped time moves forward and a repeated time takes the first.
 */
export function instantAt(zone: string, date: CalendarDate, minutes: number): Instant {
  return remembered(
    `${zone} ${date} ${minutes}`,
    () =>
      Temporal.PlainDateTime.from(date)
        .add({ minutes })
        .toZonedDateTime(zone, { disambiguation: 'compatible' }).epochMilliseconds,
  );
}

function wallClockAt(zone: string, instant: Instant): number {
  const offset = remembered(
    `${zone} ${Math.floor(instant / MINUTE)}`,
    () =>
      Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(zone).offsetNanoseconds /
      1e6,
  );
  return instant + offset;
}

export function localDateAt(zone: string, instant: Instant): CalendarDate {
  return utcDateOf(wallClockAt(zone, instant));
}

/** The time of day, with seconds when it falls in the minute of `deadline`, where they decide. */
export function localTimeAt(zone: string, instant: Instant, deadline?: Instant | null): WallTime {
  const secondsDecide = deadline != null && instant >= deadline && instant < deadline + MINUTE;
  return isoOf(wallClockAt(zone, instant)).slice(11, secondsDecide ? 19 : 16);
}

/** True for IANA names such as `Europe/London`, and not for bare offsets, which ignore summer time. */
export function isTimeZone(name: string): boolean {
  try {
    Temporal.Instant.fromEpochMilliseconds(0).toZonedDateTimeISO(name);
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}
