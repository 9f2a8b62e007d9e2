import { addFailure, getLockEnd, UNLOCKED } from '@standup/domain/sign-in-limits';
import { transact } from '../../db/transaction.ts';
import { Refusal } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { createLockedError } from './errors.ts';
import { type Credentials, lockCredentials, saveLockState } from './store.ts';

interface Attempt<AttemptScope, Result> {
  userId: string;
  verifySecret(scope: AttemptScope, credentials: Credentials): Promise<boolean>;
  createError(): Refusal;
  /** Runs in the same transaction, if `verifySecret` returned true. */
  onVerified(scope: AttemptScope): Promise<Result>;
}

/** Takes the credentials' row lock, and throws `ACCOUNT_LOCKED` during a sign-in lock. */
export async function requireUnlockedCredentials({ db, now }: Scope, userId: string) {
  const credentials = await lockCredentials(db, userId);
  const lockEnd = getLockEnd(credentials, now);
  if (lockEnd !== null) throw createLockedError(now, lockEnd);
  return credentials;
}

/** Verifies one secret. Every sign-in method calls this, so that they share one failure count. */
export async function runAttempt<AttemptScope extends Scope, Result>(
  outerScope: AttemptScope,
  { userId, verifySecret, createError, onVerified }: Attempt<AttemptScope, Result>,
): Promise<Result> {
  const outcome = await transact(outerScope, async (scope) => {
    const credentials = await requireUnlockedCredentials(scope, userId);
    if (await verifySecret(scope, credentials)) return onVerified(scope);

    const state = addFailure(credentials, scope.now);
    await saveLockState(scope.db, userId, state);
    // Returned, because a throw would roll back the failure count.
    return state.lockedUntil === null
      ? createError()
      : createLockedError(scope.now, state.lockedUntil);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

export function clearFailures({ db }: Scope, userId: string): Promise<void> {
  return saveLockState(db, userId, UNLOCKED);
}
