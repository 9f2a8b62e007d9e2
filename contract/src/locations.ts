import * as v from 'valibot';
import { noInput } from './fields.ts';
import { listOf, named } from './replies.ts';
import { route } from './route.ts';

const location = v.object({
  ...named.entries,
  timezone: v.string(),
  holidayCountry: v.nullable(v.string()),
  holidayRegion: v.nullable(v.string()),
  memberCount: v.number(),
});
export type Location = v.InferOutput<typeof location>;

export const locations = {
  list: route('GET', '/api/locations', 'Locations by name', { access: 'admin' })
    .input(noInput)
    .output(listOf(location)),
};
