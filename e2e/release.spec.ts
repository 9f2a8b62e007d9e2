import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { createScratchDatabase } from '../server/dev/scratch-database.ts';
import {
  buildTestRelease,
  runReleaseCommand,
  startReleaseProcess,
} from '../server/test/release/processes.ts';
import { PASSWORD } from '../server/test/test-user.ts';
import { writeWebRelease } from '../server/tools/release.ts';
import { clickButton, getHomeButton, saveNewPassword } from './support/sign-in-steps.ts';

// One worker runs the whole file, so that the release is built once.
test.describe.configure({ mode: 'default' });

let database;
let release;
let releaseProcess;

test.beforeAll(async () => {
  database = await createScratchDatabase();
  release = await buildTestRelease();
  await writeWebRelease(release.directory);
  releaseProcess = await startReleaseProcess(release.directory, {
    DATABASE_URL: database.url,
    LOG_LEVEL: 'debug',
  });
});

test.afterAll(async () => {
  await releaseProcess.stop();
  await release.remove();
  await database.drop();
});

/** Creates an organisation with the server command and returns the token of its setup link. */
async function createOrganisation(adminEmail) {
  const args = `create-organisation --name Acme --timezone Europe/London --admin-name Ada --admin-email ${adminEmail}`;
  const { stdout } = await runReleaseCommand(
    release.directory,
    { DATABASE_URL: database.url },
    args.split(' '),
  );
  return /\/setup#(\S+)/.exec(stdout)[1];
}

test('the first admin of a new organisation posts an update through the release', async ({
  page,
}) => {
  const setupToken = await createOrganisation('ada@example.com');

  await page.goto(`${releaseProcess.url}/setup#${setupToken}`);
  await clickButton(page, 'Continue');
  await saveNewPassword(page, PASSWORD);
  await getHomeButton(page).click();
  await page.getByRole('textbox', { name: 'Next' }).fill('Invite the team');
  await clickButton(page, 'Post');

  await expect(page.getByRole('group', { name: 'Next up' })).toContainText('Invite the team');
});

test('the log is JSON and has no token or update text', async ({ request }) => {
  const setupToken = await createOrganisation('grace@example.com');
  const signIn = await request.post(`${releaseProcess.url}/auth/setup/redeem`, {
    data: { token: setupToken },
  });
  const { token } = await signIn.json();
  const response = await request.post(`${releaseProcess.url}/api/updates`, {
    headers: { authorization: `Bearer ${token}` },
    data: { id: crypto.randomUUID(), finished: 'Confidential work' },
  });

  const log = releaseProcess.getOutput();
  await expect(response).toBeOK();
  for (const line of log.trim().split('\n')) expect(JSON.parse(line)).toHaveProperty('level');
  for (const secret of [setupToken, token, 'Confidential']) expect(log).not.toContain(secret);
});

test("a screen's URL gets the page with security headers", async ({ request }) => {
  const response = await request.get(`${releaseProcess.url}/team`);

  expect(response.headers()).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
  });
});

test('a script is compressed and cached as immutable', async ({ request }) => {
  const html = await (await request.get(releaseProcess.url)).text();
  const [, scriptPath] = /<script src="([^"]+)"/.exec(html);

  const response = await request.get(releaseProcess.url + scriptPath);

  expect(response.headers()).toMatchObject({
    'cache-control': expect.stringContaining('immutable'),
    'content-encoding': 'br',
  });
});

test('the bundle has no module from dev/ or test/', async () => {
  const bundleDirectory = join(release.directory, 'bundle');
  const sourceDirectories = new Set();
  for (const fileName of await readdir(bundleDirectory)) {
    // esbuild writes each module's path in a comment above it.
    const code = await readFile(join(bundleDirectory, fileName), 'utf8');
    for (const [, directory] of code.matchAll(/^\/\/ server\/(\w+)\//gm))
      sourceDirectories.add(directory);
  }
  sourceDirectories.delete('node_modules');

  expect([...sourceDirectories].sort()).toEqual(['production', 'src']);
});
