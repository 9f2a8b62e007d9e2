import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW, type ManifestEntry } from 'workbox-build';

/** Paths that the server handles. Workbox matches this against the path and the query. */
const SERVER_PATHS = /^\/(api|auth|health|dev|metrics)([/?]|$)/;
const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** Installation then fails, rather than caching a Wi-Fi portal's page or another release's file. */
function addIntegrity<Entry extends ManifestEntry>(entry: Entry, outputDirectory: string): Entry {
  const digest = hash('sha256', readFileSync(join(outputDirectory, entry.url)), 'base64');
  return { ...entry, integrity: `sha256-${digest}` };
}

/** Writes a service worker that precaches every file in `outputDirectory`. */
export async function generateServiceWorker(outputDirectory: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(outputDirectory, 'service-worker.js'),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // The default skips `node_modules`, a name that Expo uses for the assets of packages.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    // These names contain a content hash, so installation can use the browser's HTTP cache.
    dontCacheBustURLsMatching: /^_expo\/static\//,
    manifestTransforms: [
      (entries) => ({ manifest: entries.map((entry) => addIntegrity(entry, outputDirectory)) }),
    ],
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATHS],
    importScripts: ['/service-worker-routes.js'],
    // A new worker waits for the page's request, since open pages need their own release's chunks.
    skipWaiting: false,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  // Workbox only warns about a file that it skips, and that file would be missing offline.
  if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join('\n')}`);
}
