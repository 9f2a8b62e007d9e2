import { PLANS, ROLES } from '@standup/domain/vocabulary';
import * as v from 'valibot';
import { noInput } from './fields.ts';
import { named, uuid } from './replies.ts';
import { route } from './route.ts';

const profile = v.object({
  id: uuid,
  name: v.string(),
  email: v.nullable(v.string()),
  phone: v.nullable(v.string()),
  role: v.picklist(ROLES),
  organisation: v.object({ ...named.entries, plan: v.picklist(PLANS) }),
  team: v.nullable(v.object({ ...named.entries, lead: v.nullable(named), shares: v.boolean() })),
  ledTeams: v.array(v.object({ ...named.entries, shares: v.boolean() })),
});
export type Me = v.InferOutput<typeof profile>;

export const me = {
  get: route('GET', '/api/me', 'The signed-in person, their teams and their plan')
    .input(noInput)
    .output(profile),
};
