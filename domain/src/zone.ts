import { Temporal } from 'temporal-polyfill';
import { type CalendarDate, getDayNumber, utcDateOf } from './calendar-date.ts';
import { memoize } from './memoize.ts';
import { type Instant, isoOf, MINUTE, MINUTES_PER_DAY, type WallTime } from './time.ts';

// A conversion is slow, and every user of a zone needs the same few. Minutes count from 1970.
const getZoneConverter = memoize((zone: string) => ({
  getInstant: memoize((wallClockMinute: number) => {
    const wallClock = Temporal.Instant.fromEpochMilliseconds(wallClockMinute * MINUTE)
      .toZonedDateTimeISO('UTC')
      .toPlainDateTime();
    return wallClock.toZonedDateTime(zone, { disambiguation: 'compatible' }).epochMilliseconds;
  }),
  getOffsetMs: memoize((utcMinute: number) => {
    const instant = Temporal.Instant.fromEpochMilliseconds(utcMinute * MINUTE);
    return instant.toZonedDateTimeISO(zone).offsetNanoseconds / 1e6;
  }),
}));

/**
 * When the zone's wall clock shows `minutes` after the date's midnight, which may reach into later
 * dates. A skipped time moves forward and a repeated time takes the first.
 */
export function instantAt(zone: string, date: CalendarDate, minutes: number): Instant {
  return getZoneConverter(zone).getInstant(getDayNumber(date) * MINUTES_PER_DAY + minutes);
}

function addZoneOffset(zone: string, instant: Instant): number {
  return instant + getZoneConverter(zone).getOffsetMs(Math.floor(instant / MINUTE));
}

export function localDateAt(zone: string, instant: Instant): CalendarDate {
  return utcDateOf(addZoneOffset(zone, instant));
}

/** The time of day, with seconds when it falls in the minute of `deadline`, where they decide. */
export function localTimeAt(zone: string, instant: Instant, deadline?: Instant | null): WallTime {
  const secondsDecide = deadline != null && instant >= deadline && instant < deadline + MINUTE;
  return isoOf(addZoneOffset(zone, instant)).slice(11, secondsDecide ? 19 : 16);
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
