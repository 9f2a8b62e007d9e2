import * as v from 'valibot';
import { noInput } from './fields.ts';
import { listOf, named } from './replies.ts';
import { route } from './route.ts';

const team = v.object({ ...named.entries, lead: v.nullable(named), memberCount: v.number() });
export type Team = v.InferOutput<typeof team>;

export const teams = {
  list: route('GET', '/api/teams', 'Teams by name: all for an admin, else those that one leads')
    .input(noInput)
    .output(listOf(team)),
};
