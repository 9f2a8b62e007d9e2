import { beforeAll, describe, expect, test } from 'vitest';
import { fetchCsvBytes, fetchCsvRows, getDay, getStreak } from '../../../test/attendance.ts';
import { createMixedCompany, EXPECTED_TOTALS, MARCH } from '../../../test/mixed-company.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';

const ORGANISATION_CSV = '/api/organisation/timesheet.csv';
const MONDAYS = ['2027-03-01', '2027-03-08', '2027-03-15', '2027-03-22', '2027-03-29'];

const server = await startSuiteServer();
let company;
let admin;
beforeAll(async () => {
  company = await createMixedCompany(server);
  admin = company.admin;
});

const sumValues = (values) => values.reduce((sum, value) => sum + Number(value), 0);
const getUser = (name) => company[name.replace(/^./, (letter) => letter.toLowerCase())];

describe.each(Object.entries(EXPECTED_TOTALS))('the March totals of %s', (name, expected) => {
  test('are those of their timesheet', async () => {
    const { totals } = await admin.api.timesheets.get({ ...MARCH, userId: getUser(name).id });

    expect(totals).toMatchObject(expected);
  });

  test("are those of the organisation's table", async () => {
    const { items } = await admin.api.timesheets.listOrganisationTotals(MARCH);

    expect(items.find((item) => item.name === name).totals).toMatchObject(expected);
  });

  test('are the sum of their weekly summaries', async () => {
    const summaries = await Promise.all(
      MONDAYS.map((week) => admin.api.summaries.get({ week, userId: getUser(name).id })),
    );
    const sumTotal = (key) => sumValues(summaries.map(({ totals }) => totals[key]));

    expect(expected).toEqual({
      hours: sumTotal('hours'),
      present: sumTotal('present'),
      late: sumTotal('late'),
      absent: sumTotal('missed'),
      leave: sumTotal('leave'),
      holiday: sumTotal('holiday'),
    });
  });

  test('are the sum of their rows in the CSV by day', async () => {
    const rows = (await fetchCsvRows(admin, ORGANISATION_CSV, MARCH)).filter(
      (row) => row.Name === name,
    );
    const countDays = (status) =>
      sumValues(rows.filter((row) => row.Status === status).map((row) => 1 - row['Leave days']));

    expect(expected).toEqual({
      hours: sumValues(rows.map((row) => row.Hours)),
      present: countDays('present'),
      late: rows.filter((row) => row.Timing === 'late').length,
      absent: countDays('absent'),
      leave: sumValues(rows.map((row) => row['Leave days'])),
      holiday: countDays('holiday'),
    });
  });

  test('are their row in the CSV of totals', async () => {
    const rows = await fetchCsvRows(admin, ORGANISATION_CSV, { ...MARCH, layout: 'totals' });

    expect(rows.find((row) => row.Name === name)).toMatchObject({
      Hours: String(expected.hours),
      'Present days': String(expected.present),
      Late: String(expected.late),
      'Absent days': String(expected.absent),
      'Leave days': String(expected.leave),
      Holidays: String(expected.holiday),
      Final: 'yes',
    });
  });
});

describe.each([
  ['Core', 162.5 + 88 + 168 + 80 + 13 * 8 + 168 + 144],
  ['Ops', 187 + 8 * 8 + 184],
])("the hours of %s, with its part of the mover's month,", (teamName, expectedHours) => {
  test('are those of its table', async () => {
    const { items } = await admin.api.timesheets.listTeamTotals({
      ...MARCH,
      id: company.teams[teamName],
    });

    expect(sumValues(items.map(({ totals }) => totals.hours))).toBe(expectedHours);
  });

  test('are those of its weekly summaries', async () => {
    const summaries = await Promise.all(
      MONDAYS.map((week) => admin.api.summaries.getTeam({ week, id: company.teams[teamName] })),
    );

    expect(sumValues(summaries.map(({ totals }) => totals.hours))).toBe(expectedHours);
  });

  test('are those of its CSV', async () => {
    const rows = await fetchCsvRows(
      admin,
      `/api/teams/${company.teams[teamName]}/timesheet.csv`,
      MARCH,
    );

    expect(sumValues(rows.map((row) => row.Hours))).toBe(expectedHours);
  });
});

test('the night shift across the clock change counts 8 hours', async () => {
  expect(await getDay(company.night, '2027-03-27')).toMatchObject({ status: 'present', hours: 8 });
});

test("a post at 00:40 on 1 April belongs to March's last night shift", async () => {
  expect(await getDay(company.night, '2027-03-31')).toMatchObject({
    timing: 'late',
    received: { date: '2027-04-01', time: '00:40' },
  });
});

test('the holiday declared afterwards mends the streak', async () => {
  expect(await getStreak(company.kolkata)).toBe(22);
});

test.each([
  ['Joiner', '2027-03-15', '2027-03-31'],
  ['Leaver', '2027-03-01', '2027-03-12'],
])('the CSV rows of %s cover only the employment', async (name, firstDate, lastDate) => {
  const rows = await fetchCsvRows(admin, ORGANISATION_CSV, MARCH);
  const dates = rows.filter((row) => row.Name === name).map((row) => row.Date);

  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});

test('the CSV names the team that the mover had on each day', async () => {
  const rows = await fetchCsvRows(admin, ORGANISATION_CSV, {
    from: '2027-03-17',
    to: '2027-03-18',
  });

  expect(rows.filter((row) => row['Employee ID'] === 'E-7').map((row) => row.Team)).toEqual([
    'Core',
    'Ops',
  ]);
});

test("the former lead sees only the mover's days with their team", async () => {
  const { days } = await company.lead.api.timesheets.get({ ...MARCH, userId: company.mover.id });

  expect(days.at(-1).date).toBe('2027-03-17');
});

describe("March's CSV stays the same, byte for byte, after a change of", () => {
  // From before the accounts existed, since those dates have no day record to protect them.
  const range = { from: '2027-02-01', to: MARCH.to };
  const fetchExports = () =>
    Promise.all(
      ['days', 'totals'].map((layout) =>
        fetchCsvBytes(admin, ORGANISATION_CSV, { ...range, layout }),
      ),
    );

  test.each([
    [
      'shift',
      () =>
        admin.api.shifts.set({
          target: { kind: 'organisation' },
          shifts: [{ weekday: 7, start: '06:00', end: '11:00' }],
        }),
    ],
    ['cutoff', () => admin.api.organisation.update({ cutoffMinutes: 0 })],
    [
      'holiday country',
      () => admin.api.organisation.update({ holidayCountry: 'IE', holidayRegion: null }),
    ],
    ["the organisation's zone", () => admin.api.organisation.update({ timezone: 'Asia/Tokyo' })],
    [
      "a location's zone",
      () =>
        admin.api.locations.update({
          id: company.locations['New York'],
          timezone: 'Pacific/Honolulu',
        }),
    ],
    [
      "a person's location",
      () => admin.api.people.update({ id: company.sick.id, locationId: company.locations.Kolkata }),
    ],
  ])('%s', async (_label, applyChange) => {
    const before = await fetchExports();

    await applyChange();
    await server.setTime('2027-04-01T12:00:00Z');

    expect(await fetchExports()).toEqual(before);
  });
});
