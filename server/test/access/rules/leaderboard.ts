import type { AccessRules } from '../fixture.ts';

export const rules: AccessRules = {
  'leaderboard.get': {
    allowed: ['owner', 'teammate', 'lead', 'admin'],
    getInput: ({ teams }) => ({ id: teams.Core }),
  },
};
