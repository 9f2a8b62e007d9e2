import { setTimeout as sleep } from 'node:timers/promises';
import { CODE_LIFETIME } from '@standup/domain/sign-in-limits';
import { SECOND } from '@standup/domain/time';
import * as v from 'valibot';

export interface SmsOptions {
  baseUrl: string;
  accountSid: string;
  authToken: string;
  /** A phone number, an alphanumeric sender id or a Messaging Service SID. */
  from: string;
  /** Covers all the attempts of one send. */
  timeoutMs: number;
}

const RETRY_DELAYS_MS = [250, 750];
const MESSAGING_SERVICE_SID = /^MG[0-9a-f]{32}$/i;

const errorBody = v.object({ code: v.number() });

/** Omits the gateway's `message`, which can quote the phone number. */
async function createGatewayError(response: Response): Promise<Error> {
  const body: unknown = await response.json().catch(() => null);
  const detail = v.is(errorBody, body) ? ` and error code ${body.code}` : '';
  return new Error(`The SMS gateway responded with status ${response.status}${detail}`);
}

/** Sends through Twilio's Messages API, or a gateway that implements it. */
export function createSmsSender({ baseUrl, accountSid, authToken, from, timeoutMs }: SmsOptions) {
  const url = `${baseUrl.replace(/\/$/, '')}/2010-04-01/Accounts/${encodeURIComponent(accountSid)}/Messages.json`;
  const authorization = `Basic ${Buffer.from(`${accountSid}:${authToken}`).toString('base64')}`;
  const senderField = MESSAGING_SERVICE_SID.test(from) ? 'MessagingServiceSid' : 'From';

  return async function sendSms(to: string, text: string): Promise<void> {
    const request: RequestInit = {
      method: 'POST',
      headers: { authorization },
      body: new URLSearchParams({
        To: to,
        Body: text,
        [senderField]: from,
        // The gateway would otherwise keep an expired code in its queue for hours.
        ValidityPeriod: String(CODE_LIFETIME / SECOND),
      }),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    };

    let response = await fetch(url, request);
    // Only a 429 guarantees that the message was not processed, so nothing else is retried.
    for (const delayMs of RETRY_DELAYS_MS) {
      if (response.status !== 429) break;
      await response.body?.cancel();
      await sleep(delayMs);
      response = await fetch(url, request);
    }
    if (response.status !== 201) throw await createGatewayError(response);
    await response.body?.cancel();
  };
}
