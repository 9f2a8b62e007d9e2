import { CODE_SEND_WINDOW } from '@standup/domain/sign-in-limits';
import type { Sweep } from '../../jobs/job.ts';
import { pruneSessions } from '../sessions/service.ts';
import { deleteCodesCreatedBefore } from './code-store.ts';
import { pruneThrottle } from './throttle.ts';
import { deleteExpiredTokens } from './token-store.ts';

const pruneSignInRows: Sweep = {
  name: 'prune-sign-in-rows',
  every: 'hour',
  async run(scope) {
    await deleteCodesCreatedBefore(scope.db, new Date(scope.now - CODE_SEND_WINDOW));
    await deleteExpiredTokens(scope.db, new Date(scope.now));
    await pruneThrottle(scope);
    await pruneSessions(scope);
  },
};

export const signInJobs = [pruneSignInRows];
