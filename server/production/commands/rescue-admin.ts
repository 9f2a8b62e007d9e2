import { parseArgs } from 'node:util';
import { recordAuditEvents } from '../../src/features/audit/service.ts';
import { notifySetupLinkIssued } from '../../src/features/invitations/service.ts';
import { getAccountDetails } from '../../src/features/sign-in/account-details.ts';
import { findAccount } from '../../src/features/sign-in/find-account.ts';
import { clearFailures } from '../../src/features/sign-in/lock.ts';
import { createSetupLink } from '../../src/features/sign-in/tokens.ts';
import { removeTwoStep } from '../../src/features/two-step/service.ts';
import type { Scope } from '../../src/services.ts';
import { CommandError, type CommandResult } from './command.ts';

function parseOptions(args: string[]) {
  const { values } = parseArgs({
    args,
    options: { admin: { type: 'string' }, 'reset-two-step': { type: 'boolean', default: false } },
  });
  if (!values.admin) throw new CommandError('--admin: This option is required');
  return { identifier: values.admin.trim(), resetTwoStep: values['reset-two-step'] };
}

async function getActiveAdmin(scope: Scope, identifier: string) {
  const match = await findAccount(scope.db, identifier);
  const account = match && (await getAccountDetails(scope, match.id));
  if (account?.role !== 'admin')
    throw new CommandError(`--admin: No active admin has the address ${identifier}`);
  return account;
}

export async function runRescueAdmin(scope: Scope, args: string[]): Promise<CommandResult> {
  const { identifier, resetTwoStep } = parseOptions(args);
  const { id, orgId, name, hasTwoStep } = await getActiveAdmin(scope, identifier);
  const auditScope = { ...scope, actor: { id: null, orgId } };

  const summary = `Unlocked sign-in and issued a setup link for ${name}`;
  await clearFailures(scope, id);
  const setupLink = await createSetupLink(scope, id);
  await notifySetupLinkIssued(scope, id);
  await recordAuditEvents(auditScope, { action: 'account.rescued', summary, subjectId: id });
  if (!hasTwoStep) return { message: `${summary}.`, setupLink };
  if (!resetTwoStep) {
    return {
      message: `${summary}. Two-step is still on: add --reset-two-step to turn it off.`,
      setupLink,
    };
  }

  await removeTwoStep(scope, id);
  await recordAuditEvents(auditScope, {
    action: 'account.two_step_reset',
    summary: `Reset two-step sign-in for ${name}`,
    subjectId: id,
  });
  return { message: `${summary}. Two-step is now off.`, setupLink };
}
