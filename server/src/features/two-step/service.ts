import type { TwoStepEnrolment } from '@standup/contract/two-step';
import { transact } from '../../db/transaction.ts';
import type { ActorScope } from '../../http/context.ts';
import { Refusal } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { queueAccountMessages } from '../invitations/jobs.ts';
import { requireFreshProof } from '../sessions/proof.ts';
import { getAccountDetails } from '../sign-in/account-details.ts';
import { createInvalidCodeError } from '../sign-in/errors.ts';
import { runAttempt } from '../sign-in/lock.ts';
import { issueRecoveryCodes } from './recovery-codes.ts';
import { deleteSecret, enableSecret, lockSecret, savePendingSecret } from './store.ts';
import { createEnrolment } from './totp.ts';
import { consumeTotpCode, consumeTwoStepCode, encryptTotpKey } from './verification.ts';

/** Creates a pending secret. Sign-in does not ask for it until `confirmEnrolment` succeeds. */
export async function startEnrolment(scope: ActorScope): Promise<TwoStepEnrolment> {
  await requireFreshProof(scope);
  const { id, email, phone, name } = await getAccountDetails(scope, scope.actor.id);
  const enrolment = createEnrolment(email ?? phone ?? name);
  if (!(await savePendingSecret(scope.db, id, encryptTotpKey(scope, id, enrolment.key)))) {
    throw new Refusal(409, 'TWO_STEP_ALREADY_ON', 'Two-step sign-in is already on');
  }
  return enrolment;
}

/** A wrong code does not count towards the lock, because a pending secret grants no access. */
export function confirmEnrolment(outerScope: ActorScope, code: string) {
  return transact(outerScope, async (scope) => {
    const secret = await lockSecret(scope.db, scope.actor.id);
    if (!secret || secret.enabled) {
      throw new Refusal(
        409,
        'NO_TWO_STEP_SETUP',
        'This setup has ended. Close it and start again.',
      );
    }
    await requireFreshProof(scope);
    if (!(await consumeTotpCode(scope, secret, code))) throw createInvalidCodeError();
    await enableSecret(scope.db, secret.userId);
    return issueRecoveryCodes(scope, secret.userId);
  });
}

/** Deletes the secret and the recovery codes, and tells the user. */
export async function removeTwoStep(scope: Scope, userId: string): Promise<void> {
  await deleteSecret(scope.db, userId);
  await queueAccountMessages(scope, 'two_step_removed', [userId]);
}

function runWithTwoStepCode<Result>(
  scope: ActorScope,
  code: string,
  action: (scope: Scope, userId: string) => Promise<Result>,
): Promise<Result> {
  const userId = scope.actor.id;
  return runAttempt(scope, {
    userId,
    verifySecret: (lockedScope) => consumeTwoStepCode(lockedScope, userId, code),
    createError: createInvalidCodeError,
    onVerified: (lockedScope) => action(lockedScope, userId),
  });
}

export function disableTwoStep(scope: ActorScope, code: string): Promise<void> {
  return runWithTwoStepCode(scope, code, removeTwoStep);
}

export function replaceRecoveryCodes(scope: ActorScope, code: string) {
  return runWithTwoStepCode(scope, code, issueRecoveryCodes);
}
