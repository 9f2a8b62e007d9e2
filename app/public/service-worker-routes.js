/* global self */
// Imported by the generated service worker. In browsers with static routing, API requests then
// bypass the worker. Otherwise each one wakes it, which can stall the switch to a new release.
const NETWORK_PATH_PATTERNS = ['/api/*', '/auth/*', '/health'];

self.addEventListener('install', (event) => {
  const routes = NETWORK_PATH_PATTERNS.map((pathname) => ({
    condition: { urlPattern: { pathname } },
    source: 'network',
  }));
  event.addRoutes?.(routes);
});
