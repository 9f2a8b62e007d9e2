import { enqueue, type Job } from '../../jobs/job.ts';
import type { Scope } from '../../services.ts';
import { getAccountDetails } from '../sign-in/account-details.ts';
import { listConfiguredChannels, sendMessage } from '../sign-in/channels.ts';
import { type AccountMessageKind, buildAccountMessage } from './messages.ts';

/** Reads the address at send time, so that a correction or a deactivation applies to a queued job. */
const sendAccountMessage: Job<{ userId: string; kind: AccountMessageKind }> = {
  name: 'send-account-message',
  maxAttempts: 10,
  async run(scope, { userId, kind }) {
    const account = await getAccountDetails(scope, userId);
    const [channel] = account.channels;
    if (!account.active || !channel) return;
    const message = buildAccountMessage(kind, account, scope.settings.publicUrl);
    try {
      await sendMessage(scope.codeSender, account, channel, message);
    } catch (error) {
      const isSmsTimeout = channel === 'sms' && (error as Error).name === 'TimeoutError';
      if (!isSmsTimeout) throw error;
      // The gateway may have accepted and billed the message, so the job is not retried.
      scope.logger.warn({ userId, kind }, 'The SMS gateway timed out');
    }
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
