import { SECOND } from '@standup/domain/time';
import { invalidField, Refusal } from '../../refusal.ts';

const TIMEOUT_MS = 10 * SECOND;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** `message` is logged and shown to the lead, so it must never contain the webhook URL. */
export function createDeliveryError(message: string): Refusal {
  return new Refusal(424, 'DELIVERY_FAILED', message);
}

/** Throws unless `text` is an HTTPS URL, or a loopback HTTP URL, on one of `allowedHosts`. */
export function parseWebhookUrl(text: string, allowedHosts: string[]): URL {
  if (!URL.canParse(text)) throw invalidField('url', 'This is not a valid address');
  const url = new URL(text);

  if (!allowedHosts.some((host) => host.toLowerCase() === url.host)) {
    throw invalidField('url', "This chat host is not allowed. The server's operator can add it.");
  }
  const isLoopbackHttp = url.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname);
  if (url.protocol !== 'https:' && !isLoopbackHttp) {
    throw invalidField('url', 'Use an address that starts with https://');
  }
  if (url.username || url.password) {
    throw invalidField('url', 'Use an address without a user name or password');
  }
  return url;
}

/** Posts one message to a Slack-compatible incoming webhook. */
export async function postToWebhook(url: URL, text: string, timeoutMs = TIMEOUT_MS): Promise<void> {
  const signal = AbortSignal.timeout(timeoutMs);
  let response: Response;
  try {
    response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ text }),
      redirect: 'manual',
      signal,
    });
    await response.body?.cancel();
  } catch {
    // The original error is dropped because it can quote the URL.
    throw createDeliveryError(
      signal.aborted
        ? 'The chat service did not answer in time.'
        : 'The chat service could not be reached.',
    );
  }

  if (response.status >= 300 && response.status < 400) {
    throw createDeliveryError('The chat service answered with a redirect, which is not followed.');
  }
  if (!response.ok) {
    throw createDeliveryError(`The chat service answered with error ${response.status}.`);
  }
}
