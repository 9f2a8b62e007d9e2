import * as v from 'valibot';
import { byId, id, name, noInput } from './fields.ts';
import { regionalSettings, scheduleChange } from './organisation.ts';
import { done, listOf, named } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';

const location = v.object({
  ...named.entries,
  timezone: v.string(),
  holidayCountry: v.nullable(v.string()),
  holidayRegion: v.nullable(v.string()),
  memberCount: v.number(),
});
export type Location = v.InferOutput<typeof location>;

export const locationForm = v.object({ name, ...regionalSettings.entries });
export type LocationFields = v.InferOutput<typeof locationForm>;

export const locations = {
  list: route('GET', '/api/locations', 'Locations by name', ADMIN_ONLY)
    .input(noInput)
    .output(listOf(location)),
  create: route('POST', '/api/locations', 'Add a location', ADMIN_ONLY)
    .input(locationForm)
    .output(named),
  update: route('PATCH', '/api/locations/{id}', 'Change the fields given', ADMIN_ONLY)
    .input(v.object({ id, ...v.partial(locationForm).entries }))
    .output(scheduleChange),
  remove: route('DELETE', '/api/locations/{id}', 'Delete a location with no history', ADMIN_ONLY)
    .input(byId)
    .output(done),
};
