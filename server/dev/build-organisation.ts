import { calendarDate, name, wallTime } from '@standup/contract/fields';
import { SATURDAY, weekdayOf } from '@standup/domain/calendar-date';
import { LIMITS } from '@standup/domain/limits';
import { PLANS, ROLES } from '@standup/domain/vocabulary';
import * as v from 'valibot';
import { transact } from '../src/db/transaction.ts';
import { addHoliday } from '../src/features/holidays/service.ts';
import { createLocation } from '../src/features/locations/service.ts';
import { createOrganisation } from '../src/features/organisation/service.ts';
import { addPeople } from '../src/features/people/service.ts';
import { addWorkingSaturday } from '../src/features/saturdays/service.ts';
import { setPassword } from '../src/features/sign-in/passwords.ts';
import { appointLead, createTeam } from '../src/features/teams/service.ts';
import type { Scope } from '../src/services.ts';

const between = (least: number, most: number) =>
  v.pipe(v.number(), v.integer(), v.minValue(least), v.maxValue(most));
const calendar = { holidayCountry: v.nullish(v.string()), holidayRegion: v.nullish(v.string()) };

export const organisationPlan = v.object({
  name: v.optional(name, 'Example'),
  plan: v.optional(v.picklist(PLANS), 'pro'),
  timezone: v.optional(v.string(), 'Europe/London'),
  cutoffMinutes: v.optional(between(0, LIMITS.cutoffMinutes)),
  ...calendar,
  holidays: v.optional(v.array(calendarDate), []),
  workingSaturdays: v.optional(
    v.array(
      v.pipe(
        calendarDate,
        v.check((date) => weekdayOf(date) === SATURDAY, 'Use a Saturday'),
      ),
    ),
    [],
  ),
  locations: v.optional(v.array(v.object({ name, timezone: v.string(), ...calendar })), []),
  people: v.array(
    v.object({
      name,
      email: v.pipe(v.string(), v.includes('@')),
      phone: v.nullish(v.string()),
      password: v.nullish(v.string()),
      role: v.optional(v.picklist(ROLES), 'member'),
      team: v.nullish(name),
      location: v.nullish(name),
      employeeId: v.nullish(v.string()),
      startDate: v.optional(calendarDate),
      weekdays: v.optional(v.array(between(1, 7)), [1, 2, 3, 4, 5]),
      start: v.optional(wallTime, '09:00'),
      end: v.optional(wallTime, '17:00'),
    }),
  ),
});

/** Builds a whole organisation through the real services. */
export function buildOrganisation(outer: Scope, input: v.InferInput<typeof organisationPlan>) {
  const plan = v.parse(organisationPlan, input);
  return transact(outer, async (scope) => {
    const id = await createOrganisation(scope, plan);
    const teams = new Map<string, string>();
    const locations = new Map<string, string>();
    for (const location of plan.locations)
      locations.set(location.name, await createLocation(scope, id, location));
    for (const { team } of plan.people)
      if (team && !teams.has(team)) teams.set(team, await createTeam(scope, id, team));
    for (const date of plan.holidays)
      await addHoliday(scope, id, { date, name: 'Company holiday' });
    for (const date of plan.workingSaturdays) await addWorkingSaturday(scope, id, date);

    const people = await addPeople(
      scope,
      id,
      plan.people.map(({ weekdays, start, end, ...person }) => ({
        ...person,
        teamId: teams.get(person.team ?? ''),
        locationId: locations.get(person.location ?? ''),
        shifts: weekdays.map((weekday) => ({ weekday, start, end })),
      })),
    );
    for (const person of people) {
      if (person.password) await setPassword(scope, person.id, person.password);
      if (person.role === 'lead' && person.teamId)
        await appointLead(scope, person.teamId, person.id);
    }
    return {
      id,
      people: Object.fromEntries(people.map((person) => [person.email, person.id])),
      teams: Object.fromEntries(teams),
      locations: Object.fromEntries(locations),
    };
  });
}
