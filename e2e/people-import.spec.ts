import { expect, expectNoAccessibilityViolations, test } from './support/fixtures.ts';

test.beforeEach(async ({ server, openAs }) => {
  const { admin } = await server.createOrganisation({ admin: { role: 'admin' } });
  await openAs(admin, '/admin/import');
});

async function pickFile(page, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file/ }).click();
  const file = { name: 'people.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

test('a file with a problem imports once it is corrected', async ({ page }) => {
  const createCsv = (email) => `Staff list\n\nFirst name;Last name;E-Mail\nZoë;Müller;${email}`;
  await pickFile(page, createCsv('zoe.example.com'));
  await expect(page.getByText('“zoe.example.com” is not an email address')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await pickFile(page, createCsv('zoe@example.com'));
  await page.getByRole('button', { name: 'Import and invite 1 person' }).click();
  await page.getByRole('button', { name: 'View people' }).click();

  await expect(page.getByRole('button', { name: 'Zoë Müller' })).toBeVisible();
});

test('choosing the date order resolves an ambiguous date', async ({ page }) => {
  await pickFile(page, 'Name,Email,Start date\nAda,ada@example.com,01/02/2027');
  await expect(page.getByText('could be 1 Feb 2027 or 2 Jan 2027')).toBeVisible();

  await page.getByRole('radio', { name: 'Day first' }).click();

  await expect(page.getByText('Starts 1 Feb 2027')).toBeVisible();
});

test('a missing location is added without leaving the preview', async ({ page }) => {
  await pickFile(page, 'Name,Email,Office\nKim,kim@example.com,Pune');

  await page.getByRole('button', { name: 'Add Pune' }).click();
  await page.getByRole('button', { name: /^Time zone: / }).click();
  await page.getByRole('searchbox').fill('kolkata');
  await page.getByRole('radio', { name: 'Asia/Kolkata' }).click();
  await page.getByRole('button', { name: 'Add location' }).click();

  await expect(page.getByRole('button', { name: 'Import and invite 1 person' })).toBeVisible();
});

test('a file that is not UTF-8 gets instructions for saving it', async ({ page }) => {
  await pickFile(page, Buffer.from('Name,Email\nZoë Li,zoe@example.com', 'latin1'));

  await expect(page.getByText('choose Save As, then “CSV UTF-8”')).toBeVisible();
});
