import type { CalendarDate } from '@standup/domain/calendar-date';
import { findDueDigestDate } from '@standup/domain/digest-schedule';
import { transact } from '../../db/transaction.ts';
import { enqueue, type Sweep } from '../../jobs/job.ts';
import type { Scope } from '../../services.ts';
import { buildDigestMessages } from './content.ts';
import { digestDeliveryJob } from './delivery-job.ts';
import { insertDelivery } from './delivery-store.ts';
import { claimDigestDate, type DigestTeam, findEnabledDigestTeams } from './settings-store.ts';

function queueDigest(outerScope: Scope, team: DigestTeam, date: CalendarDate): Promise<void> {
  return transact(outerScope, async (scope) => {
    if (!(await claimDigestDate(scope.db, team.id, date))) return;
    for (const { channel, messages } of await buildDigestMessages(scope, team, date)) {
      const delivery = { teamId: team.id, channel, date, unsentMessages: messages };
      const { id } = await insertDelivery(scope.db, delivery);
      await enqueue(scope, digestDeliveryJob, [{ deliveryId: id }]);
    }
  });
}

const digestSweep: Sweep = {
  name: 'queue-digests',
  every: 'minute',
  async run(scope) {
    for (const team of await findEnabledDigestTeams(scope.db)) {
      const date = findDueDigestDate(team, scope.now);
      if (!date) continue;
      // A failure rolls back this team's claim only, so the next sweep retries it.
      await queueDigest(scope, team, date).catch((error: Error) =>
        scope.logger.error({ teamId: team.id, stack: error.stack }, 'Queueing a digest failed'),
      );
    }
  },
};

export const digestJobs = [digestSweep, digestDeliveryJob];
