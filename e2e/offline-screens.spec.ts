import { expect } from './support/fixtures.ts';
import {
  getOfflineBanner,
  getVisibleText,
  test as base,
  waitForStoredData,
} from './support/offline-fixtures.ts';
import { clickButton, getHomeButton } from './support/sign-in-steps.ts';

type ConnectionFixtures = Record<'disconnect' | 'reconnect', () => Promise<void>>;

const test = base.extend<ConnectionFixtures>({
  async disconnect({ page, faultProxy }, use) {
    await use(async () => {
      // An installed app loads its chunks from the service worker, which this file does not run.
      faultProxy.setFault(({ path }) => (path.startsWith('/_expo/') ? 'none' : 'drop-request'));
      await page.evaluate(() => dispatchEvent(new Event('offline')));
      await expect(getOfflineBanner(page)).toBeVisible();
    });
  },

  async reconnect({ page, faultProxy }, use) {
    await use(async () => {
      faultProxy.setFault('none');
      await page.evaluate(() => dispatchEvent(new Event('online')));
    });
  },
});

test("a queued post's new blocker is counted and listed", async ({
  server,
  member,
  page,
  openAs,
  disconnect,
}) => {
  await member.postUpdate({ blockers: 'No VPN access' });
  await server.setTime('2027-01-13T09:00:00Z');
  const blockersResponse = page.waitForResponse('/api/blockers');
  await openAs(member);
  await blockersResponse;
  await disconnect();

  await getHomeButton(page).click();
  await page.getByRole('textbox', { name: 'Finished' }).fill('Shipped the importer');
  await page.getByRole('textbox', { name: 'Blockers' }).fill('No VPN access\nCI is down');
  await clickButton(page, 'Post');
  await clickButton(page, '2 open blockers');

  await expect(getVisibleText(page, 'CI is down')).toBeVisible();
});

test("today's own update opens offline", async ({ member, page, openAs, disconnect }) => {
  await member.postUpdate({ finished: 'Shipped the importer' });
  await openAs(member);
  await expect(getHomeButton(page)).toBeVisible();
  await disconnect();

  await getHomeButton(page).click();

  await expect(getVisibleText(page, 'Shipped the importer')).toBeVisible();
});

test('a form that needs the server is disabled offline and says why', async ({
  server,
  page,
  openAs,
  disconnect,
}) => {
  const { admin } = await server.createOrganisation({ admin: { role: 'admin' } });
  await openAs(admin, '/admin/organisation');
  const saveButton = page.getByRole('button', { name: 'Save' });
  await expect(saveButton).toBeEnabled();

  await disconnect();

  await expect(saveButton).toBeDisabled();
  await expect(
    page.getByText('This needs a connection. What you entered stays here.'),
  ).toBeVisible();
});

test("a board cached yesterday is not shown as today's", async ({
  server,
  page,
  openAs,
  disconnect,
}) => {
  const { lead } = await server.createOrganisation({ lead: { role: 'lead' } });
  await server.setTime('2027-01-12T23:55:00Z');
  await page.clock.install();
  await openAs(lead, '/team');
  await expect(page.getByRole('button', { name: 'Choose a date: Today' })).toBeVisible();
  await waitForStoredData(page);
  await disconnect();

  await page.clock.fastForward('10:00');

  await expect(page.getByRole('button', { name: 'Choose a date: Yesterday' })).toBeVisible();
});

test('an edit that arrives too late stays on the update with its text', async ({
  server,
  member,
  page,
  openAs,
  disconnect,
  reconnect,
}) => {
  const update = await member.postUpdate();
  await page.clock.install();
  await openAs(member, `/updates/${update.id}`);
  await clickButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Finished' }).fill('Edited on the train');
  await disconnect();
  await clickButton(page, 'Save');
  await expect(page.getByText('Your edit is waiting to send.')).toBeVisible();
  await server.setTime('2027-01-13T09:20:00Z');
  await page.clock.fastForward('24:00:00');
  await expect(page.getByRole('button', { name: 'Edit' })).toBeHidden();

  await reconnect();

  await expect(page.getByRole('alert').filter({ visible: true })).toContainText(
    'This day has closed',
  );
  await expect(page.getByText('Edited on the train').filter({ visible: true })).toBeVisible();
});
