import { expect, test } from './support/fixtures.ts';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test.beforeEach(async ({ server, openAs }) => {
  const { member } = await server.createOrganisation({ member: {} });
  await openAs(member, '/settings');
});

test('pressing the current tab returns to its first screen', async ({ page }) => {
  await getButton(page, 'More').click();

  await expect(page).toHaveURL('/more');
});

test('a tab keeps its open screen while another tab is in front', async ({ page }) => {
  await getButton(page, 'Home').click();
  await expect(page).toHaveURL('/');

  await getButton(page, 'More').click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('an icon that another screen has rendered takes its own size', async ({ page }) => {
  await getButton(page, 'More').click();
  await expect(getButton(page, 'Notifications').locator('svg').first()).toHaveCSS('width', '20px');

  await getButton(page, 'Home').click();

  await expect(getButton(page, 'Notifications').locator('svg')).toHaveCSS('width', '22px');
});
