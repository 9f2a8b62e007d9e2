import { weekdayOf } from '@standup/domain/calendar-date';
import type { Instant } from '@standup/domain/time';
import { localDateAt } from '@standup/domain/zone';
import type { Scope } from '../../src/services.ts';
import { buildOrganisation } from '../build-organisation.ts';
import { findMorningZone, getWorkWeek } from '../working-morning.ts';
import {
  DEMO_PASSWORD,
  DEMO_PEOPLE,
  DEMO_USER_KEYS,
  type DemoUserKey,
  getDemoEmail,
  isInBasicOrganisation,
} from './people.ts';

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
