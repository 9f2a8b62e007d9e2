import type { UserSettings } from '@standup/contract/settings';
import { isoOf } from '@standup/domain/time';
import { transact } from '../../db/transaction.ts';
import type { ActorScope } from '../../http/context.ts';
import { queueAccountMessages } from '../invitations/jobs.ts';
import { getProofExpiry, requireFreshProof } from '../sessions/proof.ts';
import { endOtherSessions } from '../sessions/service.ts';
import { getAccountDetails } from '../sign-in/account-details.ts';
import { setPassword } from '../sign-in/passwords.ts';
import { revokeSignInSecrets } from '../sign-in/tokens.ts';
import { findReminderSettings } from './store.ts';

export async function getUserSettings(scope: ActorScope): Promise<UserSettings> {
  const { id, channels, hasPassword, hasTwoStep, recoveryCodeCount } = await getAccountDetails(
    scope,
    scope.actor.id,
  );
  return {
    ...(await findReminderSettings(scope.db, id)),
    channels,
    hasPassword,
    hasTwoStep,
    recoveryCodeCount,
    proofExpiresAt: isoOf(await getProofExpiry(scope)),
  };
}

export function changePassword(
  outerScope: ActorScope,
  input: { password: string; endOtherSessions: boolean },
): Promise<void> {
  return transact(outerScope, async (scope) => {
    await requireFreshProof(scope);
    const { id, hasPassword } = await getAccountDetails(scope, scope.actor.id);
    await setPassword(scope, id, input.password);
    // A challenge that the old password obtained must not complete a sign-in.
    await revokeSignInSecrets(scope, id);
    if (input.endOtherSessions) await endOtherSessions(scope);
    if (hasPassword) await queueAccountMessages(scope, 'password_changed', [id]);
  });
}
