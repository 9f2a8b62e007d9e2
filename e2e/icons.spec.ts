import { expect, test } from './support/fixtures.ts';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

test('an icon that another screen has rendered takes its own size', async ({
  server,
  openAs,
  page,
}) => {
  const { member } = await server.createOrganisation({ member: {} });
  await openAs(member, '/more');
  await expect(getButton(page, 'Notifications').locator('svg').first()).toHaveCSS('width', '20px');

  await getButton(page, 'Home').click();

  await expect(getButton(page, 'Notifications').locator('svg')).toHaveCSS('width', '22px');
});
