import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  createAccounts,
  enableTwoStep,
  generateTotpCode,
  getLatestCode,
} from '../../../../server/test/accounts.ts';
import { PASSWORD } from '../../../../server/test/test-user.ts';
import {
  fillField,
  pressButton,
  renderApp,
  renderAppAs,
  server,
} from '../../../test/render-app.tsx';

const findHomeButton = () => screen.findByRole('button', { name: "Today's update" });

async function connectTo(address) {
  const device = renderApp();
  await fillField('Server address', address);
  await pressButton('Continue');
  return device;
}

async function signInWithPassword(user) {
  const device = await connectTo(server.url);
  await fillField('Work email or phone', user.email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
  return device;
}

async function createSetupLink() {
  const { member, admin } = await createAccounts(server, { password: null });
  return (await admin.api.invitations.issueSetupLink({ id: member.id })).url;
}

test('Connect rejects text that is not an address', async () => {
  await connectTo('not an address');

  expect(await screen.findByText('Enter an address such as standup.example.com')).toBeOnTheScreen();
});

test('a password sign-in keeps the token in the secure store only', async () => {
  const device = await signInWithPassword((await createAccounts(server)).member);
  await findHomeButton();

  const token = await device.secureStore.get('session-token');
  expect(token).toEqual(expect.any(String));
  expect([...device.storage.entries.values()].join()).not.toContain(token);
});

test('a recovery code answers the two-step challenge', async () => {
  const { member } = await createAccounts(server);
  const { recoveryCodes } = await enableTwoStep(server, member);
  await signInWithPassword(member);

  await pressButton('Use a recovery code');
  await fillField('Recovery code', recoveryCodes[0]);
  await pressButton('Verify');

  expect(await findHomeButton()).toBeOnTheScreen();
});

test('a pasted invitation link leads through a code to the password offer', async () => {
  const { member } = await createAccounts(server, { password: null });
  await connectTo(`${server.url}/sign-in?invited=${encodeURIComponent(member.phone)}`);

  await pressButton('Send code');
  await screen.findByText('Check your phone');
  await fillField('6-digit code', getLatestCode(server, member.phone));
  await pressButton('Verify');

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});

test('a setup deep link signs in a phone that has no server yet', async () => {
  renderApp({ path: `setup?link=${encodeURIComponent(await createSetupLink())}` });

  await screen.findByText('Welcome, Member');
  await pressButton('Continue');
  await fillField('New password', PASSWORD);
  await pressButton('Save password');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
});

test('Connect accepts a pasted setup link', async () => {
  await connectTo(await createSetupLink());

  expect(await screen.findByText('Welcome, Member')).toBeOnTheScreen();
});

test("the otpauth link's secret turns two-step on", async () => {
  await renderAppAs((await createAccounts(server)).member, { path: 'settings' });

  fireEvent.press(await screen.findByRole('switch', { name: /Two-step sign-in/ }));
  await pressButton('Open authenticator');
  const uri = new URL(jest.mocked(Linking.openURL).mock.lastCall[0]);
  await fillField('6-digit code', generateTotpCode(server, uri.searchParams.get('secret')));
  await pressButton('Turn on');

  expect(await screen.findByRole('button', { name: 'Copy codes' })).toBeOnTheScreen();
});

test('the device list shows this device', async () => {
  await renderAppAs((await createAccounts(server)).member, { path: 'settings/devices' });

  expect(await screen.findByText('You are not signed in anywhere else')).toBeOnTheScreen();
});

test('signing out removes the token from the secure store', async () => {
  const device = await renderAppAs((await createAccounts(server)).member, { path: 'settings' });

  await pressButton('Sign out');

  await screen.findByLabelText('Work email or phone');
  expect(device.secureStore.entries.size).toBe(0);
});
