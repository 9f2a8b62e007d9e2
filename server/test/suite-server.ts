import { afterAll } from 'vitest';
import { startTestServer, type TestServerOptions } from './test-server.ts';

/** Starts one server for a Vitest file and stops it after the file's last test. */
export async function startSuiteServer(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.stop());
  return server;
}
