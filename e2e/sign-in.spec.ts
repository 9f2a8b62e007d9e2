import { DAY } from '@standup/domain/time';
import { advanceClock, createAccounts, sendWrongPasswords } from '../server/test/accounts.ts';
import { captureCommand } from '../server/test/capture-command.ts';
import {
  enableTwoStep,
  generateTotpCode,
  getDifferentCode,
  listMessages,
} from '../server/test/sign-in-codes.ts';
import {
  expect,
  expectNoAccessibilityViolations,
  PASSWORD,
  test as base,
} from './support/fixtures.ts';
import {
  clickButton,
  getHomeButton,
  saveNewPassword,
  submitCode,
  submitPassword,
  submitReceivedCode,
} from './support/sign-in-steps.ts';
import { signInContext, startWebServer } from './support/web-server.ts';

const NEW_PASSWORD = 'seven otters on a raft';

const test = base.extend({
  /** A server with an empty database, for this test alone. */
  async isolatedServer({ browserName: _browserName }, use) {
    const server = await startWebServer();
    await use(server);
    await server.stop();
  },
});

test('Acceptance check 12: Two-step sign-in', async ({ server, page }) => {
  const { member } = await createAccounts(server);
  const { key } = await enableTwoStep(server, member);
  await page.goto('/');

  await submitPassword(page, member.email, PASSWORD);

  await expect(page.getByLabel('6-digit code')).toBeFocused();
  await expect(getHomeButton(page)).toBeHidden();
  await submitCode(page, getDifferentCode(generateTotpCode(server, key)));
  await expect(page.getByRole('alert')).toHaveText('Code invalid or expired');
  await expectNoAccessibilityViolations(page);
  await submitCode(page, generateTotpCode(server, key));
  await expect(getHomeButton(page)).toBeVisible();
});

test("from an empty database to an invitee's first post", async ({
  isolatedServer: server,
  page,
}) => {
  await server.setTime('2027-01-11T09:10:00Z');

  await test.step("the first admin opens the command's link", async () => {
    const { setupLink } = await captureCommand(server, [
      'create-organisation',
      '--name=Acme',
      '--timezone=Europe/London',
      '--admin-name=Ada Admin',
      '--admin-email=ada@acme.example',
    ]);
    await page.goto(setupLink);
    await expect(page.getByRole('heading', { name: 'Welcome, Ada Admin' })).toBeVisible();
    await clickButton(page, 'Continue');
    await saveNewPassword(page, PASSWORD);
  });

  await test.step('the admin invites a member and signs out', async () => {
    await page.goto(`${server.url}/admin/people/invite`);
    await page.getByRole('textbox', { name: 'Name' }).fill('Ivo Invitee');
    await page.getByRole('textbox', { name: 'Work email' }).fill('ivo@acme.example');
    await clickButton(page, 'Send invitation');
    await expect(page.getByText('An invitation is on its way')).toBeVisible();
    await page.goto(`${server.url}/settings`);
    await clickButton(page, 'Sign out');
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  });

  await test.step("the invitee opens the invitation's link and posts", async () => {
    await server.runJobs();
    const [invitation] = listMessages(server, 'ivo@acme.example');
    await page.goto(/^http\S+$/m.exec(invitation.text)[0]);
    await clickButton(page, 'Send code');
    await submitReceivedCode(page, server, 'ivo@acme.example');
    await saveNewPassword(page, NEW_PASSWORD);
    await getHomeButton(page).click();
    await page.getByRole('textbox', { name: 'Finished' }).fill('Set up my laptop');
    await clickButton(page, 'Post');
  });

  await expect(page.getByText('+10 XP')).toBeVisible();
});

test('an unknown address is explained', async ({ page }) => {
  await page.goto('/');

  await submitPassword(page, 'nobody@example.com', PASSWORD);

  await expect(page.getByRole('alert')).toHaveText(
    'No account for this address. Ask your organisation admin.',
  );
  await expectNoAccessibilityViolations(page);
});

test('a locked account is told how long the lock lasts', async ({ server, page }) => {
  const { member } = await createAccounts(server);
  await sendWrongPasswords(server, member, 5);
  await page.goto('/');

  await submitPassword(page, member.email, PASSWORD);

  await expect(page.getByRole('alert')).toContainText('Sign-in is locked for 15 minutes');
});

test('an unreachable server is explained', async ({ page }) => {
  await page.route('**/auth/**', (route) => route.abort());
  await page.goto('/');

  await submitPassword(page, 'asha@example.com', PASSWORD);

  await expect(page.getByRole('alert')).toHaveText("Can't reach sign-in, try again");
});

test('a failed e-mail can be replaced by a text message', async ({
  isolatedServer: server,
  page,
}) => {
  const { member } = await createAccounts(server);
  server.inbox.sendEmail = () => Promise.reject(new Error('Connection refused'));
  await page.goto(server.url);
  await clickButton(page, 'Use a one-time code');
  await page.getByLabel('Work email or phone').fill(member.email);
  await clickButton(page, 'Send code');
  await expect(page.getByRole('alert')).toContainText('The email could not be sent');

  await clickButton(page, 'Send it by text message instead');
  await submitReceivedCode(page, server, member.phone);

  await expect(getHomeButton(page)).toBeVisible();
});

test('a forgotten password is replaced after a code', async ({ server, page }) => {
  const { member } = await createAccounts(server);
  await page.goto('/');
  await page.getByLabel('Work email or phone').fill(member.email);

  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send code');
  await submitReceivedCode(page, server, member.email);
  await saveNewPassword(page, NEW_PASSWORD);

  const result = await member.api.signIn.password({
    identifier: member.email,
    password: NEW_PASSWORD,
  });
  expect(result).toHaveProperty('token');
});

test('a new setup link opens in the tab that showed an expired one', async ({ server, page }) => {
  const { member, admin } = await createAccounts(server);
  const { url } = await admin.api.invitations.issueSetupLink({ id: member.id });
  await server.setTime('2027-01-11T12:00:00Z');
  await page.goto(url);
  await expect(page.getByRole('alert')).toContainText('Ask your organisation admin for a new one');

  await page.goto((await admin.api.invitations.issueSetupLink({ id: member.id })).url);
  await clickButton(page, 'Continue');

  await expect(page.getByLabel('New password')).toBeVisible();
});

test("a setup link opened in the admin's own browser asks for a sign-out", async ({
  server,
  page,
  openAs,
}) => {
  const { member, admin } = await createAccounts(server);
  await openAs(admin, `/admin/people?person=${member.id}`);
  await clickButton(page, 'Issue setup link');
  await clickButton(page, 'Issue link');
  const setupLink = await page.getByText('/setup#').innerText();

  await page.goto(setupLink);

  await expect(page.getByText('To use this setup link for Member, sign out')).toBeVisible();
});

test('a session that was idle for 30 days returns to sign-in', async ({ server, page }) => {
  await signInContext(page.context(), server.url, (await createAccounts(server)).member);

  advanceClock(server, 30 * DAY);
  await page.goto('/');

  await expect(page.getByText('Your session has ended')).toBeVisible();
});
