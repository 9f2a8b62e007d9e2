import pg from 'pg';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  correctDay,
  createAttendanceTeam,
  fetchCsvBytes,
  fetchCsvRows,
  postOnDates,
} from '../../../test/attendance.ts';
import { countStatements } from '../../../test/count-statements.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { exportGroupCsv } from './csv-export.ts';

const MONDAY = { from: '2027-01-11', to: '2027-01-11' };
const YEAR = { from: '2027-01-08', to: '2028-01-07' };

const server = await startSuiteServer();
afterEach(() => vi.restoreAllMocks());

test("a team's CSV is UTF-8 with a byte-order mark and CRLF line ends", async () => {
  const { lead, teams } = await server.createOrganisation(
    { lead: { role: 'lead', name: 'Zoë 山田', employeeId: 'E1', location: 'Leeds' } },
    { locations: [{ name: 'Leeds', timezone: 'Europe/London' }] },
  );
  await postOnDates(server, lead, [MONDAY.from]);

  const bytes = await fetchCsvBytes(lead, `/api/teams/${teams.Core}/timesheet.csv`, MONDAY);

  expect(bytes.toString('utf8')).toBe(
    '\uFEFFEmployee ID,Name,Email,Team,Location,Date,Status,Hours,Timing,Shift start,Shift end,' +
      'Time zone,Leave kind,Leave days,Holiday,Correction reason,Final,Locked\r\n' +
      `E1,Zoë 山田,${lead.email},Core,Leeds,2027-01-11,present,8,on_time,09:00,17:00,` +
      'Europe/London,,0,,,no,no\r\n',
  );
});

test('the response names a CSV file with no path separator', async () => {
  const { lead, teams } = await server.createOrganisation({
    lead: { role: 'lead', team: '../R&D' },
  });

  const response = await lead.fetch(
    `/api/teams/${teams['../R&D']}/timesheet.csv?${new URLSearchParams(MONDAY)}`,
  );

  expect(response.headers.get('content-disposition')).toMatch(
    /^attachment; filename="?timesheet-R-D-2027-01-11-to-2027-01-11-days\.csv"?$/,
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1', '＋1', '－1', '＠A'])(
  'the text %s is escaped in every column that users fill',
  async (text) => {
    const { member, admin } = await createAttendanceTeam(
      server,
      { member: { name: text, employeeId: text, team: text, location: text } },
      { locations: [{ name: text, timezone: 'Europe/London' }] },
    );
    await correctDay(admin, member, '2027-01-08', { reason: `\n\t${text}` });

    const [row] = await fetchCsvRows(member, '/api/timesheet.csv', YEAR);

    const cells = ['Employee ID', 'Name', 'Team', 'Location', 'Correction reason'].map(
      (header) => row[header],
    );
    expect(cells).toEqual(Array(5).fill(`'${text}`));
  },
);

test.each(['a, "b"', 'first\n=second', 'first\r=second', 'a;=1+1', 'a\t=1+1'])(
  'the reason %j is quoted',
  async (reason) => {
    const { member, lead } = await createAttendanceTeam(server);
    await correctDay(lead, member, '2027-01-08', { reason });

    const bytes = await fetchCsvBytes(member, '/api/timesheet.csv', {
      from: '2027-01-08',
      to: '2027-01-08',
    });

    expect(bytes.toString('utf8')).toContain(`,"${reason.replaceAll('"', '""')}",`);
  },
);

describe('an export of several batches', () => {
  const USER_COUNT = 10;

  async function createLargeOrganisation() {
    const members = Array.from({ length: USER_COUNT - 1 }, (_, index) => [`user${index}`, {}]);
    return server.createOrganisation({ admin: { role: 'admin' }, ...Object.fromEntries(members) });
  }

  /** Returns the chunks that follow the header row. */
  async function startExport() {
    const { admin, orgId } = await createLargeOrganisation();
    const actor = { id: admin.id, orgId, role: 'admin', teamId: null, ledTeamIds: [] };
    const { chunks } = await exportGroupCsv({ ...server.createScope(), actor }, null, {
      ...YEAR,
      layout: 'days',
    });
    await chunks.next();
    return chunks;
  }

  /** Reads one chunk, then waits for the prefetched batches. Returns the connection pool. */
  async function readChunkAndPause(chunks) {
    const connect = vi.spyOn(pg.Pool.prototype, 'connect');
    await chunks.next();
    const pool = await vi.waitUntil(() => connect.mock.contexts[0]);
    const isPoolIdle = () => pool.waitingCount === 0 && pool.idleCount === pool.totalCount;
    await vi.waitUntil(isPoolIdle, { timeout: 20_000 });
    connect.mockRestore();
    return pool;
  }

  test('has one row for each user and day', async () => {
    const { admin } = await createLargeOrganisation();

    const rows = await fetchCsvRows(admin, '/api/organisation/timesheet.csv', YEAR);

    const distinctRows = new Set(rows.map((row) => row.Email + row.Date));
    expect([rows.length, distinctRows.size]).toEqual([USER_COUNT * 365, USER_COUNT * 365]);
  });

  test('continues after a batch that has no rows', async () => {
    const { zoe } = await server.createOrganisation({
      futureJoiner: { startDate: '2030-01-01' },
      zoe: { role: 'admin' },
    });

    expect(await fetchCsvRows(zoe, '/api/organisation/timesheet.csv', YEAR)).toHaveLength(365);
  });

  test('loads only two batches ahead of the client', async () => {
    const chunks = await startExport();

    expect(await countStatements(() => readChunkAndPause(chunks))).toBe(3);
  });

  test('runs one statement for each later chunk that is read', async () => {
    const chunks = await startExport();
    await readChunkAndPause(chunks);

    expect(await countStatements(() => readChunkAndPause(chunks))).toBe(1);
  });

  test('holds no connection while the client pauses', async () => {
    const pool = await readChunkAndPause(await startExport());

    expect(pool.totalCount - pool.idleCount).toBe(0);
  });

  test('lists the users in name order', async () => {
    const { admin } = await createLargeOrganisation();

    const rows = await fetchCsvRows(admin, '/api/organisation/timesheet.csv', {
      ...YEAR,
      layout: 'totals',
    });

    const names = rows.map((row) => row.Name);
    expect(names).toEqual([
      'Admin',
      ...Array.from({ length: USER_COUNT - 1 }, (_, index) => `User${index}`),
    ]);
  });

  test('fails on the client when a later batch fails', async () => {
    const { admin } = await createLargeOrganisation();
    const { query } = pg.Client.prototype;
    let batchCount = 0;
    vi.spyOn(pg.Client.prototype, 'query').mockImplementation(function (statement, ...rest) {
      const isSecondBatch = statement.text?.includes('formerAssignments') && ++batchCount === 2;
      return isSecondBatch
        ? Promise.reject(new Error('Connection lost'))
        : query.call(this, statement, ...rest);
    });

    // With gzip, the first batch can still be buffered at the failure, which then gives a 500.
    const response = await admin.fetch(
      `/api/organisation/timesheet.csv?${new URLSearchParams(YEAR)}`,
      { headers: { 'accept-encoding': 'identity' } },
    );

    expect(response.status).toBe(200);
    await expect(response.text()).rejects.toThrow('terminated');
  });
});
