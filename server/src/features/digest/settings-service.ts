import type { DigestChanges, DigestChannel, DigestSettings } from '@standup/contract/digest';
import { leads } from '@standup/domain/permissions';
import { transact } from '../../db/transaction.ts';
import type { ActorScope } from '../../http/context.ts';
import { notFound, reachable, Refusal } from '../../refusal.ts';
import { recordAuditEvents } from '../audit/service.ts';
import { encryptWebhookUrl, getEmailRecipient, isChannelActive, sendMessage } from './channels.ts';
import { findLastDelivery } from './delivery-store.ts';
import {
  type DigestTeam,
  findDigestTeam,
  lockDigestSettings,
  saveDigestSettings,
} from './settings-store.ts';
import { parseWebhookUrl } from './webhook.ts';

async function getLedTeam({ db, actor }: ActorScope, teamId: string): Promise<DigestTeam> {
  return reachable(await findDigestTeam(db, teamId), ({ id }) => leads(actor, id));
}

function withSettingsLocked(
  outerScope: ActorScope,
  teamId: string,
  applyChange: (scope: ActorScope, team: DigestTeam) => Promise<void>,
): Promise<void> {
  return transact(outerScope, async (scope) => {
    if (!leads(scope.actor, teamId)) throw notFound();
    await lockDigestSettings(scope.db, teamId, new Date(scope.now));
    await applyChange(scope, await getLedTeam(scope, teamId));
  });
}

function assertChannelsAvailable(scope: ActorScope, team: DigestTeam, changes: DigestChanges) {
  if (changes.emailEnabled && !getEmailRecipient(scope, team)) {
    throw new Refusal(409, 'EMAIL_UNAVAILABLE', 'This server cannot send e-mail to your account');
  }
  if (changes.chatEnabled && !team.shares) {
    throw new Refusal(409, 'SHARING_REQUIRED', 'Turn on sharing to post the digest to chat');
  }
  if (changes.chatEnabled && !team.webhookHost) {
    throw new Refusal(409, 'WEBHOOK_REQUIRED', 'Add a webhook address first');
  }
}

export async function getDigestSettings(
  scope: ActorScope,
  teamId: string,
): Promise<DigestSettings> {
  const team = await getLedTeam(scope, teamId);
  return {
    sendTime: team.sendTime,
    timezone: team.timezone,
    email: {
      enabled: isChannelActive(team, 'email'),
      recipient: getEmailRecipient(scope, team),
      lastDelivery: await findLastDelivery(scope.db, teamId, 'email'),
    },
    chat: {
      enabled: isChannelActive(team, 'chat'),
      webhookHost: team.webhookHost,
      allowedHosts: scope.settings.webhookHosts,
      lastDelivery: await findLastDelivery(scope.db, teamId, 'chat'),
    },
  };
}

export function updateDigestSettings(
  outerScope: ActorScope,
  teamId: string,
  changes: DigestChanges,
) {
  return withSettingsLocked(outerScope, teamId, async (scope, team) => {
    assertChannelsAvailable(scope, team, changes);
    const wasEnabled = team.emailEnabled || team.chatEnabled;
    const isTimeChanged = changes.sendTime !== undefined && changes.sendTime !== team.sendTime;
    const scheduledAt = isTimeChanged || !wasEnabled ? new Date(scope.now) : undefined;
    await saveDigestSettings(scope.db, teamId, { ...changes, scheduledAt });
  });
}

export function setWebhook(outerScope: ActorScope, teamId: string, urlText: string) {
  return withSettingsLocked(outerScope, teamId, async (scope, team) => {
    const url = parseWebhookUrl(urlText, scope.settings.webhookHosts);
    await saveDigestSettings(scope.db, teamId, {
      webhookHost: url.host,
      encryptedWebhookUrl: encryptWebhookUrl(scope.settings, url),
    });
    await recordAuditEvents(scope, {
      action: 'team.webhook_set',
      summary: `Set the digest webhook of ${team.name} to an address at ${url.host}`,
    });
  });
}

export function removeWebhook(outerScope: ActorScope, teamId: string) {
  return withSettingsLocked(outerScope, teamId, async (scope, team) => {
    if (!team.webhookHost) return;
    await saveDigestSettings(scope.db, teamId, {
      chatEnabled: false,
      webhookHost: null,
      encryptedWebhookUrl: null,
    });
    await recordAuditEvents(scope, {
      action: 'team.webhook_removed',
      summary: `Removed the digest webhook of ${team.name}`,
    });
  });
}

/** The message holds no update text, so it is safe to send to a wrong channel. */
export async function sendTestMessage(scope: ActorScope, teamId: string, channel: DigestChannel) {
  await sendMessage(scope, await getLedTeam(scope, teamId), channel, {
    subject: 'Standup digest test',
    text: "This is a test from Team Standup Tracker. Your team's digest will arrive here.",
  });
}
