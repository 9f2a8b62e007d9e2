import { expect, TABLET_VIEWPORT, test } from './support/fixtures.ts';

/** More rows than a list renders at once, so that it recycles them. */
const MEMBER_NAMES = Array.from({ length: 30 }, (_, index) => `User${10 + index}`);

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
const getPersonRow = (page, name) => page.getByRole('button', { name: `${name} Core` });

async function pressKeys(page, keys) {
  for (const key of keys) await page.keyboard.press(key);
}

let admin;

test.use({ viewport: TABLET_VIEWPORT });

test.beforeAll(async ({ server }) => {
  const members = Object.fromEntries(MEMBER_NAMES.map((name) => [name, {}]));
  ({ admin } = await server.createOrganisation({ admin: { role: 'admin' }, ...members }));
});

test('Tab visits every row of a long list in order', async ({ page, openAs }) => {
  await openAs(admin, '/admin/people');
  await getPersonRow(page, 'Admin').focus();

  for (const name of MEMBER_NAMES) {
    await expect(getPersonRow(page, name)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(getPersonRow(page, name)).toBeFocused();
  }
  await page.keyboard.press('Tab');

  await expect(getButton(page, 'Import people from a CSV file')).toBeFocused();
});

test('the arrow keys move between the rows of a long list', async ({ page, openAs }) => {
  await openAs(admin, '/admin/people');
  await getPersonRow(page, 'User12').focus();

  await pressKeys(page, ['ArrowUp', 'ArrowUp', 'ArrowDown']);

  await expect(getPersonRow(page, 'User11')).toBeFocused();
});

test('Enter moves the focus from a row to its detail, and Escape back', async ({
  page,
  openAs,
}) => {
  await openAs(admin, '/admin/people');
  await getPersonRow(page, 'User11').press('Enter');
  await expect(getButton(page, 'Edit')).toBeVisible();

  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Edit')).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(getPersonRow(page, 'User11')).toBeFocused();
});

test('closing a sheet with an autofocused input returns the focus', async ({ page, openAs }) => {
  await openAs(admin, '/admin/teams');
  await getButton(page, 'New team').press('Enter');
  await expect(page.getByRole('dialog').getByLabel('Name')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getButton(page, 'New team')).toBeFocused();
});

test('Tab continues in a screen that was opened from the navigation', async ({ page, openAs }) => {
  await openAs(admin, '/');
  await getButton(page, 'Tasks').press('Enter');
  await expect(page.getByLabel('Add a task')).toBeVisible();

  await page.keyboard.press('Tab');

  await expect(page.getByLabel('Add a task')).toBeFocused();
});

test('Back returns the focus to the row that opened the screen', async ({ page, openAs }) => {
  await openAs(admin, '/admin');
  await getButton(page, 'Holidays').press('Enter');

  await getButton(page, 'Back').press('Enter');

  await expect(getButton(page, 'Holidays')).toBeFocused();
});

test('a radio group is one tab stop, at its selected radio', async ({ page, openAs }) => {
  await openAs(admin, '/timesheet');
  await getButton(page, 'Export CSV').focus();

  await page.keyboard.press('Tab');
  await expect(getRadio(page, 'Mine')).toBeFocused();

  await page.keyboard.press('Tab');
  await expect(getRadio(page, 'Month')).toBeFocused();
});

test('the arrow keys move by day and by week in a calendar', async ({ page, openAs }) => {
  await openAs(admin, '/search?from=2027-01-05');
  await expect(page.getByText('No updates match')).toBeVisible();
  await getButton(page, 'From 5 Jan 2027').press('Enter');
  await getRadio(page.getByRole('dialog'), 'Tuesday 5 January 2027').focus();

  await pressKeys(page, ['ArrowDown', 'ArrowRight', 'Space']);

  await expect(getButton(page, 'From 13 Jan 2027')).toBeVisible();
});

test('Enter in a picker selects its only match', async ({ page, openAs }) => {
  await openAs(admin, '/admin/organisation');
  await getButton(page, 'Time zone: Europe/London').press('Enter');
  await page.getByRole('searchbox').fill('Lisbon');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);

  await page.keyboard.press('Enter');

  await expect(getButton(page, 'Time zone: Europe/Lisbon')).toBeFocused();
});

test('Ctrl+Z presses the Undo button of a toast', async ({ page, openAs }) => {
  await openAs(admin, '/tasks');
  await page.getByLabel('Add a task').fill('Report');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: /^Report/ }).press('Enter');
  await expect(getButton(page, 'Undo')).toBeVisible();

  await page.keyboard.press('Control+z');

  await expect(page.getByRole('group', { name: 'To do' })).toContainText('Report');
});

test('submitting an empty sign-in form focuses its first field', async ({ page }) => {
  await page.goto('/sign-in');

  await getButton(page, 'Sign in').press('Enter');

  await expect(page.getByLabel('Work email or phone')).toBeFocused();
});
