import { createAccounts, getOutcome, openDeviceSession } from '../server/test/accounts.ts';
import { enableTwoStep, generateTotpCode } from '../server/test/sign-in-codes.ts';
import { expect, expectNoAccessibilityViolations, PASSWORD, test } from './support/fixtures.ts';
import { clickButton, saveNewPassword, submitCode } from './support/sign-in-steps.ts';

const getTwoStepSwitch = (page) => page.getByRole('switch', { name: /Two-step sign-in/ });

test('the copied key turns two-step on', async ({ server, page, context, openAs }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs((await createAccounts(server)).member, '/settings');
  await getTwoStepSwitch(page).click();
  await clickButton(page, 'Copy key');
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  await expectNoAccessibilityViolations(page);

  const key = await page.evaluate(() => navigator.clipboard.readText());
  await submitCode(page, generateTotpCode(server, key));
  await clickButton(page, 'I have saved them');

  await expect(getTwoStepSwitch(page)).toBeChecked();
  await expect(page.getByRole('button', { name: /Recovery codes/ })).toContainText('10 left');
});

test('a code turns two-step off', async ({ server, page, openAs }) => {
  const { member } = await createAccounts(server);
  const { key } = await enableTwoStep(server, member);
  await openAs(member, '/settings');
  await expect(getTwoStepSwitch(page)).toBeChecked();
  await expectNoAccessibilityViolations(page);

  await getTwoStepSwitch(page).click();
  await submitCode(page, generateTotpCode(server, key));

  await expect(getTwoStepSwitch(page)).not.toBeChecked();
});

test('a later password change asks for the current password', async ({ server, page, openAs }) => {
  const { member } = await createAccounts(server);
  await member.getToken();
  await server.setTime('2027-01-08T13:00:00Z');
  await openAs(member, '/settings/password');

  await page.getByLabel('Current password').fill(PASSWORD);
  await clickButton(page, 'Confirm');
  await saveNewPassword(page, 'seven otters on a raft');

  const oldPasswordSignIn = member.api.signIn.password({
    identifier: member.email,
    password: PASSWORD,
  });
  expect(await getOutcome(oldPasswordSignIn)).toBe('WRONG_PASSWORD');
});

test('the reminder time is saved', async ({ server, page, openAs }) => {
  const { member } = await createAccounts(server);
  await openAs(member, '/settings');

  await clickButton(page, 'Reminder time: When my shift starts');
  await page.getByRole('radio', { name: '08' }).click();
  await clickButton(page, 'Done');

  await expect(page.getByRole('button', { name: 'Reminder time: 08:00' })).toBeVisible();
  expect((await member.api.settings.get()).reminderTime).toBe('08:00');
});

test('another device can be signed out', async ({ server, page, openAs }) => {
  const { member } = await createAccounts(server);
  const phone = await openDeviceSession(server, member, 'okhttp/4.12.0');
  await openAs(member, '/settings/devices');
  await expect(page.getByText('Standup for Android')).toBeVisible();
  await expectNoAccessibilityViolations(page);

  await clickButton(page, 'Sign out Standup for Android');
  await clickButton(page, 'Sign out');

  await expect(page.getByText('You are not signed in anywhere else')).toBeVisible();
  expect(await getOutcome(phone.me.get())).toBe('SIGN_IN_REQUIRED');
});

test('signing out warns about an unsent draft', async ({ server, page, openAs }) => {
  await openAs((await createAccounts(server)).member, '/compose');
  await page.getByRole('textbox', { name: 'Next' }).fill('Half a thought');
  await expect(page.getByText('Draft saved')).toBeVisible();
  await page.goto('/settings');

  await clickButton(page, 'Sign out');

  await expect(page.getByText('1 draft or change has not reached the server')).toBeVisible();
});
