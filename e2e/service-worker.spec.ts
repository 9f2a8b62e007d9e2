import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { generateServiceWorker } from '../app/tools/service-worker.ts';
import { serveWebApp } from '../server/production/web-app.ts';
import { createHttp } from '../server/src/http/create-http.ts';
import { expect } from './support/fixtures.ts';
import {
  test as base,
  createNote,
  createTask,
  getNoteEditor,
  getOfflineBanner,
  getTaskCard,
  getVisibleText,
  START_TIME,
  waitForStoredData,
} from './support/offline-fixtures.ts';

const test = base.extend({
  serviceWorkers: 'allow',

  /** Serves a copy of the web export, as `editExport` leaves it, in place of the original. */
  async deployExport({ server, faultProxy }, use) {
    const directory = await mkdtemp(join(tmpdir(), 'standup-export-'));
    const http = createHttp(server.services);
    await use(async (editExport) => {
      await cp(new URL('../app/dist/web', import.meta.url), directory, { recursive: true });
      await editExport(directory);
      serveWebApp(http, pathToFileURL(`${directory}/`));
      faultProxy.setTargetUrl(await http.listen({ host: '127.0.0.1', port: 0 }));
    });
    faultProxy.setFault('drop-request');
    http.server.closeAllConnections();
    await http.close();
    await rm(directory, { recursive: true });
  },
});

async function waitUntilInstalled(page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await waitForStoredData(page);
}

async function markAsNextRelease(directory) {
  const path = join(directory, 'index.html');
  const html = await readFile(path, 'utf8');
  await writeFile(path, html.replace('<body>', '<body data-release="next">'));
}

async function returnToApp(page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('Home, Tasks and Notes open offline from a cold start, days later', async ({
  member,
  context,
  page,
  openAs,
  setAirplaneMode,
}) => {
  await createTask(member, { title: 'Book the hotel', due: '2027-01-13' });
  await createNote(member, 'Packing list');
  await context.clock.setFixedTime(START_TIME);
  await openAs(member);
  await waitUntilInstalled(page);
  await page.close();
  await setAirplaneMode(true);
  await context.clock.setFixedTime('2027-01-16T10:00:00Z');

  const coldPage = await context.newPage();
  await coldPage.goto('/');

  await expect(coldPage.getByText('Saturday 16 January')).toBeVisible();
  await expect(getVisibleText(coldPage, 'Day off')).toBeVisible();
  await expect(getOfflineBanner(coldPage)).toBeVisible();
  await coldPage.goto('/tasks');
  await expect(getTaskCard(coldPage, 'Book the hotel')).toContainText('Overdue');
  await coldPage.goto('/notes');
  await coldPage.getByRole('button', { name: /Packing list/ }).click();
  await expect(getNoteEditor(coldPage)).toHaveValue('Packing list');
});

test('an update survives a reload straight after an offline submit', async ({
  member,
  page,
  openAs,
  setAirplaneMode,
}) => {
  await openAs(member, '/compose');
  await waitUntilInstalled(page);
  await setAirplaneMode(true);
  await page.getByRole('textbox', { name: 'Finished' }).fill('Shipped the importer');
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await page.waitForURL('/');

  await page.reload();

  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await setAirplaneMode(false);
  await expect(page.getByText('+10 XP')).toBeVisible();
  const home = await member.api.home.get();
  expect(home).toMatchObject({ xp: 10, update: { finished: 'Shipped the importer' } });
});

test('a new release starts only on Reload, and keeps unsent text', async ({
  member,
  page,
  faultProxy,
  openAs,
  deployExport,
}) => {
  await openAs(member, '/notes');
  await waitUntilInstalled(page);
  faultProxy.setFault(({ method }) => (method === 'PUT' ? 'drop-request' : 'none'));
  await page.getByRole('button', { name: 'New note' }).click();
  await getNoteEditor(page).fill('Not sent yet');
  await deployExport(async (directory) => {
    await markAsNextRelease(directory);
    await generateServiceWorker(directory);
  });

  await returnToApp(page);
  await expect(page.getByText('A new version is ready')).toBeVisible();
  await expect(page.locator('body')).not.toHaveAttribute('data-release');
  await page.getByRole('button', { name: 'Reload' }).click();

  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(getNoteEditor(page)).toHaveValue('Not sent yet');
});

test("the development server's worker removes a release's worker", async ({
  member,
  page,
  openAs,
  deployExport,
}) => {
  await openAs(member);
  await waitUntilInstalled(page);
  await deployExport(async (directory) => {
    await markAsNextRelease(directory);
    const developmentWorker = new URL('../app/public/service-worker.js', import.meta.url);
    await cp(developmentWorker, join(directory, 'service-worker.js'));
  });

  await returnToApp(page);

  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
});

test("the service worker does not handle the server's own paths", async ({
  member,
  page,
  openAs,
}) => {
  await openAs(member);
  await waitUntilInstalled(page);

  for (const path of ['/api/me', '/auth/password', '/health', '/dev', '/dev?page=1']) {
    const response = await page.goto(path);
    expect(response.fromServiceWorker(), path).toBe(false);
  }
});
