import { randomUUID } from 'node:crypto';
import { createORPCClient } from '@orpc/client';
import { OpenAPILink } from '@orpc/openapi-client/fetch';
import { type Api, contract } from '@standup/contract';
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
import { startSession } from '../src/features/sessions/service.ts';
import { workerOptions } from '../src/jobs/runner.ts';
import { beginScope } from '../src/services.ts';

export const PASSWORD = 'a long and unusual password';

/** A Friday. Tests create their organisation here, and use it from the Monday after. */
export const SET_UP_AT = '2027-01-08T12:00:00Z';

export function apiClient(url: string, token?: () => string | Promise<string>): Api {
  const headers = async () => (token ? { authorization: `Bearer ${await token()}` } : {});
  return createORPCClient(new OpenAPILink(contract, { url, headers }));
}

/** The real server on loopback, with a database of its own, a stopped clock and an inbox. */
export async function startTestServer({
  prepare,
  ...parts
}: Partial<ServerParts> & { prepare?: (server: Server) => void } = {}) {
  const scratch = await createScratchDatabase();
  const logger = pino({ level: 'error' });
  const database = openDatabase(scratch.url, logger);
  const clock = new MovableClock();
  clock.stoppedAt = Date.parse(SET_UP_AT);
  const inbox = new Inbox();
  const settings = devSettings('');
  const server = createServer({
    database,
    clock,
    codeSender: inbox,
    transcriber: null,
    logger,
    settings,
    ...parts,
  });
  addDevControls(server, clock, inbox);
  prepare?.(server);
  const url = await server.http.listen({ host: '127.0.0.1', port: 0 });
  settings.publicUrl = url;
  const scope = () => beginScope(server.services);

  /** Stops the clock at an instant and runs the sweeps. */
  async function at(instant: string) {
    clock.stoppedAt = Date.parse(instant);
    await server.runSweeps();
  }

  /** Acts as someone. Their session is renewed whenever the clock has jumped a week. */
  function actAs(id: string) {
    let session;
    const token = (): Promise<string> => {
      if (!session || clock.now() - session.since > 7 * 86_400_000) {
        session = { since: clock.now(), token: startSession(scope(), id, 'test') };
      }
      return session.token;
    };
    const api = apiClient(url, token);
    return {
      id,
      token,
      api,
      post: (fields = {}) =>
        api.updates.post({ id: randomUUID(), finished: 'Did the work', ...fields }),
      fetch: async (path: string, init: RequestInit = {}) =>
        fetch(url + path, {
          ...init,
          headers: { authorization: `Bearer ${await token()}`, ...init.headers },
        }),
    };
  }

  /**
   * Builds an organisation from `{ key: person }` and returns each person under their key. Everyone
   * is in the team Core and works Monday to Friday, 09:00-17:00, unless they say otherwise.
   */
  async function organisation<Key extends string>(
    people: Record<Key, object>,
    { createdAt = SET_UP_AT, ...options } = {},
  ) {
    clock.stoppedAt = Date.parse(createdAt);
    const domain = `${randomUUID().slice(0, 8)}.example.com`;
    const cast = Object.entries<object>(people).map(([key, person]) => ({
      key,
      name: key.replace(/^./, (letter) => letter.toUpperCase()),
      email: `${key.toLowerCase()}@${domain}`,
      team: 'Core',
      ...person,
    }));
    const built = await buildOrganisation(scope(), { ...options, people: cast });
    const actors = Object.fromEntries(
      cast.map(({ key, name, email }) => [key, { name, email, ...actAs(built.people[email]) }]),
    );
    return {
      ...(actors as Record<Key, (typeof actors)[string]>),
      orgId: built.id,
      teams: built.teams,
      locations: built.locations,
    };
  }

  return {
    url,
    databaseUrl: scratch.url,
    db: database.db,
    services: server.services,
    clock,
    inbox,
    scope,
    at,
    actAs,
    organisation,
    /** Runs the queued jobs that are due, such as sending mail. */
    runJobs: () => runOnce(workerOptions(server.services, database)),
    async stop() {
      server.http.server.closeAllConnections();
      await server.stop();
      await database.close();
      await scratch.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
