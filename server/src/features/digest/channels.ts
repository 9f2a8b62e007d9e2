import type { DigestChannel } from '@standup/contract/digest';
import { decryptText, encryptText } from '../../keys.ts';
import type { Scope, Settings } from '../../services.ts';
import type { DigestTeam } from './settings-store.ts';
import { createDeliveryError, parseWebhookUrl, postToWebhook } from './webhook.ts';

const ENCRYPTION_PURPOSE = 'webhook-url';

export function encryptWebhookUrl(settings: Settings, url: URL): string {
  return encryptText(settings, ENCRYPTION_PURPOSE, url.href);
}

function decryptWebhookUrl(settings: Settings, encryptedUrl: string): string {
  try {
    return decryptText(settings, ENCRYPTION_PURPOSE, encryptedUrl);
  } catch {
    // Decryption fails after the operator changes `settings.secret`.
    throw createDeliveryError('The webhook address can no longer be read. Enter it again.');
  }
}

/** Chat is paused while the team does not share its updates. */
export function isChannelActive(team: DigestTeam, channel: DigestChannel): boolean {
  return channel === 'email' ? team.emailEnabled : team.chatEnabled && team.shares;
}

export function getEmailRecipient({ codeSender }: Scope, team: DigestTeam): string | null {
  return codeSender.sendEmail ? team.leadEmail : null;
}

interface Message {
  /** Used by e-mail only. */
  subject: string;
  text: string;
}

async function sendEmail({ codeSender, logger }: Scope, team: DigestTeam, message: Message) {
  if (!codeSender.sendEmail || !team.leadEmail) {
    throw createDeliveryError('This server cannot send e-mail to your account.');
  }
  try {
    await codeSender.sendEmail(team.leadEmail, message.text, message.subject);
  } catch (error) {
    logger.warn({ teamId: team.id, stack: (error as Error).stack }, 'Digest e-mail failed');
    throw createDeliveryError('The mail server did not accept the message.');
  }
}

async function sendChatMessage({ settings }: Scope, team: DigestTeam, message: Message) {
  if (!team.encryptedWebhookUrl) throw createDeliveryError('Add a webhook address first.');
  // The operator may have removed the host from `webhookHosts` since the URL was stored.
  const urlText = decryptWebhookUrl(settings, team.encryptedWebhookUrl);
  await postToWebhook(parseWebhookUrl(urlText, settings.webhookHosts), message.text);
}

/** Rejects with a `Refusal` whose message is safe to log and to show to the lead. */
export function sendMessage(
  scope: Scope,
  team: DigestTeam,
  channel: DigestChannel,
  message: Message,
): Promise<void> {
  return channel === 'email'
    ? sendEmail(scope, team, message)
    : sendChatMessage(scope, team, message);
}
