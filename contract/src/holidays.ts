import * as v from 'valibot';
import { calendarChange } from './calendar.ts';
import { byId, calendarDate, id, name, noInput } from './fields.ts';
import { date, listOf, named, uuid } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';

/** A query parameter, and therefore a string. */
const year = v.pipe(v.string(), v.regex(/^(19|20|21)\d\d$/, 'Use a year from 1900 to 2199'));

const region = v.object({ code: v.string(), name: v.string() });

const country = v.object({
  ...region.entries,
  regions: v.array(region),
  /** The national list lacks holidays that most of the country has. */
  needsRegion: v.boolean(),
});
export type HolidayCountry = v.InferOutput<typeof country>;

const holiday = v.object({
  id: uuid,
  date,
  name: v.string(),
  source: v.picklist(['provider', 'manual']),
  /** Set on a manual holiday that covers one location only. */
  locationId: v.nullable(uuid),
  observed: v.boolean(),
});
export type Holiday = v.InferOutput<typeof holiday>;

const holidayYear = v.object({
  year: v.number(),
  today: date,
  lockedThrough: v.nullable(date),
  /** Null for the organisation's own calendar. */
  location: v.nullable(named),
  locations: v.array(named),
  holidayCountry: v.nullable(v.string()),
  holidayRegion: v.nullable(v.string()),
  /** Such as "England, United Kingdom". */
  calendarName: v.nullable(v.string()),
  isRegionMissing: v.boolean(),
  /** Those of the requested, the current and the next year that have no bundled holidays. */
  yearsWithoutData: v.array(v.number()),
  items: v.array(holiday),
});
export type HolidayYear = v.InferOutput<typeof holidayYear>;

export const holidayForm = v.object({
  name,
  date: v.pipe(v.string('Choose a date'), calendarDate),
  locationId: v.nullish(id, null),
});
export type NewHoliday = v.InferOutput<typeof holidayForm>;

const holidayChange = v.object({
  ...calendarChange.entries,
  /** The number of recorded absences that became holidays. */
  excusedCount: v.number(),
});
export type HolidayChange = v.InferOutput<typeof holidayChange>;

export const holidays = {
  countries: route(
    'GET',
    '/api/holidays/countries',
    'The bundled countries and regions',
    ADMIN_ONLY,
  )
    .input(noInput)
    .output(listOf(country)),
  list: route(
    'GET',
    '/api/holidays',
    "A year's holidays of the organisation or a location",
    ADMIN_ONLY,
  )
    .input(v.object({ year: v.optional(year), locationId: v.optional(id) }))
    .output(holidayYear),
  add: route('POST', '/api/holidays', 'Add a manual holiday', ADMIN_ONLY)
    .input(holidayForm)
    .output(v.object({ id: uuid, ...holidayChange.entries })),
  setObserved: route('PUT', '/api/holidays/{id}/observed', 'Observe a holiday, or stop', ADMIN_ONLY)
    .input(v.object({ id, observed: v.boolean() }))
    .output(holidayChange),
  remove: route('DELETE', '/api/holidays/{id}', 'Remove a manual holiday', ADMIN_ONLY)
    .input(byId)
    .output(calendarChange),
};
