import type { AccessState } from '@standup/contract/invitations';
import { administers } from '@standup/domain/permissions';
import { getLockEnd } from '@standup/domain/sign-in-limits';
import { isoOf } from '@standup/domain/time';
import { transact } from '../../db/transaction.ts';
import type { ActorScope } from '../../http/context.ts';
import { reachable, Refusal } from '../../refusal.ts';
import type { Scope } from '../../services.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { deliverNotices } from '../notifications/service.ts';
import { endAllSessions, listSessions } from '../sessions/service.ts';
import { type AccountDetails, getAccountDetails } from '../sign-in/account-details.ts';
import { clearFailures } from '../sign-in/lock.ts';
import { createSetupLink } from '../sign-in/tokens.ts';
import { removeTwoStep } from '../two-step/service.ts';
import { queueAccountMessages } from './jobs.ts';

export { revokeSignInSecrets } from '../sign-in/tokens.ts';

/** Queues the messages in the caller's transaction. A user with no available channel gets none. */
export function sendInvitations(scope: Scope, userIds: string[]): Promise<void> {
  return queueAccountMessages(scope, 'invitation', userIds);
}

/** Tells the user in the app and by message. A server command passes no `actorId`. */
export async function notifySetupLinkIssued(
  scope: Scope,
  userId: string,
  actorId?: string,
): Promise<void> {
  await deliverNotices(scope, [{ kind: 'setup_link_issued', userId, actorId }]);
  await queueAccountMessages(scope, 'setup_link_issued', [userId]);
}

async function getAdministeredAccount(scope: ActorScope, userId: string) {
  return reachable(await getAccountDetails(scope, userId), ({ orgId }) =>
    administers(scope.actor, orgId),
  );
}

export async function getAccessState(scope: ActorScope, userId: string): Promise<AccessState> {
  const account = await getAdministeredAccount(scope, userId);
  const lockEnd = getLockEnd(account, scope.now);
  return {
    active: account.active,
    hasPassword: account.hasPassword,
    hasTwoStep: account.hasTwoStep,
    lockedUntil: lockEnd === null ? null : isoOf(lockEnd),
    sessionCount: (await listSessions(scope, userId)).totalCount,
    invitationChannel: account.channels[0] ?? null,
  };
}

interface AccountAction<Result> {
  auditAction: `account.${string}`;
  formatSummary(name: string): string;
  run(scope: ActorScope, account: AccountDetails): Promise<Result>;
}

/** Runs an admin's action on an active account, and audits it in the same transaction. */
function runAccountAction<Result>(
  outerScope: ActorScope,
  userId: string,
  { auditAction, formatSummary, run }: AccountAction<Result>,
): Promise<Result> {
  return transact(outerScope, async (scope) => {
    const account = await getAdministeredAccount(scope, userId);
    if (!account.active)
      throw new Refusal(409, 'ACCOUNT_INACTIVE', 'Reactivate this account first');
    const result = await run(scope, account);
    await recordAuditEvents(scope, {
      action: auditAction,
      summary: formatSummary(account.name),
      subjectId: userId,
    });
    return result;
  });
}

/** Otherwise an admin's unattended session could bypass fresh proof and their own two-step. */
function assertOtherUser({ actor }: ActorScope, userId: string): void {
  if (actor.id === userId) {
    throw new Refusal(
      409,
      'OWN_ACCOUNT',
      'Change your own sign-in in Settings, or ask another admin',
    );
  }
}

export function resendInvitation(outerScope: ActorScope, userId: string): Promise<void> {
  return runAccountAction(outerScope, userId, {
    auditAction: 'account.invitation_resent',
    formatSummary: (name) => `Sent ${name} the invitation again`,
    async run(scope, { channels }) {
      if (channels.length === 0) {
        throw new Refusal(
          409,
          'NO_CHANNEL',
          'This server cannot send to this person. Issue a setup link.',
        );
      }
      await sendInvitations(scope, [userId]);
    },
  });
}

export function issueSetupLink(outerScope: ActorScope, userId: string) {
  return runAccountAction(outerScope, userId, {
    auditAction: 'account.setup_link_issued',
    formatSummary: (name) => `Issued a setup link for ${name}`,
    async run(scope) {
      assertOtherUser(scope, userId);
      await notifySetupLinkIssued(scope, userId, scope.actor.id);
      return { url: await createSetupLink(scope, userId) };
    },
  });
}

export function unlockAccount(scope: ActorScope, userId: string): Promise<void> {
  return runAccountAction(scope, userId, {
    auditAction: 'account.unlocked',
    formatSummary: (name) => `Unlocked sign-in for ${name}`,
    run: (transactionScope) => clearFailures(transactionScope, userId),
  });
}

export function resetTwoStep(outerScope: ActorScope, userId: string): Promise<void> {
  return runAccountAction(outerScope, userId, {
    auditAction: 'account.two_step_reset',
    formatSummary: (name) => `Reset two-step sign-in for ${name}`,
    async run(scope, { hasTwoStep }) {
      assertOtherUser(scope, userId);
      if (!hasTwoStep) throw new Refusal(409, 'TWO_STEP_OFF', 'Two-step sign-in is already off');
      await removeTwoStep(scope, userId);
    },
  });
}

export function endUserSessions(scope: ActorScope, userId: string): Promise<void> {
  return runAccountAction(scope, userId, {
    auditAction: 'account.sessions_ended',
    formatSummary: (name) => `Signed ${name} out on every device`,
    run: (transactionScope) => endAllSessions(transactionScope, userId),
  });
}
