import * as v from 'valibot';
import { byId, id } from './fields.ts';
import { date, listOf, uuid } from './replies.ts';
import { route } from './route.ts';

const nudge = v.object({ userId: uuid, workDate: date });
export type Nudge = v.InferOutput<typeof nudge>;

export const nudges = {
  list: route('GET', '/api/teams/{id}/nudges', "The recent nudges of a team's members")
    .input(byId)
    .output(listOf(nudge)),
  send: route('POST', '/api/teams/{id}/nudges', 'Nudge one overdue member, or all of them')
    .input(v.object({ id, userId: v.optional(id) }))
    .output(listOf(nudge)),
};
