import * as v from 'valibot';
import { calendarDate, id } from './fields.ts';
import { date, done } from './replies.ts';
import { route } from './route.ts';
import { update } from './updates.ts';

const teamFeed = v.object({
  date,
  /** The caller's local date. */
  today: date,
  /** Ordered by author name, which reveals nothing about posting times. */
  items: v.array(update),
});
export type Feed = v.InferOutput<typeof teamFeed>;

export const feed = {
  get: route('GET', '/api/teams/{id}/feed', "A team's readable updates, today or on a date")
    .input(v.object({ id, date: v.optional(calendarDate) }))
    .output(teamFeed),
  setSharing: route('PUT', '/api/teams/{id}/sharing', 'Set whether teammates read new updates')
    .input(v.object({ id, shares: v.boolean() }))
    .output(done),
};
