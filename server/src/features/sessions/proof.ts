// Fresh proof is a sign-in or a re-authentication on this session within PROOF_LIFETIME.
import { type Instant, MINUTE } from '@standup/domain/time';
import type { ActorScope } from '../../http/context.ts';
import { Refusal } from '../../refusal.ts';
import { consumeCode } from '../sign-in/codes.ts';
import { createInvalidCodeError, createWrongPasswordError } from '../sign-in/errors.ts';
import { runAttempt } from '../sign-in/lock.ts';
import { verifyPassword } from '../sign-in/passwords.ts';
import { signInRequired } from './service.ts';
import { findAuthenticationTime, saveReauthenticationTime } from './store.ts';

const PROOF_LIFETIME = 10 * MINUTE;

export async function getProofExpiry({ db, actor }: ActorScope): Promise<Instant> {
  const session = await findAuthenticationTime(db, actor.sessionId);
  if (!session) throw signInRequired();
  return session.authenticatedAt + PROOF_LIFETIME;
}

export async function requireFreshProof(scope: ActorScope): Promise<void> {
  if (scope.now >= (await getProofExpiry(scope))) {
    throw new Refusal(403, 'PROOF_REQUIRED', "Confirm it's you, then try again");
  }
}

function recordProof({ db, actor, now }: ActorScope): Promise<void> {
  return saveReauthenticationTime(db, actor.sessionId, new Date(now));
}

export function provePassword(scope: ActorScope, password: string): Promise<void> {
  return runAttempt(scope, {
    userId: scope.actor.id,
    verifySecret: (_scope, { passwordHash }) => verifyPassword(passwordHash, password),
    createError: createWrongPasswordError,
    onVerified: recordProof,
  });
}

export function proveCode(
  scope: ActorScope,
  input: { requestId: string; code: string },
): Promise<void> {
  return runAttempt(scope, {
    userId: scope.actor.id,
    verifySecret: (lockedScope) => consumeCode(lockedScope, scope.actor.id, input),
    createError: createInvalidCodeError,
    onVerified: recordProof,
  });
}
