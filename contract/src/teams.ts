import * as v from 'valibot';
import { byId, id, name, noInput } from './fields.ts';
import { done, listOf, named } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';

const team = v.object({ ...named.entries, lead: v.nullable(named), memberCount: v.number() });
export type Team = v.InferOutput<typeof team>;

export const teamForm = v.object({ name, leadId: v.nullish(id) });
export type TeamFields = v.InferOutput<typeof teamForm>;

export const teams = {
  list: route('GET', '/api/teams', 'Teams by name: all for an admin, else those that one leads')
    .input(noInput)
    .output(listOf(team)),
  create: route('POST', '/api/teams', 'Create a team', ADMIN_ONLY).input(teamForm).output(named),
  update: route('PATCH', '/api/teams/{id}', 'Rename a team or change its lead', ADMIN_ONLY)
    .input(v.object({ id, ...v.partial(teamForm).entries }))
    .output(done),
  remove: route('DELETE', '/api/teams/{id}', 'Delete a team with no history', ADMIN_ONLY)
    .input(byId)
    .output(done),
};
