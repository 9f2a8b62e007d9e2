import { afterAll } from 'vitest';
import { startTestServer } from './test-server.ts';

/** One server for a test file. Each test builds an organisation of its own on it. */
export async function serverForFile(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options);
  afterAll(() => server.stop());
  return server;
}
