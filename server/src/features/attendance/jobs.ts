import type { Sweep } from '../../jobs/job.ts';
import type { Scope } from '../../services.ts';
import { findDueUserIds } from './ledger-store.ts';
import { withPeopleLocked } from './service.ts';
import { inBatches, settleUsers } from './settle.ts';
import { deleteUnusedSharedPlans } from './shared-plan-store.ts';

async function closeDaysOf(scope: Scope, userIds: string[]): Promise<void> {
  try {
    await withPeopleLocked(scope, userIds, (locked) => settleUsers(locked, userIds));
  } catch (error) {
    if (userIds.length === 1) {
      scope.logger.error(
        { userId: userIds[0], stack: (error as Error).stack },
        "Could not close a person's days",
      );
      return;
    }
    // One person's failure must not hold up the rest of their batch.
    for (const userId of userIds) await closeDaysOf(scope, [userId]);
  }
}

const closeDays: Sweep = {
  name: 'close-days',
  every: 'minute',
  async run(scope) {
    for (const batch of inBatches(await findDueUserIds(scope.db, new Date(scope.now))))
      await closeDaysOf(scope, batch);
  },
};

const pruneSharedPlans: Sweep = {
  name: 'prune-shared-plans',
  every: 'hour',
  run: ({ db }) => deleteUnusedSharedPlans(db),
};

export const attendanceJobs = [closeDays, pruneSharedPlans];
