import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { withPeopleLocked } from '../../src/features/attendance/service.ts';
import { waitForBlockedStatement } from '../locks.ts';
import { startSuiteServer } from '../suite-server.ts';
import { createApiClient } from '../test-user.ts';
import { startDatabaseProxy } from './database-proxy.ts';
import { buildTestRelease, startReleaseProcess } from './processes.ts';

const POLL_OPTIONS = { timeout: 40_000, interval: 100 };

// This server only creates and reads data. Release processes on its database serve the requests.
const server = await startSuiteServer();
const release = await buildTestRelease();
afterAll(release.remove);

async function startProcess(env = {}) {
  const releaseProcess = await startReleaseProcess(release.directory, {
    DATABASE_URL: server.databaseUrl,
    ...env,
  });
  onTestFinished(() => releaseProcess.stop('SIGKILL'));
  return releaseProcess;
}

/** Creates users with one update each to send. They have no shift, so that any real date works. */
async function createUsers(userCount) {
  const keys = Array.from({ length: userCount }, (_, index) => `user${index}`);
  const people = Object.fromEntries(keys.map((key) => [key, { weekdays: [] }]));
  const organisation = await server.createOrganisation(people, {
    createdAt: new Date().toISOString(),
  });
  const users = keys.map((key) => ({ ...organisation[key], updateId: randomUUID() }));
  await Promise.all(users.map((user) => user.getToken()));
  return users;
}

function sendUpdate({ url }, user) {
  return createApiClient(url, user.getToken).updates.post({
    id: user.updateId,
    next: 'Ship it',
    blockers: 'No VPN',
  });
}

async function countStoredRows(users) {
  const rowCounts = {};
  for (const table of ['updates', 'submissions', 'focus_items', 'blockers']) {
    const rows = await server.db
      .selectFrom(table)
      .select('id')
      .where(
        'user_id',
        'in',
        users.map(({ id }) => id),
      )
      .execute();
    rowCounts[table] = rows.length;
  }
  return rowCounts;
}

const getExpectedRows = (count) => ({
  updates: count,
  submissions: count,
  focus_items: count,
  blockers: count,
});

test('killing one of two processes during a burst of posts loses and duplicates nothing', async () => {
  const [killed, survivor] = await Promise.all([startProcess(), startProcess()]);
  const users = await createUsers(60);
  const acknowledged = new Set();

  // The lock keeps at least one request in flight when the process is killed.
  await withPeopleLocked(server.createScope(), [users[0].id], () =>
    Promise.allSettled(
      users.map(async (user) => {
        await sendUpdate(killed, user);
        acknowledged.add(user);
        if (acknowledged.size === 15) await killed.stop('SIGKILL');
      }),
    ),
  );
  const unacknowledged = users.filter((user) => !acknowledged.has(user));
  await Promise.all(unacknowledged.map((user) => sendUpdate(survivor, user)));

  expect(unacknowledged).not.toEqual([]);
  expect(await countStoredRows(users)).toEqual(getExpectedRows(60));
});

test('SIGTERM lets a request in flight finish before the process exits', async () => {
  const releaseProcess = await startProcess();
  const [user] = await createUsers(1);

  const { response, exitCode } = await withPeopleLocked(
    server.createScope(),
    [user.id],
    async () => {
      const response = sendUpdate(releaseProcess, user);
      await waitForBlockedStatement(server.db);
      const exitCode = releaseProcess.stop('SIGTERM');
      await vi.waitUntil(() => releaseProcess.getOutput().includes('Shutting down'), POLL_OPTIONS);
      return { response, exitCode };
    },
  );

  expect((await response).id).toBe(user.updateId);
  expect(await exitCode).toBe(0);
});

describe.each([
  ['closes its connections', 'reset'],
  ['stops responding', 'drop'],
])('when the database %s', (_label, outageMode) => {
  async function startOutage() {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    onTestFinished(proxy.stop);
    const releaseProcess = await startProcess({
      DATABASE_URL: proxy.url,
      DATABASE_TIMEOUT_MS: '1500',
    });
    const [user] = await createUsers(1);
    proxy.setMode(outageMode);
    const error = await sendUpdate(releaseProcess, user).catch((rejection) => rejection);
    return { proxy, releaseProcess, user, error };
  }

  test('requests and readiness get 503 while liveness gets 200', async () => {
    const { releaseProcess, error } = await startOutage();

    expect(error).toMatchObject({ status: 503, code: 'DATABASE_UNAVAILABLE' });
    expect((await fetch(`${releaseProcess.url}/health`)).status).toBe(503);
    expect((await fetch(`${releaseProcess.url}/health/live`)).status).toBe(200);
  });

  test('a retried post is stored once after recovery, without a restart', async () => {
    const { proxy, releaseProcess, user } = await startOutage();

    proxy.setMode('forward');
    await vi.waitFor(() => sendUpdate(releaseProcess, user), POLL_OPTIONS);

    expect(await countStoredRows([user])).toEqual(getExpectedRows(1));
  });

  test('the job queue runs again after recovery', async () => {
    const { proxy } = await startOutage();

    proxy.setMode('forward');
    const { rows } = await sql`select id from graphile_worker.add_job('close-days')`.execute(
      server.db,
    );

    const findJob = sql`select from graphile_worker.jobs where id = ${rows[0].id}`;
    await expect
      .poll(async () => (await findJob.execute(server.db)).rows, POLL_OPTIONS)
      .toEqual([]);
  });
});
