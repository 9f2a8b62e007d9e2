import type { Page } from '@playwright/test';
import { test as base, expect, expectNoAccessibilityViolations } from './support/fixtures.ts';
import { listScreenPaths } from './support/screen-paths.ts';
import { signInContext, startDemoServer } from './support/web-server.ts';

/** Between them, these cover both themes and both the narrowest and the widest layout. */
const DISPLAYS = [
  { viewport: { width: 360, height: 740 }, colorScheme: 'light' },
  { viewport: { width: 1440, height: 900 }, colorScheme: 'dark' },
] as const;

const test = base.extend<{ demoServer: Awaited<ReturnType<typeof startDemoServer>> }>({
  async demoServer({ browserName: _browserName }, use) {
    const demoServer = await startDemoServer();
    await use(demoServer);
    await demoServer.stop();
  },
});

const getHeading = (page: Page) => page.getByRole('heading', { level: 1 }).last();

/** Opens `path` as the browser's Forward button would, which is much faster than a page load. */
async function navigateInApp(page: Page, path: string) {
  const previousHeading = await getHeading(page).elementHandle();
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await previousHeading.waitForElementState('hidden');
}

async function checkScreen(page: Page) {
  await expect(getHeading(page)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const { viewport, colorScheme } of DISPLAYS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
    await expectNoAccessibilityViolations(page);
  }
}

test('no signed-in screen has an accessibility violation', async ({ demoServer, page }) => {
  test.slow();
  const { grace, kenji } = demoServer.users;
  const admin = demoServer.createClient(grace.id);
  const member = demoServer.createClient(kenji.id);
  // An admin who leads a team can open every screen.
  const { team } = await member.api.me.get();
  await admin.api.teams.update({ id: team.id, name: team.name, leadId: grace.id });
  const { update } = await member.api.home.get();
  await signInContext(page.context(), demoServer.url, admin);
  await page.goto(`${demoServer.url}/more`);

  for (const pattern of listScreenPaths({ isSignedIn: true })) {
    await test.step(pattern, async () => {
      const id = pattern.startsWith('/updates') ? update.id : kenji.id;
      await navigateInApp(page, pattern.replace(/:\w+/, id));
      await checkScreen(page);

      const isNotFound = (await getHeading(page).innerText()) === 'Page not found';
      expect(isNotFound, `${pattern} shows "Page not found"`).toBe(pattern === '/*');
    });
  }
});

for (const path of listScreenPaths({ isSignedIn: false })) {
  test(`${path} has no accessibility violation`, async ({ page }) => {
    await page.goto(path);

    await checkScreen(page);
  });
}
