import type { Instant } from '@standup/domain/time';
import { localTimeAt } from '@standup/domain/zone';

const PREFERRED_ZONES = [
  'Europe/London',
  'Europe/Berlin',
  'Europe/Helsinki',
  'Europe/Istanbul',
  'Asia/Dubai',
  'Asia/Karachi',
  'Asia/Dhaka',
  'Asia/Bangkok',
  'Asia/Singapore',
  'Asia/Tokyo',
  'Australia/Brisbane',
  'Australia/Sydney',
  'Pacific/Auckland',
  'America/Los_Angeles',
  'America/Denver',
  'America/Chicago',
  'America/New_York',
  'America/Halifax',
  'America/Sao_Paulo',
];

/** A zone whose local time at `instant` is 09:00-09:59. */
export function findMorningZone(instant: Instant): string {
  const zones = [...PREFERRED_ZONES, ...Intl.supportedValuesOf('timeZone')];
  const zone = zones.find((candidate) => localTimeAt(candidate, instant).startsWith('09'));
  if (!zone) throw new Error(`No time zone has local hour 09 at instant ${instant}`);
  return zone;
}

/** A five-day week that includes `weekday`. */
export function getWorkWeek(weekday: number): number[] {
  if (weekday === 6) return [2, 3, 4, 5, 6];
  if (weekday === 7) return [7, 1, 2, 3, 4];
  return [1, 2, 3, 4, 5];
}
