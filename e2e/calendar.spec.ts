import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.ts';

const USERS = { admin: { role: 'admin' }, member: {} };
const ENGLAND = { holidayCountry: 'GB', holidayRegion: 'ENG' };

async function selectOption(page, fieldLabel, optionName) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

test('choosing a country and region lists their holidays', async ({ page, server, openAs }) => {
  const { admin } = await server.createOrganisation(USERS);
  await openAs(admin, '/admin/holidays');

  await page.getByRole('button', { name: 'Public holidays' }).click();
  await page.getByRole('button', { name: 'Holiday country:' }).click();
  await page.getByRole('searchbox').fill('united');
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await expect(page.getByText('Many holidays here depend on the region')).toBeVisible();
  await selectOption(page, 'Holiday region', 'England');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: '29 Mar Easter Monday' })).toBeVisible();
});

test('Holidays warns about a year with no data', async ({ page, server, openAs }) => {
  const { admin } = await server.createOrganisation(USERS, ENGLAND);
  await openAs(admin, '/admin/holidays?year=2098');

  await page.getByRole('button', { name: 'Next year' }).click();

  await expect(page.getByText(/no public holiday data for England.* in 2099/)).toBeVisible();
});

test('a past holiday reports the absences that it excused', async ({ page, server, openAs }) => {
  const { admin } = await server.createOrganisation(USERS);
  await server.setTime('2027-01-12T08:00:00Z');
  await openAs(admin, '/admin/holidays');

  await page.getByRole('button', { name: 'Add holiday' }).click();
  await page.getByLabel('Name').fill('Snow day');
  await selectOption(page, 'Date', 'Monday 11 January 2027');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Holiday added. 2 absences became holidays.')).toBeVisible();
});

test('a Saturday pattern skips a holiday', async ({ page, server, openAs }) => {
  const { admin } = await server.createOrganisation(USERS, { holidays: ['2027-01-16'] });
  await openAs(admin, '/admin/saturdays');

  await page.getByRole('button', { name: 'Add working Saturdays' }).click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(page.getByRole('checkbox', { name: 'Skipped: Company holiday' })).not.toBeChecked();
  await expectNoAccessibilityViolations(page);
  await page.getByRole('button', { name: 'Add 10 Saturdays' }).click();

  await expect(
    page.getByText(/10 working Saturdays added.* from Saturday 6 February/),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: '6 Feb Everyone' })).toBeVisible();
});

test('removing later Saturdays empties the list', async ({ page, server, openAs }) => {
  const workingSaturdays = ['2027-01-16', '2027-01-23'];
  const { admin } = await server.createOrganisation(USERS, { workingSaturdays });
  await openAs(admin, '/admin/saturdays');

  await page.getByRole('button', { name: '16 Jan Everyone' }).click();
  await page.getByRole('button', { name: 'Remove this and all later ones' }).click();

  await expect(page.getByText('No working Saturdays are planned')).toBeVisible();
});
