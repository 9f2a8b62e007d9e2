// Usage: npm run screenshots -- [--user maya] [--widths 390,1024] [--schemes light,dark] PATH...
// Writes a PNG of each path of the exported web app, with the demo data, to screenshots/.
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { findChromium } from './chromium.ts';
import { signInContext, startDemoServer } from './web-server.ts';

const { values: options, positionals: paths } = parseArgs({
  allowPositionals: true,
  options: {
    user: { type: 'string', default: 'maya' },
    widths: { type: 'string', default: '390,1024' },
    height: { type: 'string', default: '844' },
    schemes: { type: 'string', default: 'light,dark' },
  },
});

const server = await startDemoServer();
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const context = await browser.newContext({ serviceWorkers: 'block' });
  await signInContext(context, server.url, server.createClient(server.users[options.user].id));
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(error));

  for (const path of paths) {
    for (const width of options.widths.split(',').map(Number)) {
      await page.setViewportSize({ width, height: Number(options.height) });
      for (const colorScheme of options.schemes.split(',')) {
        await page.emulateMedia({ colorScheme });
        await page.goto(server.url + path, { waitUntil: 'networkidle' });
        // On a busy machine, the network goes idle before the app has rendered.
        await page.getByRole('heading').first().waitFor();
        await page
          .getByRole('progressbar', { name: 'Loading' })
          .first()
          .waitFor({ state: 'detached' });
        const screenName = path.slice(1).replace(/\W+/g, '-') || 'home';
        const outputPath = `screenshots/${options.user}-${screenName}-${width}-${colorScheme}.png`;
        await page.screenshot({ path: outputPath });
        console.log(outputPath);
      }
    }
  }
} finally {
  await browser.close();
  await server.stop();
}
