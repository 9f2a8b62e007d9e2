// Needs pg_dump and pg_restore, so `.ci/run` runs it and `npm test` does not.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { addDays, utcDateOf } from '@standup/domain/calendar-date';
import { seedDemo } from '../../dev/demo/seed-demo.ts';
import { createScratchDatabase } from '../../dev/scratch-database.ts';
import { startTestServer } from '../test-server.ts';
import { buildTestRelease, startReleaseProcess } from './processes.ts';

const source = await startTestServer();
const target = await createScratchDatabase({ migrated: false });
const release = await buildTestRelease();
const today = utcDateOf(Date.now());

async function exportTimesheet(databaseUrl, token) {
  const releaseProcess = await startReleaseProcess(release.directory, {
    DATABASE_URL: databaseUrl,
  });
  try {
    const range = new URLSearchParams({ from: addDays(today, -45), to: addDays(today, -3) });
    const response = await fetch(`${releaseProcess.url}/api/organisation/timesheet.csv?${range}`, {
      headers: { authorization: `Bearer ${token}` },
    });
    return await response.text();
  } finally {
    await releaseProcess.stop();
  }
}

try {
  source.clock.stoppedAt = null;
  const { users } = await seedDemo(source.createScope());
  const adminToken = await source.createClient(users.grace.id).getToken();
  const expectedCsv = await exportTimesheet(source.databaseUrl, adminToken);
  const rowCount = expectedCsv.trim().split('\n').length - 1;
  assert.ok(rowCount > 500, `Expected over 500 timesheet rows, got ${rowCount}`);

  const dump = execFileSync('pg_dump', ['--format=custom', source.databaseUrl], {
    maxBuffer: 1024 ** 3,
  });
  execFileSync('pg_restore', ['--no-owner', '--exit-on-error', '--dbname', target.url], {
    input: dump,
  });

  assert.equal(await exportTimesheet(target.url, adminToken), expectedCsv);
  console.log(`A restored backup gives the same ${rowCount} timesheet rows`);
} finally {
  await Promise.all([source.stop(), target.drop(), release.remove()]);
}
