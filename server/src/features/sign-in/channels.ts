import { type Channel, CHANNELS } from '@standup/contract/sign-in';
import type { CodeSender } from '../../ports.ts';
import type { Scope } from '../../services.ts';

interface Addresses {
  email: string | null;
  phone: string | null;
}

export interface Recipient extends Addresses {
  id: string;
}

export interface Message {
  subject: string;
  emailText: string;
  smsText: string;
}

export function listConfiguredChannels(sender: CodeSender): Channel[] {
  return CHANNELS.filter((channel) => (channel === 'email' ? sender.sendEmail : sender.sendSms));
}

function getAddress(recipient: Addresses, channel: Channel): string | null {
  return channel === 'email' ? recipient.email : recipient.phone;
}

/** The configured channels for which `recipient` has an address, e-mail first. */
export function listRecipientChannels(sender: CodeSender, recipient: Addresses): Channel[] {
  return listConfiguredChannels(sender).filter((channel) => getAddress(recipient, channel));
}

/** Picks `preferred` if it is `available`, else the other channel. Null if none is available. */
export function selectChannel(available: Channel[], preferred: Channel) {
  const channel = available.includes(preferred) ? preferred : available[0];
  if (!channel) return null;
  return { channel, otherChannel: available.find((other) => other !== channel) ?? null };
}

export async function sendMessage(
  sender: CodeSender,
  recipient: Recipient,
  channel: Channel,
  { subject, emailText, smsText }: Message,
): Promise<void> {
  const address = getAddress(recipient, channel);
  if (address && channel === 'email' && sender.sendEmail)
    return sender.sendEmail(address, emailText, subject);
  if (address && channel === 'sms' && sender.sendSms) return sender.sendSms(address, smsText);
  throw new Error(`Channel ${channel} is not available for user ${recipient.id}`);
}

/** Sends on the first channel of `recipient`, if any. It rejects only if the job should be retried. */
export async function sendQueuedMessage(
  { codeSender, logger }: Scope,
  recipient: Recipient,
  message: Message,
): Promise<void> {
  const [channel] = listRecipientChannels(codeSender, recipient);
  if (!channel) return;
  try {
    await sendMessage(codeSender, recipient, channel, message);
  } catch (error) {
    const isSmsTimeout = channel === 'sms' && (error as Error).name === 'TimeoutError';
    if (!isSmsTimeout) throw error;
    // The gateway may have accepted and billed the message.
    logger.warn({ userId: recipient.id }, 'The SMS gateway timed out');
  }
}
