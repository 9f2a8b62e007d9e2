import { randomUUID } from 'node:crypto';
import { runOnce } from 'graphile-worker';
import { pino } from 'pino';
import { buildOrganisation } from '../dev/build-organisation.ts';
import { addDevControls } from '../dev/controls.ts';
import { Inbox } from '../dev/inbox.ts';
import { MovableClock } from '../dev/movable-clock.ts';
import { createScratchDatabase } from '../dev/scratch-database.ts';
import { devSettings } from '../dev/settings.ts';
import { createServer, type Server, type ServerParts } from '../src/create-server.ts';
import { openDatabase } from '../src/db/database.ts';
import { workerOptions } from '../src/jobs/runner.ts';
import { beginScope } from '../src/services.ts';
import { createUserClient, type TestUser } from './test-user.ts';

/** A Friday. Organisations are created at this instant, and tests start on the Monday after. */
const SETUP_TIME = '2027-01-08T12:00:00Z';

export interface TestServerOptions extends Partial<ServerParts> {
  /** Runs before the server listens, to register more routes. */
  configure?: (server: Server) => void;
  /** A migrated database, which `stop` drops. By default it is an empty one. */
  scratchDatabase?: Awaited<ReturnType<typeof createScratchDatabase>>;
}

/** Starts the real server on loopback with its own database, a stopped clock and an inbox. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { configure, scratchDatabase = await createScratchDatabase(), ...overrides } = options;
  const logger = pino({ level: 'error' });
  const database = openDatabase(scratchDatabase.url, logger);
  const clock = new MovableClock();
  clock.stoppedAt = Date.parse(SETUP_TIME);
  const inbox = new Inbox();
  const settings = devSettings('');
  const server = createServer({
    database,
    clock,
    codeSender: inbox,
    transcriber: null,
    logger,
    settings,
    ...overrides,
  });
  const { services } = server;
  addDevControls(server, clock, inbox);
  configure?.(server);
  const url = await server.http.listen({ host: '127.0.0.1', port: 0 });
  settings.publicUrl = url;

  /** Stops the clock at `isoTime` and runs the sweeps. */
  async function setTime(isoTime: string) {
    clock.stoppedAt = Date.parse(isoTime);
    await server.runSweeps();
  }

  /**
   * Creates an organisation from `{ key: person }` and returns a client for each key. By default
   * a person is a member of the team Core in Europe/London, Monday to Friday, 09:00-17:00.
   */
  async function createOrganisation<Key extends string>(
    peopleByKey: Record<Key, object>,
    { createdAt = SETUP_TIME, ...options } = {},
  ) {
    clock.stoppedAt = Date.parse(createdAt);
    const emailDomain = `${randomUUID().slice(0, 8)}.example.com`;
    const people = Object.entries<object>(peopleByKey).map(([key, person]) => ({
      key,
      name: key.replace(/^./, (letter) => letter.toUpperCase()),
      email: `${key.toLowerCase()}@${emailDomain}`,
      team: 'Core',
      ...person,
    }));
    const created = await buildOrganisation(beginScope(services), { ...options, people });

    const users = {} as Record<Key, TestUser>;
    for (const { key, name, email } of people) {
      users[key] = { name, email, ...createUserClient(services, url, created.people[email]) };
    }
    return { ...users, orgId: created.id, teams: created.teams, locations: created.locations };
  }

  return {
    url,
    databaseUrl: scratchDatabase.url,
    db: database.db,
    services,
    clock,
    inbox,
    setTime,
    createOrganisation,
    createScope: () => beginScope(services),
    createClient: (userId: string) => createUserClient(services, url, userId),
    /** Runs the queued jobs that are due, such as mail delivery. */
    runJobs: () => runOnce(workerOptions(services, database)),
    async stop() {
      server.http.server.closeAllConnections();
      await server.stop();
      await database.close();
      await scratchDatabase.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
