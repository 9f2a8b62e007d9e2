import { deliverNotices } from '../server/src/features/notifications/service.ts';
import { startWebhookReceiver } from '../server/test/webhook-receiver.ts';
import { test as base, expect, expectNoAccessibilityViolations } from './support/fixtures.ts';

const test = base.extend({
  async receiver({ server }, use) {
    const receiver = await startWebhookReceiver();
    server.services.settings.webhookHosts = [receiver.host];
    await use(receiver);
    // The server outlives this test, and must not post to the port once it is released.
    server.services.settings.webhookHosts = [];
    await receiver.stop();
  },
});

async function createTeam(server, { shares }) {
  const { lead, asha, teams } = await server.createOrganisation({
    lead: { role: 'lead' },
    asha: {},
  });
  await server.setTime('2027-01-12T09:10:00Z');
  await lead.api.feed.setSharing({ id: teams.Core, shares });
  return { lead, asha, id: teams.Core };
}

async function enableSwitch(page, name) {
  await page.getByRole('switch', { name }).click();
  await expect(page.getByRole('switch', { name })).toBeChecked();
}

test('a lead turns sharing on from the board', async ({ server, page, openAs }) => {
  const { lead, asha } = await createTeam(server, { shares: false });
  await openAs(lead, '/team');

  await page.getByRole('button', { name: 'Team settings' }).click();
  await enableSwitch(page, 'Share updates with the team');

  expect(await asha.postUpdate()).toMatchObject({ shared: true });
  await expectNoAccessibilityViolations(page);
});

test('the e-mail digest arrives at the chosen time', async ({ server, page, openAs }) => {
  const { lead } = await createTeam(server, { shares: false });
  await openAs(lead, '/team/settings');
  await enableSwitch(page, 'Email me the digest');
  await page.getByRole('button', { name: 'Send at: 10:00' }).click();
  await page.getByRole('button', { name: 'One minute earlier' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Send at: 09:59' })).toBeVisible();

  await server.setTime('2027-01-12T09:59:00Z');
  await server.runJobs();

  expect(server.inbox.messages.filter(({ to }) => to === lead.email)).toMatchObject([
    { subject: 'Standup digest for Core, Tuesday 12 January' },
  ]);
});

test('a lead sets the webhook and sends a test', async ({ server, receiver, page, openAs }) => {
  const { lead } = await createTeam(server, { shares: true });
  await openAs(lead, '/team/settings');

  await page.getByRole('switch', { name: 'Post the digest to chat' }).click();
  await page.getByRole('textbox', { name: 'Webhook address' }).fill(receiver.url);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Send a test message' }).click();

  await expect(page.getByText('Test sent')).toBeVisible();
  expect(receiver.texts).toEqual([expect.stringContaining('This is a test')]);
});

test('a failed chat delivery is shown to the lead', async ({ server, receiver, page, openAs }) => {
  const { lead, id } = await createTeam(server, { shares: true });
  await lead.api.digest.setWebhook({ id, url: receiver.url });
  await lead.api.digest.update({ id, chatEnabled: true });
  receiver.respond = (response) => response.writeHead(404).end();
  await server.setTime('2027-01-12T10:00:00Z');
  await server.runJobs();

  await openAs(lead, '/team/settings');

  await expect(page.getByRole('alert')).toContainText('The chat service answered with error 404.');
});

test("a failed digest's notification opens that team's settings", async ({
  server,
  page,
  openAs,
}) => {
  const { admin, lead } = await server.createOrganisation({
    admin: { role: 'admin' },
    lead: { role: 'lead' },
  });
  const team = await admin.api.teams.create({ name: 'Support', leadId: lead.id });
  await deliverNotices(server.createScope(), [
    { kind: 'digest_failed', userId: lead.id, teamId: team.id, date: '2027-01-08' },
  ]);
  await openAs(lead, '/notifications');

  await page.getByRole('button', { name: /could not be delivered/ }).click();

  await expect(page).toHaveURL(`/team/settings?team=${team.id}`);
});
