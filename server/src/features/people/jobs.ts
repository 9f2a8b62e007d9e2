import type { Job } from '../../jobs/job.ts';
import { listRecipientChannels, type Recipient, sendMessage } from '../sign-in/channels.ts';

const SUBJECT = 'An admin changed the address that you use to sign in to Standup';
const TEXT = `${SUBJECT}. If you did not expect this, tell your organisation.`;

/** The payload holds the previous addresses, because the account no longer does. */
export const sendAddressChangeMessage: Job<Recipient> = {
  name: 'send-address-change-message',
  maxAttempts: 3,
  async run({ codeSender }, recipient) {
    const [channel] = listRecipientChannels(codeSender, recipient);
    const message = { subject: SUBJECT, emailText: TEXT, smsText: TEXT };
    if (channel) await sendMessage(codeSender, recipient, channel, message);
  },
};

export const peopleJobs = [sendAddressChangeMessage];
