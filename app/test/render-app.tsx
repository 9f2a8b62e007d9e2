import { beforeAll } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { TestServer } from '../../server/test/test-server.ts';
import { Accounts } from '../src/data/accounts.ts';
import { App } from '../src/shell/app.tsx';
import { features } from '../src/shell/features.ts';
import { createFakeDevice } from './fake-device.ts';

export const server: TestServer = globalThis.testServer;

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Transpiling a lazy screen can take longer than a query's timeout.
beforeAll(async () => {
  for (const { component } of features.flatMap(({ screens = [] }) => screens))
    await component.preload?.();
});

/** Renders the whole app on a phone-sized window. `path` is the deep link that launches it. */
export function renderApp({ device = createFakeDevice(), path = '' } = {}) {
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  globalThis.linkingUrl = path ? `standup://${path}` : null;
  render(<App device={device} />);
  return device;
}

/** Renders the app on a device that already holds a session for `user`. */
export async function renderAppAs(user, { device = createFakeDevice(), path = '' } = {}) {
  const accounts = new Accounts(device, []);
  await accounts.chooseServer(server.url);
  await accounts.signIn({ token: await user.getToken() });
  await accounts.snapshot().session.close();
  return renderApp({ device, path });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
