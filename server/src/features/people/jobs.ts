import type { Job } from '../../jobs/job.ts';
import { type Recipient, sendQueuedMessage } from '../sign-in/channels.ts';

const SUBJECT = 'An admin changed the address that you use to sign in to Standup';
const TEXT = `${SUBJECT}. If you did not expect this, tell your organisation.`;

/** The payload holds the previous addresses, because the account no longer does. */
export const sendAddressChangeMessage: Job<Recipient> = {
  name: 'send-address-change-message',
  maxAttempts: 3,
  run: (scope, recipient) =>
    sendQueuedMessage(scope, recipient, { subject: SUBJECT, emailText: TEXT, smsText: TEXT }),
};

export const peopleJobs = [sendAddressChangeMessage];
