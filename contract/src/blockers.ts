import * as v from 'valibot';
import { byId, noInput } from './fields.ts';
import { done, instant, listOf, named, uuid } from './replies.ts';
import { route } from './route.ts';

export const blocker = v.object({
  id: uuid,
  text: v.string(),
  status: v.picklist(['open', 'resolved']),
  /** Null for a teammate. */
  raisedAt: v.nullable(instant),
});
export type Blocker = v.InferOutput<typeof blocker>;

const openBlocker = v.object({
  ...blocker.entries,
  raisedAt: instant,
  person: named,
  /** Null when the update stayed with a team that the caller does not lead. */
  updateId: v.nullable(uuid),
});
export type OpenBlocker = v.InferOutput<typeof openBlocker>;

export const blockers = {
  mine: route('GET', '/api/blockers', "One's own open blockers, oldest first")
    .input(noInput)
    .output(listOf(openBlocker)),
  ofTeam: route('GET', '/api/teams/{id}/blockers', "A team's open blockers, oldest first")
    .input(byId)
    .output(listOf(openBlocker)),
  resolve: route('POST', '/api/blockers/{id}/resolve', 'Resolve a blocker')
    .input(byId)
    .output(done),
  reopen: route('POST', '/api/blockers/{id}/reopen', 'Reopen a blocker').input(byId).output(done),
};
