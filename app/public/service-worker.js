/* global self */
// Only the development server serves this file: the web export overwrites it with Workbox's worker.
// It removes a release's worker from the same origin, which would keep serving that release.
async function unregisterWorker() {
  await self.registration.unregister();
  const controlledPages = await self.clients.matchAll({ type: 'window' });
  for (const page of controlledPages) void page.navigate(page.url);
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(unregisterWorker()));
