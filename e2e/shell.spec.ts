import { expect, test } from './support/fixtures.ts';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Presses Tab `count` times, and returns the text of each button that gets the focus. */
async function listFocusedButtons(page, count) {
  const texts = [];
  for (let index = 0; index < count; index++) {
    await page.keyboard.press('Tab');
    texts.push(...(await page.locator('button:focus').allInnerTexts()));
  }
  return texts;
}

test.beforeEach(async ({ server, openAs }) => {
  const { member } = await server.createOrganisation({ member: {} });
  await server.setTime('2027-01-11T09:00:00Z');
  await openAs(member, '/');
});

test('Tab skips the screen behind a dialog', async ({ page }) => {
  await getButton(page, "Today's update").press('Enter');
  await expect(getButton(page, 'Post')).toBeVisible();

  const buttonTexts = await listFocusedButtons(page, 15);

  expect(buttonTexts).toContain('Post');
  expect(buttonTexts).not.toContain('Tasks');
});

test('closing a dialog returns the focus to the button that opened it', async ({ page }) => {
  await getButton(page, "Today's update").press('Enter');
  await getButton(page, 'Post').focus();

  await page.keyboard.press('Escape');

  await expect(getButton(page, "Today's update")).toBeFocused();
});

test('Tab skips a hidden tab', async ({ page }) => {
  await expect(getButton(page, "Today's update")).toBeVisible();
  await getButton(page, 'More').click();
  await expect(getButton(page, 'Settings')).toBeVisible();

  const buttonTexts = await listFocusedButtons(page, 20);

  expect(buttonTexts).toContain('Settings');
  expect(buttonTexts).not.toContain("Today's update");
});

test('an unknown address stays in the address bar until the user leaves it', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  await expect(page).toHaveURL('/no/such/page');

  await getButton(page, 'Go to Home').click();

  await expect(page).toHaveURL('/');
});

test('a link opens a screen that the user gained since their last visit', async ({
  server,
  page,
  openAs,
}) => {
  const { admin, member } = await server.createOrganisation({
    admin: { role: 'admin' },
    member: {},
  });
  await openAs(member, '/health');
  await admin.api.people.update({ id: member.id, role: 'lead' });

  await page.goto('/team/settings');

  await expect(page.getByRole('heading', { name: 'Team settings' })).toBeVisible();
});

test('a link with a truncated id says that the record does not exist', async ({ page }) => {
  await page.goto('/updates/3f2a');

  await expect(page.getByText('This does not exist. The link may be incomplete.')).toBeVisible();
});
