import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  enableTwoStep,
  generateTotpCode,
  getLatestCode,
} from '../../../../server/test/sign-in-codes.ts';
import {
  fillField,
  pressButton,
  renderApp,
  renderAppAs,
  server,
} from '../../../test/render-app.tsx';

const PASSWORD = 'seven otters on a raft';

function createAccounts(memberFields = {}) {
  return server.createOrganisation({ member: memberFields, admin: { role: 'admin' } });
}

const findHomeButton = () => screen.findByRole('button', { name: "Today's update" });

// This button is the last to render, after the server has listed its channels.
const waitForSignInScreen = () => screen.findByRole('button', { name: 'Forgot password?' });

async function connectTo(address) {
  const device = renderApp();
  await fillField('Server address', address);
  await pressButton('Continue');
  return device;
}

async function signInWithPassword(user) {
  const device = await connectTo(server.url);
  await waitForSignInScreen();
  await fillField('Work email or phone', user.email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
  return device;
}

async function createSetupLink() {
  const { member, admin } = await createAccounts();
  const response = await admin.fetch(`/api/people/${member.id}/setup-link`, { method: 'POST' });
  return (await response.json()).url;
}

test('Connect rejects text that is not an address', async () => {
  await connectTo('not an address');

  expect(await screen.findByText('Enter an address such as standup.example.com')).toBeOnTheScreen();
});

test('a password sign-in keeps the token in the secure store only', async () => {
  const { member } = await createAccounts({ password: PASSWORD });
  const device = await signInWithPassword(member);
  await findHomeButton();

  const token = await device.secureStore.get('session-token');
  expect(token).toEqual(expect.any(String));
  expect([...device.storage.entries.values()].join()).not.toContain(token);
});

test('a recovery code answers the two-step challenge', async () => {
  const { member } = await createAccounts({ password: PASSWORD });
  const { recoveryCodes } = await enableTwoStep(server, member);
  await signInWithPassword(member);

  await pressButton('Use a recovery code');
  await fillField('Recovery code', recoveryCodes[0]);
  await pressButton('Verify');

  expect(await findHomeButton()).toBeOnTheScreen();
});

test('a pasted invitation link leads through a code to the password offer', async () => {
  const phone = '+447400123456';
  await createAccounts({ phone });
  await connectTo(`${server.url}/sign-in?invited=${encodeURIComponent(phone)}`);

  await pressButton('Send code');
  await screen.findByText('Check your phone');
  await fillField('6-digit code', getLatestCode(server, phone));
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
  await renderAppAs((await createAccounts()).member, { path: 'settings' });

  fireEvent.press(await screen.findByRole('switch', { name: /Two-step sign-in/ }));
  await pressButton('Open authenticator');
  const uri = new URL(jest.mocked(Linking.openURL).mock.lastCall[0]);
  await fillField('6-digit code', generateTotpCode(server, uri.searchParams.get('secret')));
  await pressButton('Turn on');

  expect(await screen.findByRole('button', { name: 'Copy codes' })).toBeOnTheScreen();
});

test('the device list shows this device', async () => {
  await renderAppAs((await createAccounts()).member, { path: 'settings/devices' });

  expect(await screen.findByText('You are not signed in anywhere else')).toBeOnTheScreen();
});

test('signing out removes the token from the secure store', async () => {
  const device = await renderAppAs((await createAccounts()).member, { path: 'settings' });

  await pressButton('Sign out');

  await waitForSignInScreen();
  expect(device.secureStore.entries.size).toBe(0);
});

test("an admin issues a setup link from a person's details", async () => {
  const { member, admin } = await createAccounts();
  await renderAppAs(admin, { path: `admin/people?person=${member.id}` });

  await pressButton('Issue setup link');
  await pressButton('Issue link');

  expect(await screen.findByLabelText('QR code of the setup link')).toBeOnTheScreen();
});
