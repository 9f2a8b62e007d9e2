import { randomInt, randomUUID } from 'node:crypto';
import type { Channel, CodeRequest } from '@standup/contract/sign-in';
import { CODE_LIFETIME, getNextSendTime } from '@standup/domain/sign-in-limits';
import { isoOf } from '@standup/domain/time';
import { transact } from '../../db/transaction.ts';
import { keyedHash } from '../../keys.ts';
import { Refusal } from '../../refusal.ts';
import type { Scope, Settings } from '../../services.ts';
import {
  listRecipientChannels,
  type Message,
  type Recipient,
  selectChannel,
  sendMessage,
} from './channels.ts';
import {
  deleteCode,
  findSendTimes,
  insertCode,
  invalidateCodes,
  markCodeUsed,
} from './code-store.ts';
import { formatWait } from './errors.ts';
import { requireUnlockedCredentials } from './lock.ts';

const CODE_TEXT = '{code} is your Standup sign-in code. It works once, for 10 minutes.';
const SEND_FAILED_MESSAGES = {
  email: 'The email could not be sent. Try again.',
  sms: 'The text message could not be sent. Try again.',
};

function hashCode(settings: Settings, requestId: string, code: string): string {
  return keyedHash(settings, 'one-time-code', `${requestId}:${code}`);
}

function buildCodeMessage({ smsCodeText }: Settings, code: string): Message {
  return {
    subject: 'Your Standup sign-in code',
    emailText: `${CODE_TEXT.replace('{code}', code)}\n\nIf you did not ask for it, ignore this message. Never give the code to anyone.`,
    smsText: (smsCodeText ?? CODE_TEXT).replaceAll('{code}', code),
  };
}

/** Checks the send limit and stores the code in one transaction, so parallel requests are counted. */
function reserveSend(outerScope: Scope, userId: string, request: CodeRequest, code: string) {
  const { requestId, channel, otherChannel } = request;
  return transact(outerScope, async (scope) => {
    const { db, now, settings } = scope;
    await requireUnlockedCredentials(scope, userId);
    const nextSendTime = getNextSendTime(await findSendTimes(db, userId, channel));
    if (now < nextSendTime) {
      const message = `Wait ${formatWait(nextSendTime - now)} before asking for another code.`;
      throw new Refusal(429, 'TOO_MANY_CODES', message, {
        until: isoOf(nextSendTime),
        otherChannel,
      });
    }
    const codeHash = hashCode(settings, requestId, code);
    return insertCode(db, { id: requestId, userId, channel, codeHash }, new Date(now));
  });
}

/** Call this outside a transaction: the send can block until the adapter's timeout. */
export async function sendCode(
  scope: Scope,
  recipient: Recipient,
  preferredChannel: Channel,
): Promise<CodeRequest> {
  const { db, codeSender, logger, settings } = scope;
  const selection = selectChannel(listRecipientChannels(codeSender, recipient), preferredChannel);
  if (!selection) {
    const message =
      'No code can be sent to this account. Ask your organisation admin for a setup link.';
    throw new Refusal(409, 'NO_CHANNEL', message);
  }

  const { channel, otherChannel } = selection;
  const request = { requestId: randomUUID(), channel, otherChannel };
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const { arrival } = await reserveSend(scope, recipient.id, request, code);
  try {
    await sendMessage(codeSender, recipient, channel, buildCodeMessage(settings, code));
  } catch (error) {
    // A gateway's error can quote the message body.
    const reason = String(error).replaceAll(code, '[code]');
    logger.warn({ channel, userId: recipient.id, reason }, 'Sending a one-time code failed');
    await deleteCode(db, request.requestId);
    throw new Refusal(424, 'SEND_FAILED', SEND_FAILED_MESSAGES[channel], { otherChannel });
  }
  await invalidateCodes(db, recipient.id, arrival);
  return request;
}

export function consumeCode(
  { db, now, settings }: Scope,
  userId: string,
  { requestId, code }: { requestId: string; code: string },
): Promise<boolean> {
  const codeHash = hashCode(settings, requestId, code);
  return markCodeUsed(db, { id: requestId, userId, codeHash }, new Date(now - CODE_LIFETIME));
}
