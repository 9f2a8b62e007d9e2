import type { Database } from './db/database.ts';
import { createHttp } from './http/create-http.ts';
import { runSweeps, startJobs } from './jobs/runner.ts';
import type { Services } from './services.ts';

export type ServerParts = Omit<Services, 'db'> & { database: Database };
export type Server = ReturnType<typeof createServer>;

/** Production, dev and the tests differ only in the parts that they hand in here. */
export function createServer({ database, ...parts }: ServerParts) {
  const services: Services = { ...parts, db: database.db };
  const http = createHttp(services);
  let jobs: { stop(): Promise<void> } | undefined;

  return {
    http,
    services,
    runSweeps: () => runSweeps(services),
    /** Catches up on whatever fell due while no server ran, then serves and works the job queue. */
    async start(address: { host: string; port: number }): Promise<string> {
      await runSweeps(services);
      jobs = startJobs(services, database);
      return http.listen(address);
    },
    async stop(): Promise<void> {
      // Otherwise a connection with a request in flight stays open for 72 s after its response.
      http.server.keepAliveTimeout = 1;
      await Promise.all([http.close(), jobs?.stop()]);
    },
  };
}
