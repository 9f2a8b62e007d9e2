import { readFile } from 'node:fs/promises';
import {
  correctDay,
  createAttendanceTeam,
  enterLeave,
  getDay,
  parseCsv,
  postOnDates,
} from '../server/test/attendance.ts';
import { createMixedCompany, EXPECTED_TOTALS } from '../server/test/mixed-company.ts';
import {
  expect,
  expectNoAccessibilityViolations,
  TABLET_VIEWPORT,
  test,
} from './support/fixtures.ts';

const DAY_MS = 86_400_000;

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const getFact = (page, name) => page.getByRole('group', { name, exact: true });

/** The member posts with a blocker on Monday 11 January and misses Tuesday. It is Wednesday. */
async function createTeamWithAbsence(server) {
  const team = await createAttendanceTeam(server);
  await postOnDates(server, team.member, ['2027-01-11'], { blockers: 'No access to staging' });
  await server.setTime('2027-01-13T08:30:00Z');
  return team;
}

test("the screen and the downloaded CSV show a mixed company's month totals", async ({
  server,
  page,
  openAs,
}) => {
  const { admin } = await createMixedCompany(server);
  await page.setViewportSize({ ...TABLET_VIEWPORT, height: 1100 });
  await openAs(admin, '/timesheet?of=organisation');

  await pressButton(page, 'Previous period');
  for (const [name, { present, hours }] of Object.entries(EXPECTED_TOTALS)) {
    const rowName = new RegExp(`^${name}, ${present} present,.* ${hours} h$`);
    await expect(page.getByRole('button', { name: rowName })).toBeVisible();
  }
  await expectNoAccessibilityViolations(page);

  await pressButton(page, 'Export CSV');
  await chooseOption(page, 'Totals per person');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Export'),
  ]);

  expect(download.suggestedFilename()).toBe(
    'timesheet-Example-2027-03-01-to-2027-03-31-totals.csv',
  );
  const rows = parseCsv(await readFile(await download.path()));
  expect(rows.map((row) => [row.Name, Number(row.Hours)])).toEqual(
    Object.entries(EXPECTED_TOTALS).map(([name, { hours }]) => [name, hours]),
  );
});

test('the week of 28 December 2026 appears once when paging over New Year', async ({
  server,
  page,
  openAs,
}) => {
  const { member } = await createTeamWithAbsence(server);
  await openAs(member, '/summary');

  for (const week of ['4 Jan – 10 Jan 2027', '28 Dec – 3 Jan 2027', '21 Dec – 27 Dec 2026']) {
    await pressButton(page, 'Previous week');
    await expect(page.getByRole('button', { name: `Choose a date: ${week}` })).toBeVisible();
  }
});

test("a lead goes from the team's grid to the reason for a member's day", async ({
  server,
  page,
  openAs,
}) => {
  const { lead } = await createTeamWithAbsence(server);
  await openAs(lead, '/summary');
  await expect(page.getByText('No access to staging')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await pressButton(page, /^Member, Mon On time, Tue Absent/);
  await pressButton(page, 'Tue 12 Jan, Absent');

  await expect(page.getByText('No update was posted before the day closed.')).toBeVisible();
  await expect(getFact(page, 'Deadline: 09:30')).toBeVisible();
});

test("Back returns from a member's timesheet to the team's", async ({ server, page, openAs }) => {
  const { lead } = await createTeamWithAbsence(server);
  await openAs(lead, '/timesheet');
  await pressButton(page, /^Member, 1 present/);
  await expect(page.getByRole('button', { name: 'Tue 12 Jan, Absent, 0 h' })).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Lead, 0 present/ })).toBeVisible();
});

test('a member shows the timesheet of any range', async ({ server, page, openAs }) => {
  const { member } = await createTeamWithAbsence(server);
  await openAs(member, '/timesheet');
  await expect(getFact(page, 'Hours: 8')).toBeVisible();

  await chooseOption(page, 'Range');
  await pressButton(page, /^First day/);
  await chooseOption(page, 'Tuesday 12 January 2027');
  await pressButton(page, 'Show these dates');

  await expect(getFact(page, 'Hours: 0')).toBeVisible();
  await expect(page).toHaveURL(/from=2027-01-12&to=2027-01-31/);
});

