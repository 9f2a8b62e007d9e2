import { randomUUID } from 'node:crypto';
import { type AccessRules, SIGNED_IN } from '../fixture.ts';

const getUpdateId = ({ update }) => ({ id: update.id });
const getBlockerId = ({ update }) => ({ id: update.blockerItems[0].id });
const getTeamId = ({ teams }) => ({ id: teams.Core });

export const rules: AccessRules = {
  'me.get': { allowed: SIGNED_IN },
  'home.get': { allowed: SIGNED_IN },
  'focus.tick': {
    allowed: ['owner'],
    getInput: async ({ owner }) => ({
      id: (await owner.api.home.get()).focus[0].id,
      state: 'done',
    }),
  },
  'updates.post': { allowed: SIGNED_IN, getInput: () => ({ id: randomUUID(), finished: 'Mine' }) },
  'updates.get': { allowed: ['owner', 'lead'], getInput: getUpdateId },
  'updates.edit': {
    allowed: ['owner'],
    getInput: ({ update }) => ({ id: update.id, finished: 'Edited' }),
  },
  'updates.markRead': { allowed: ['lead'], getInput: getUpdateId },
  'comments.add': {
    allowed: ['owner', 'lead'],
    getInput: ({ update }) => ({ id: randomUUID(), updateId: update.id, body: 'Hello' }),
  },
  'board.get': { allowed: ['lead', 'admin'], getInput: getTeamId },
  'blockers.mine': { allowed: SIGNED_IN },
  'blockers.ofTeam': { allowed: ['lead'], getInput: getTeamId },
  'blockers.resolve': { allowed: ['owner', 'lead'], getInput: getBlockerId },
  'blockers.reopen': { allowed: ['owner', 'lead'], getInput: getBlockerId },
  'notifications.list': { allowed: SIGNED_IN },
  'notifications.markRead': { allowed: SIGNED_IN },
  'notifications.markCommentsRead': { allowed: ['owner', 'lead'], getInput: getUpdateId },
};
