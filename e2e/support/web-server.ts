import type { BrowserContext } from '@playwright/test';
import { seedDemo } from '../../server/dev/demo/seed-demo.ts';
import { serveWebApp } from '../../server/production/web-app.ts';
import { startTestServer, type TestServerOptions } from '../../server/test/test-server.ts';

const WEB_EXPORT_DIRECTORY = new URL('../../app/dist/web/', import.meta.url);

/** A Thursday, at an hour that puts the demo's head office in Europe/London. */
const DEMO_START_TIME = '2027-02-11T09:40:00Z';

/** Starts a test server that also serves the exported web app. */
export function startWebServer(options: TestServerOptions = {}) {
  return startTestServer({
    ...options,
    configure: ({ http }) => serveWebApp(http, WEB_EXPORT_DIRECTORY),
  });
}

export async function startDemoServer() {
  const server = await startWebServer();
  server.clock.stoppedAt = Date.parse(DEMO_START_TIME);
  const { users } = await seedDemo(server.createScope());
  await server.setTime(DEMO_START_TIME);
  return { ...server, users };
}

/** Signs `user` in without the sign-in screen: sets the cookie and the stored account record. */
export async function signInContext(context: BrowserContext, origin: string, user) {
  await context.addCookies([
    { name: 'session', value: await user.getToken(), url: origin, httpOnly: true, sameSite: 'Lax' },
  ]);
  const account = JSON.stringify({ serverUrl: origin, me: await user.api.me.get() });
  const page = await context.newPage();
  await page.goto(`${origin}/health`);
  await page.evaluate(storeAccount, account);
  await page.close();
}

/** Runs in the browser. */
function storeAccount(account: string) {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('standup');
    request.onupgradeneeded = () => request.result.createObjectStore('entries');
    request.onerror = reject;
    request.onsuccess = () => {
      const transaction = request.result.transaction('entries', 'readwrite');
      transaction.objectStore('entries').put(account, 'current/account');
      transaction.oncomplete = () => resolve(undefined);
    };
  });
}
