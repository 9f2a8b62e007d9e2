import { test as base, expect, type Page } from '@playwright/test';
import axe, { type AxeResults } from 'axe-core';
import type { TestServer } from '../../server/test/test-server.ts';
import { PASSWORD, type TestUser } from '../../server/test/test-user.ts';
import { signInContext, startWebServer } from './web-server.ts';

export { expect, PASSWORD };

export const TABLET_VIEWPORT = { width: 1024, height: 768 };

interface TestFixtures {
  /** Opens `path` in `page` with `user` signed in. */
  openAs: (user: TestUser, path?: string) => Promise<void>;
}

/** Each worker has its own server and database. Each test creates its own organisation. */
export const test = base.extend<TestFixtures, { server: TestServer }>({
  server: [
    async ({ browserName: _browserName }, use) => {
      const server = await startWebServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.url),

  async page({ page }, use) {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  async openAs({ page, baseURL }, use) {
    await use(async (user, path = '/') => {
      await signInContext(page.context(), baseURL, user);
      await page.goto(path);
    });
  },
});

export async function expectNoAccessibilityViolations(page: Page) {
  const isInjected = await page.evaluate(() => 'axe' in window);
  if (!isInjected) await page.evaluate(axe.source);
  const violations = await page.evaluate<AxeResults['violations']>(
    "axe.run({ resultTypes: ['violations'] }).then((results) => results.violations)",
  );
  const summaries = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect(summaries).toEqual([]);
}
