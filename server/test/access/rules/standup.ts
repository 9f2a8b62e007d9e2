import { randomUUID } from 'node:crypto';
import { type AccessRules, SIGNED_IN } from '../world.ts';

const theUpdate = ({ update }) => ({ id: update.id });
const theBlocker = ({ update }) => ({ id: update.blockerItems[0].id });
const theTeam = ({ teams }) => ({ id: teams.Core });

export const rules: AccessRules = {
  'me.get': { allowed: SIGNED_IN },
  'home.get': { allowed: SIGNED_IN },
  'focus.tick': {
    allowed: ['owner'],
    input: async ({ owner }) => ({ id: (await owner.api.home.get()).focus[0].id, state: 'done' }),
  },
  'updates.post': { allowed: SIGNED_IN, input: () => ({ id: randomUUID(), finished: 'Mine' }) },
  'updates.get': { allowed: ['owner', 'lead'], input: theUpdate },
  'updates.edit': {
    allowed: ['owner'],
    input: ({ update }) => ({ id: update.id, finished: 'Edited' }),
  },
  'updates.markRead': { allowed: ['lead'], input: theUpdate },
  'comments.add': {
    allowed: ['owner', 'lead'],
    input: ({ update }) => ({ id: randomUUID(), updateId: update.id, body: 'Hello' }),
  },
  'board.get': { allowed: ['lead', 'admin'], input: theTeam },
  'blockers.mine': { allowed: SIGNED_IN },
  'blockers.ofTeam': { allowed: ['lead'], input: theTeam },
  'blockers.resolve': { allowed: ['owner', 'lead'], input: theBlocker },
  'blockers.reopen': { allowed: ['owner', 'lead'], input: theBlocker },
  'notifications.list': { allowed: SIGNED_IN },
  'notifications.markRead': { allowed: SIGNED_IN },
};
