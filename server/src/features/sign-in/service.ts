import { randomUUID } from 'node:crypto';
import type { Channel, CodeRequest, SignInResult } from '@standup/contract/sign-in';
import { Refusal } from '../../refusal.ts';
import { startSession } from '../sessions/service.ts';
import { consumeTwoStepCode } from '../two-step/verification.ts';
import { type AccountDetails, getAccountDetails } from './account-details.ts';
import { listConfiguredChannels, selectChannel } from './channels.ts';
import { findActiveCodeOwner } from './code-store.ts';
import { consumeCode, sendCode } from './codes.ts';
import {
  createExpiredChallengeError,
  createGenericSignInError,
  createInvalidCodeError,
  createInvalidSetupLinkError,
  createNoAccountError,
  createWrongPasswordError,
} from './errors.ts';
import { findAccount } from './find-account.ts';
import { clearFailures, runAttempt } from './lock.ts';
import { verifyPassword } from './passwords.ts';
import { type CallerScope, isThrottled, reserveUnknownAccountResponse } from './throttle.ts';
import { consumeToken, createToken, findTokenOwner } from './tokens.ts';

interface Delivery {
  /** True to deliver the session token as a cookie instead of in the response body. */
  cookie: boolean;
}

async function completeSignIn(
  scope: CallerScope,
  { id, hasPassword }: AccountDetails,
  { cookie }: Delivery,
): Promise<SignInResult> {
  await clearFailures(scope, id);
  const token = await startSession(scope, id, scope.caller.userAgent);
  if (!cookie) return { token, hasPassword };
  scope.caller.setSessionCookie(token);
  return { hasPassword };
}

/** Every first factor ends here, so none can skip two-step. */
async function completeFirstFactor(
  scope: CallerScope,
  userId: string,
  delivery: Delivery,
): Promise<SignInResult> {
  const account = await getAccountDetails(scope, userId);
  if (account.hasTwoStep) return { challenge: await createToken(scope, 'challenge', userId) };
  return completeSignIn(scope, account, delivery);
}

async function shouldMaskError(scope: CallerScope, error: unknown): Promise<boolean> {
  return error instanceof Refusal && (await isThrottled(scope));
}

export async function signInWithPassword(
  scope: CallerScope,
  input: { identifier: string; password: string } & Delivery,
): Promise<SignInResult> {
  const account = await findAccount(scope.db, input.identifier);
  if (!account) {
    if (await reserveUnknownAccountResponse(scope)) throw createNoAccountError();
    await verifyPassword(null, input.password);
    throw createGenericSignInError();
  }
  try {
    return await runAttempt(scope, {
      userId: account.id,
      verifySecret: (_scope, { passwordHash }) => verifyPassword(passwordHash, input.password),
      createError: createWrongPasswordError,
      onVerified: (lockedScope) => completeFirstFactor(lockedScope, account.id, input),
    });
  } catch (error) {
    throw (await shouldMaskError(scope, error)) ? createGenericSignInError() : error;
  }
}

/** A response that depends on the request and the server's configuration, and not on the account. */
function createMaskedCodeRequest(
  { codeSender }: CallerScope,
  channel: Channel,
  requestId: string = randomUUID(),
): CodeRequest {
  const selection = selectChannel(listConfiguredChannels(codeSender), channel);
  return { requestId, channel, otherChannel: null, ...selection };
}

export async function requestSignInCode(
  scope: CallerScope,
  input: { identifier: string; channel?: Channel },
): Promise<CodeRequest> {
  const channel = input.channel ?? (input.identifier.includes('@') ? 'email' : 'sms');
  const account = await findAccount(scope.db, input.identifier);
  if (!account) {
    if (await reserveUnknownAccountResponse(scope)) throw createNoAccountError();
    return createMaskedCodeRequest(scope, channel);
  }
  try {
    const request = await sendCode(scope, account, channel);
    return (await isThrottled(scope))
      ? createMaskedCodeRequest(scope, channel, request.requestId)
      : request;
  } catch (error) {
    if (await shouldMaskError(scope, error)) return createMaskedCodeRequest(scope, channel);
    throw error;
  }
}

export async function signInWithCode(
  scope: CallerScope,
  input: { requestId: string; code: string } & Delivery,
): Promise<SignInResult> {
  const owner = await findActiveCodeOwner(scope.db, input.requestId);
  if (!owner) throw createInvalidCodeError();
  try {
    return await runAttempt(scope, {
      userId: owner.id,
      verifySecret: (lockedScope) => consumeCode(lockedScope, owner.id, input),
      createError: createInvalidCodeError,
      onVerified: (lockedScope) => completeFirstFactor(lockedScope, owner.id, input),
    });
  } catch (error) {
    throw (await shouldMaskError(scope, error)) ? createInvalidCodeError() : error;
  }
}

/** Does not consume the token, so a link preview or a reload leaves the link usable. */
export async function getSetupLinkAccount(
  scope: CallerScope,
  token: string,
): Promise<AccountDetails> {
  const owner = await findTokenOwner(scope, 'setup_link', token);
  if (!owner) throw createInvalidSetupLinkError();
  return getAccountDetails(scope, owner.id);
}

export async function signInWithSetupLink(
  scope: CallerScope,
  input: { token: string } & Delivery,
): Promise<SignInResult> {
  const account = await getSetupLinkAccount(scope, input.token);
  return runAttempt(scope, {
    userId: account.id,
    verifySecret: (lockedScope) => consumeToken(lockedScope, 'setup_link', input.token),
    createError: createInvalidSetupLinkError,
    onVerified: (lockedScope) => completeFirstFactor(lockedScope, account.id, input),
  });
}

export async function signInWithTwoStep(
  scope: CallerScope,
  input: { challenge: string; code: string } & Delivery,
): Promise<SignInResult> {
  const owner = await findTokenOwner(scope, 'challenge', input.challenge);
  if (!owner) throw createExpiredChallengeError();
  return runAttempt(scope, {
    userId: owner.id,
    verifySecret: (lockedScope) => consumeTwoStepCode(lockedScope, owner.id, input.code),
    createError: createInvalidCodeError,
    async onVerified(lockedScope) {
      const isUnused = await consumeToken(lockedScope, 'challenge', input.challenge);
      if (!isUnused) throw createExpiredChallengeError();
      return completeSignIn(lockedScope, await getAccountDetails(lockedScope, owner.id), input);
    },
  });
}
