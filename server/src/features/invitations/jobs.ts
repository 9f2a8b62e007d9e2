import { enqueue, type Job } from '../../jobs/job.ts';
import type { Scope } from '../../services.ts';
import { getAccountDetails } from '../sign-in/account-details.ts';
import { listConfiguredChannels, sendQueuedMessage } from '../sign-in/channels.ts';
import { type AccountMessageKind, buildAccountMessage } from './messages.ts';

/** Reads the address at send time, so that a correction or a deactivation applies to a queued job. */
const sendAccountMessage: Job<{ userId: string; kind: AccountMessageKind }> = {
  name: 'send-account-message',
  maxAttempts: 10,
  async run(scope, { userId, kind }) {
    const account = await getAccountDetails(scope, userId);
    if (!account.active) return;
    const message = buildAccountMessage(kind, account, scope.settings.publicUrl);
    await sendQueuedMessage(scope, account, message);
  },
};

/** Queues one message per user, with one statement, in the caller's transaction. */
export async function queueAccountMessages(
  scope: Scope,
  kind: AccountMessageKind,
  userIds: string[],
): Promise<void> {
  if (listConfiguredChannels(scope.codeSender).length === 0) return;
  const payloads = userIds.map((userId) => ({ userId, kind }));
  await enqueue(scope, sendAccountMessage, payloads);
}

export const invitationJobs = [sendAccountMessage];
