import { LIMITS } from '@standup/domain/limits';
import * as v from 'valibot';
import { byId, id, name, queryInteger, text } from './fields.ts';
import { done, named } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';

const team = v.object({ ...named.entries, lead: v.nullable(named), memberCount: v.number() });
export type Team = v.InferOutput<typeof team>;

const MAX_PAGE_SIZE = 1000;

const teamFilter = v.object({
  /** Each word must occur in the name. */
  search: v.optional(text(LIMITS.name)),
  /** `lead` matches the teams that have active members and no lead. */
  missing: v.optional(v.literal('lead')),
  /** The id of the previous page's last team. */
  after: v.optional(id),
  /** The page size. Without it, one response holds every match. */
  limit: v.optional(v.pipe(queryInteger, v.minValue(1), v.maxValue(MAX_PAGE_SIZE))),
});
export type TeamFilter = v.InferOutput<typeof teamFilter>;

const teamPage = v.object({ items: v.array(team), more: v.boolean() });
export type TeamPage = v.InferOutput<typeof teamPage>;

export const teamForm = v.object({ name, leadId: v.nullish(id) });
export type TeamFields = v.InferOutput<typeof teamForm>;

export const teams = {
  list: route('GET', '/api/teams', 'Teams by name: all for an admin, else those that one leads')
    .input(v.optional(teamFilter, {}))
    .output(teamPage),
  get: route('GET', '/api/teams/{id}', "A team's lead and member count", ADMIN_ONLY)
    .input(byId)
    .output(team),
  create: route('POST', '/api/teams', 'Create a team', ADMIN_ONLY).input(teamForm).output(named),
  update: route('PATCH', '/api/teams/{id}', 'Rename a team or change its lead', ADMIN_ONLY)
    .input(v.object({ id, ...v.partial(teamForm).entries }))
    .output(done),
  remove: route('DELETE', '/api/teams/{id}', 'Delete a team with no history', ADMIN_ONLY)
    .input(byId)
    .output(done),
};