test('a lead corrects a day, and the table beside it changes', async ({ server, page, openAs }) => {
  const { member, lead } = await createTeamWithAbsence(server);
  await page.setViewportSize(TABLET_VIEWPORT);
  await openAs(lead, `/timesheet/${member.id}`);
  await pressButton(page, 'Tue 12 Jan, Absent, 0 h');
  await expect(getFact(page, 'Deadline: 09:30')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await pressButton(page, 'Correct this day');
  await page.getByRole('textbox', { name: 'Hours' }).fill('7,5');
  await page.getByRole('textbox', { name: 'Reason' }).fill('At a conference');
  await pressButton(page, 'Save correction');

  await expect(
    page.getByRole('button', { name: 'Tue 12 Jan, Present, Corrected, 7.5 h' }),
  ).toBeVisible();
  await expect(getFact(page, 'Hours: 15.5')).toBeVisible();
});

test('the notification of a correction opens that day', async ({ server, page, openAs }) => {
  const { member, lead } = await createTeamWithAbsence(server);
  await correctDay(lead, member, '2027-01-12');
  await openAs(member, '/notifications');

  await page.getByText('Lead corrected your attendance on Tue 12 Jan').click();

  await expect(page.getByRole('heading', { name: 'Tuesday 12 January' })).toBeVisible();
  await expect(getFact(page, 'Corrections')).toContainText('At a client site');
});

test('a morning off changes the shift on Home', async ({ server, page, openAs }) => {
  const { member } = await createTeamWithAbsence(server);
  await openAs(member, '/leave');

  await pressButton(page, 'Enter leave');
  await chooseOption(page, 'Morning');
  await pressButton(page, 'Save leave');
  await expect(page.getByText('Leave saved')).toBeVisible();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('navigation').getByText('Home').click();

  await expect(page.getByText('13:00 – 17:00')).toBeVisible();
});

test('a lead enters leave from the board for a member who has not posted', async ({
  server,
  page,
  openAs,
}) => {
  const { member, lead } = await createTeamWithAbsence(server);
  await openAs(lead, '/team');

  await page.getByRole('button', { name: /^Member/ }).click();
  await pressButton(page, 'Enter leave');
  await pressButton(page, 'Save leave');

  await expect(page.getByText('Leave saved')).toBeVisible();
  expect((await getDay(member, '2027-01-13')).status).toBe('leave');
});

test('saving leave again succeeds after its response was lost', async ({
  server,
  page,
  openAs,
}) => {
  const { member } = await createTeamWithAbsence(server);
  await openAs(member, '/leave');
  async function dropResponse(route) {
    await route.fetch();
    await route.fulfill({ status: 500 });
  }
  await page.route('**/api/leave', dropResponse, { times: 1 });
  await pressButton(page, 'Enter leave');
  await pressButton(page, 'Save leave');
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();

  await pressButton(page, 'Save leave');

  await expect(page.getByText('Leave saved')).toBeVisible();
});

test("a lead cancels a member's leave from its notification", async ({ server, page, openAs }) => {
  const { member, lead } = await createTeamWithAbsence(server);
  await enterLeave(member, member, '2027-01-14');
  await openAs(lead, '/notifications');

  await page.getByText('Member entered leave').click();
  await pressButton(page, 'Cancel leave: Member, Thu 14 Jan');
  await pressButton(page, 'Cancel leave');

  await expect(page.getByText(/^No leave is planned/)).toBeVisible();
});

test('a lead accepts a device time from its notification', async ({ server, page, openAs }) => {
  const { member, lead } = await createTeamWithAbsence(server);
  await member.postUpdate({ queuedMs: DAY_MS });
  await openAs(lead, '/notifications');

  await page.getByText(/arrived long after it was written/).click();
  await pressButton(page, 'Accept device time');

  await expect(page.getByText('On time', { exact: true })).toBeVisible();
});

test('an admin accepts all device times after an outage', async ({ server, page, openAs }) => {
  const { member, lead, admin } = await createTeamWithAbsence(server);
  await member.postUpdate({ queuedMs: DAY_MS });
  await lead.postUpdate({ queuedMs: DAY_MS });
  await openAs(admin, '/notifications');
  await page.getByText(/arrived long after it was written/).click();
  await expect(page.getByText('2 device times to review')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await pressButton(page, 'Accept all 2');
  await pressButton(page, 'Accept');

  await expect(page.getByText('2 device times accepted')).toBeVisible();
  expect((await getDay(member, '2027-01-12')).timing).toBe('on_time');
});

test('an admin locks the last month', async ({ server, page, openAs }) => {
  const { admin } = await createAttendanceTeam(server);
  await server.setTime('2027-02-02T12:00:00Z');
  await openAs(admin, '/admin/lock');
  await expect(page.getByText('Nothing is locked')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await pressButton(page, 'Lock attendance');

  await expect(page.getByText('Locked up to 31 Jan 2027')).toBeVisible();
});
