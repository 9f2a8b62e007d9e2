import { LIMITS } from '@standup/domain/limits';
import { formatInteger } from '@standup/domain/number-text';
import { MINUTES_PER_DAY } from '@standup/domain/time';
import { PLANS } from '@standup/domain/vocabulary';
import * as v from 'valibot';
import { name, noInput, requiredText, text } from './fields.ts';
import { date, listOf } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';

/** The first date on which an edit holds for everybody. Null if it changed nobody's schedule. */
export const scheduleChange = v.object({ appliesFrom: v.nullable(date) });
export type ScheduleChange = v.InferOutput<typeof scheduleChange>;

/** The time zone and holiday calendar of an organisation or a location. */
export const regionalSettings = v.object({
  timezone: requiredText(LIMITS.name, 'Choose a time zone'),
  holidayCountry: v.nullable(text(LIMITS.name)),
  holidayRegion: v.nullable(text(LIMITS.name)),
});
export type RegionalSettings = v.InferOutput<typeof regionalSettings>;

function createMinutesSchema(maximum: number) {
  const message = `Enter a whole number from 0 to ${formatInteger(maximum)}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(0, message),
    v.maxValue(maximum, message),
  );
}

export const organisationForm = v.object({
  name,
  ...regionalSettings.entries,
  cutoffMinutes: createMinutesSchema(LIMITS.cutoffMinutes),
  offlineAllowanceMinutes: createMinutesSchema(LIMITS.queuedPostDays * MINUTES_PER_DAY),
  plan: v.picklist(PLANS),
});
export type OrganisationSettings = v.InferOutput<typeof organisationForm>;

const overview = v.object({
  checklist: v.object({
    settings: v.boolean(),
    teams: v.boolean(),
    people: v.boolean(),
    leads: v.boolean(),
  }),
  /** Deactivated people and teams without members are not counted. */
  flags: v.object({
    pastLastDay: v.number(),
    noShift: v.number(),
    noTeam: v.number(),
    noLead: v.number(),
  }),
  counts: v.object({ people: v.number(), teams: v.number(), locations: v.number() }),
});
export type Overview = v.InferOutput<typeof overview>;

/** Such as `Asia/Kolkata`, `India Standard Time` and `UTC+05:30`. */
const timeZone = v.object({ name: v.string(), description: v.string(), offset: v.string() });
export type TimeZone = v.InferOutput<typeof timeZone>;

export const organisation = {
  get: route('GET', '/api/organisation', "The organisation's settings", ADMIN_ONLY)
    .input(noInput)
    .output(organisationForm),
  update: route('PATCH', '/api/organisation', 'Change the settings given', ADMIN_ONLY)
    .input(v.partial(organisationForm))
    .output(scheduleChange),
  overview: route('GET', '/api/organisation/overview', 'The checklist and flags', ADMIN_ONLY)
    .input(noInput)
    .output(overview),
  timeZones: route('GET', '/api/time-zones', 'Time zones by their current names', ADMIN_ONLY)
    .input(noInput)
    .output(listOf(timeZone)),
};
