import { transact } from '../../db/transaction.ts';
import type { Job } from '../../jobs/job.ts';
import { Refusal } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { deliverNotices } from '../notifications/service.ts';
import { isChannelActive, sendMessage } from './channels.ts';
import {
  deleteDelivery,
  type Delivery,
  findDelivery,
  saveDeliveryStatus,
  saveUnsentMessages,
} from './delivery-store.ts';
import { formatDigestTitle } from './format.ts';
import { type DigestTeam, findDigestTeam } from './settings-store.ts';

async function sendUnsentMessages(scope: Scope, team: DigestTeam, delivery: Delivery) {
  const { id, channel, date, unsentMessages } = delivery;
  const subject = formatDigestTitle(team.name, date);
  for (const [index, text] of unsentMessages.entries()) {
    await sendMessage(scope, team, channel, { subject, text });
    await saveUnsentMessages(scope.db, id, unsentMessages.slice(index + 1));
  }
  await saveDeliveryStatus(scope.db, id, { status: 'sent', error: null });
}

function recordFinalFailure(
  outerScope: Scope,
  team: DigestTeam,
  { id, date }: Delivery,
  error: string,
) {
  return transact(outerScope, async (scope) => {
    await saveUnsentMessages(scope.db, id, []);
    await saveDeliveryStatus(scope.db, id, { status: 'failed', error });
    await deliverNotices(scope, [
      {
        kind: 'digest_failed',
        userId: team.leadId,
        teamId: team.id,
        date,
        excerpt: `${team.name}: ${error}`,
      },
    ]);
  });
}

export const digestDeliveryJob: Job<{ deliveryId: string }> = {
  name: 'deliver-digest',
  // With the queue's exponential backoff, the attempts span about half an hour.
  maxAttempts: 8,

  async run(scope, { deliveryId }, attempt) {
    const delivery = await findDelivery(scope.db, deliveryId);
    if (!delivery) return;
    const team = await findDigestTeam(scope.db, delivery.teamId);
    if (!team || !isChannelActive(team, delivery.channel)) {
      await deleteDelivery(scope.db, deliveryId);
      return;
    }

    try {
      await sendUnsentMessages(scope, team, delivery);
    } catch (error) {
      const message =
        error instanceof Refusal ? error.message : 'Something went wrong on the server.';
      if (attempt.isLast) await recordFinalFailure(scope, team, delivery, message);
      else await saveDeliveryStatus(scope.db, deliveryId, { status: 'retrying', error: message });
      throw error;
    }
  },
};
