import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { dropDatabase, onPostgres, urlOfDatabase } from '../../dev/postgres-server.ts';
import { createScratchDatabase } from '../../dev/scratch-database.ts';
import { DEVELOPMENT_MARK } from '../../src/db/development-mark.ts';
import { startTestServer } from '../test-server.ts';
import { createApiClient, PASSWORD } from '../test-user.ts';
import { buildTestRelease, runReleaseCommand, startReleaseProcess } from './processes.ts';

const release = await buildTestRelease();
afterAll(release.remove);

async function createEmptyDatabase() {
  const database = await createScratchDatabase({ migrated: false });
  onTestFinished(database.drop);
  return database.url;
}

async function startProcess(env) {
  const releaseProcess = await startReleaseProcess(release.directory, env);
  onTestFinished(() => releaseProcess.stop('SIGKILL'));
  return releaseProcess;
}

const getStartupError = (env) => runReleaseCommand(release.directory, env).catch((error) => error);

test('invalid settings stop the process with one line for each', async () => {
  const error = await getStartupError({
    SECRET: 'changeme'.repeat(5),
    PUBLIC_URL: 'standup.example.com',
    PORT: 'http',
  });

  expect(error.code).toBe(1);
  expect(error.stderr.match(/^\w+/gm)).toEqual(['DATABASE_URL', 'PUBLIC_URL', 'SECRET', 'PORT']);
});

test('--help needs no database', async () => {
  const { stdout } = await runReleaseCommand(release.directory, {}, ['--help']);

  expect(stdout).toContain('Usage:');
});

test('a development database is rejected', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  await server.db.schema.createSchema(DEVELOPMENT_MARK).execute();

  const error = await getStartupError({ DATABASE_URL: server.databaseUrl });

  expect(error.stderr).toContain('development database');
});

test('a database that is not UTF-8 is rejected', async () => {
  const name = `standup_scratch_${randomUUID().replaceAll('-', '')}`;
  await onPostgres((client) =>
    client.query(`create database ${name} encoding 'LATIN1' locale 'C' template template0`),
  );
  onTestFinished(() => onPostgres((client) => dropDatabase(client, name)));

  const error = await getStartupError({ DATABASE_URL: urlOfDatabase(name) });

  expect(error.stderr).toContain('encoding LATIN1');
});

test('two processes that migrate an empty database at once both become ready', async () => {
  const env = { DATABASE_URL: await createEmptyDatabase() };

  const processes = await Promise.all([startProcess(env), startProcess(env)]);

  for (const { url } of processes) expect((await fetch(`${url}/health`)).status).toBe(200);
});

test('metrics are served on their own port only', async () => {
  const { url, getOutput } = await startProcess({
    DATABASE_URL: await createEmptyDatabase(),
    METRICS_PORT: '0',
  });
  const [, metricsUrl] = /"metricsUrl":"([^"]+)"/.exec(getOutput());

  const publicResponse = await fetch(`${url}/metrics`);
  const privateResponse = await fetch(`${metricsUrl}/metrics`);

  expect(publicResponse.status).toBe(404);
  expect(await privateResponse.text()).toContain('http_request_duration_seconds');
});

test('the bundle loads the common password list when a password is set', async () => {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const { member } = await server.createOrganisation(
    { member: {} },
    { createdAt: new Date().toISOString() },
  );
  const { url } = await startProcess({ DATABASE_URL: server.databaseUrl });

  const result = await createApiClient(url, member.getToken).settings.changePassword({
    password: PASSWORD,
  });

  expect(result).toEqual({ ok: true });
});
