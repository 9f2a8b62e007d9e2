import { expect, onTestFinished, test } from 'vitest';
import { devSettings } from '../../dev/settings.ts';
import { ROUTES } from '../../test/routes.ts';
import { startSuiteServer } from '../../test/suite-server.ts';
import { startTestServer } from '../../test/test-server.ts';

const server = await startSuiteServer();
const { member } = await server.createOrganisation({ member: {} });

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();

  const missingRoutes = ROUTES.filter(({ path, method }) => !paths[path]?.[method.toLowerCase()]);
  expect(missingRoutes.map(({ name }) => name)).toEqual([]);
});

test.each(['/health', '/health/live'])('HEAD %s gets 200', async (path) => {
  expect((await fetch(server.url + path, { method: 'HEAD' })).status).toBe(200);
});

test('an unchanged poll gets 304', async () => {
  const { headers } = await member.fetch('/api/home');

  const response = await member.fetch('/api/home', {
    headers: { 'if-none-match': headers.get('etag') },
  });

  expect(response.status).toBe(304);
});

test('a large response is compressed', async () => {
  expect((await member.fetch('/api/home')).headers.get('content-encoding')).toBe('gzip');
});

test('an unknown API path gets a JSON error with a code', async () => {
  const response = await member.fetch('/api/unknown');

  expect(await response.json()).toMatchObject({ status: 404, code: 'NOT_FOUND' });
});

test('a POST with a JSON content type and no body is accepted', async () => {
  const response = await member.fetch('/api/notifications/read', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
  });

  expect(response.status).toBe(200);
});

test.each([
  [[], '127.0.0.1'],
  [['127.0.0.1'], '203.0.113.7'],
])('with trustedProxies %j the client address is %s', async (trustedProxies, expectedAddress) => {
  const proxiedServer = await startTestServer({
    settings: { ...devSettings(''), trustedProxies },
    configure: ({ http }) => http.get('/client-address', (request) => request.ip),
  });
  onTestFinished(proxiedServer.stop);

  const response = await fetch(`${proxiedServer.url}/client-address`, {
    headers: { 'x-forwarded-for': '203.0.113.7' },
  });

  expect(await response.text()).toBe(expectedAddress);
});
