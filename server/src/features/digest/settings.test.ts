import { afterAll, expect, test } from 'vitest';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { startWebhookReceiver, WEBHOOK_SECRET } from '../../../test/webhook-receiver.ts';

const server = await startSuiteServer({ codeSender: {} });
const receiver = await startWebhookReceiver();
const unlistedReceiver = await startWebhookReceiver();
server.services.settings.webhookHosts = [receiver.host];
afterAll(() => Promise.all([receiver.stop(), unlistedReceiver.stop()]));

async function createTeam() {
  const { lead, teams } = await server.createOrganisation({ lead: { role: 'lead' } });
  return { api: lead.api, id: teams.Core };
}

async function createTeamWithWebhook() {
  const { api, id } = await createTeam();
  await api.digest.setWebhook({ id, url: receiver.url });
  return { api, id };
}

test('both channels are off by default', async () => {
  const { api, id } = await createTeam();

  expect(await api.digest.get({ id })).toMatchObject({
    email: { enabled: false },
    chat: { enabled: false },
  });
});

test('only the host of the webhook URL is returned', async () => {
  const { api, id } = await createTeamWithWebhook();

  const settings = await api.digest.get({ id });

  expect(settings.chat.webhookHost).toBe(receiver.host);
  expect(JSON.stringify(settings)).not.toContain(WEBHOOK_SECRET);
});

test.each(['digest_settings', 'audit_events'])(
  '%s does not hold the webhook URL in clear',
  async (table) => {
    await createTeamWithWebhook();

    const tableText = JSON.stringify(await server.db.selectFrom(table).selectAll().execute());

    expect(tableText).toContain(receiver.host);
    expect(tableText).not.toContain(WEBHOOK_SECRET);
  },
);

test('a webhook on an unlisted host is rejected', async () => {
  const { api, id } = await createTeam();

  await expect(api.digest.setWebhook({ id, url: unlistedReceiver.url })).rejects.toThrow(
    'not allowed',
  );
});

test('chat cannot be enabled for a team that does not share', async () => {
  const { api, id } = await createTeamWithWebhook();

  await expect(api.digest.update({ id, chatEnabled: true })).rejects.toMatchObject({
    code: 'SHARING_REQUIRED',
  });
});

test('chat cannot be enabled without a webhook', async () => {
  const { api, id } = await createTeam();
  await api.feed.setSharing({ id, shares: true });

  await expect(api.digest.update({ id, chatEnabled: true })).rejects.toMatchObject({
    code: 'WEBHOOK_REQUIRED',
  });
});

test('e-mail cannot be enabled on a server without mail', async () => {
  const { api, id } = await createTeam();

  await expect(api.digest.update({ id, emailEnabled: true })).rejects.toMatchObject({
    code: 'EMAIL_UNAVAILABLE',
  });
});

test('removing the webhook disables chat', async () => {
  const { api, id } = await createTeamWithWebhook();
  await api.feed.setSharing({ id, shares: true });
  await api.digest.update({ id, chatEnabled: true });

  await api.digest.removeWebhook({ id });

  expect((await api.digest.get({ id })).chat).toMatchObject({ enabled: false, webhookHost: null });
});

test('a test message reaches the webhook', async () => {
  const { api, id } = await createTeamWithWebhook();

  await api.digest.sendTest({ id, channel: 'chat' });

  expect(receiver.texts).toEqual([expect.stringContaining('This is a test')]);
});
