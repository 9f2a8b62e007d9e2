import { weekdayOf } from '@standup/domain/calendar-date';
import type { Instant } from '@standup/domain/time';
import { localDateAt, localTimeAt } from '@standup/domain/zone';
import type { Scope } from '../../src/services.ts';
import { buildOrganisation } from '../build-organisation.ts';
import {
  DEMO_PASSWORD,
  DEMO_PEOPLE,
  DEMO_USER_KEYS,
  type DemoUserKey,
  getDemoEmail,
  isInBasicOrganisation,
} from './people.ts';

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

/**
 * A zone whose local time at `instant` is 09:00-09:59: after the early shifts' deadlines and
 * before the demo member's.
 */
function findMorningZone(instant: Instant): string {
  const zones = [...PREFERRED_ZONES, ...Intl.supportedValuesOf('timeZone')];
  const zone = zones.find((candidate) => localTimeAt(candidate, instant).startsWith('09'));
  if (!zone) throw new Error(`No time zone has local hour 09 at instant ${instant}`);
  return zone;
}

/** A five-day week that includes `weekday`. */
function getWorkWeek(weekday: number): number[] {
  if (weekday === 6) return [2, 3, 4, 5, 6];
  if (weekday === 7) return [7, 1, 2, 3, 4];
  return [1, 2, 3, 4, 5];
}

function getPersonInput(key: DemoUserKey, firstStartWeekday: number) {
  const person = DEMO_PEOPLE[key];
  const weekdays = getWorkWeek(firstStartWeekday).filter(
    (weekday) => !person.partTime || weekday !== firstStartWeekday,
  );
  return {
    ...person,
    email: getDemoEmail(key),
    password: DEMO_PASSWORD,
    employeeId: `E${1001 + DEMO_USER_KEYS.indexOf(key)}`,
    weekdays: person.location ? undefined : weekdays,
  };
}

/** Creates both organisations so that `firstStartAt` is a working morning at their head office. */
export async function createDemoOrganisations(scope: Scope, firstStartAt: Instant) {
  const timezone = findMorningZone(firstStartAt);
  const weekday = weekdayOf(localDateAt(timezone, firstStartAt));
  const proKeys = DEMO_USER_KEYS.filter((key) => !isInBasicOrganisation(key));
  const basicKeys = DEMO_USER_KEYS.filter(isInBasicOrganisation);

  // Only the locations have holiday calendars, so the first start is never a head office holiday.
  const pro = await buildOrganisation(scope, {
    name: 'Harbour Labs',
    plan: 'pro',
    timezone,
    locations: [
      { name: 'London', timezone: 'Europe/London', holidayCountry: 'GB', holidayRegion: 'ENG' },
      { name: 'Bengaluru', timezone: 'Asia/Kolkata', holidayCountry: 'IN', holidayRegion: 'KA' },
    ],
    people: proKeys.map((key) => getPersonInput(key, weekday)),
  });
  const basic = await buildOrganisation(scope, {
    name: 'Fern Studio',
    plan: 'basic',
    timezone,
    people: basicKeys.map((key) => getPersonInput(key, weekday)),
  });
  return { timezone, userIdsByEmail: { ...pro.people, ...basic.people } };
}
