import { afterEach, expect, test, vi } from 'vitest';
import { connect, Unreachable } from './connection.ts';

/** What Expo's `fetch` returns when the connection drops after the headers. */
function createStalledResponse() {
  const readBody = () => new Promise(() => undefined);
  const headers = new Headers({ 'x-server-time': '0' });
  return { ok: true, headers, text: readBody, json: readBody, arrayBuffer: readBody };
}

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test.each([
  ['an API call', ({ api }) => api.me.get()],
  ['a health check', ({ checkHealth }) => checkHealth()],
  ['a download', ({ download }) => download('/api/timesheet.csv')],
])('%s times out when reading the body never settles', async (_name, sendRequest) => {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', async () => createStalledResponse());

  const result = sendRequest(connect({ serverUrl: 'http://localhost' })).catch((error) => error);
  await vi.runAllTimersAsync();

  expect(await result).toBeInstanceOf(Unreachable);
});
