import { afterEach, beforeAll, describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Linking, Modal, Platform, View } from 'react-native';
import { listNativeProblems, listVisibleRoles } from '../../test/native-tree.ts';
import { fillField, pressButton, renderApp, renderAppAs, server } from '../../test/render-app.tsx';
import { Tappable } from '../ui/tappable.tsx';
import { features } from './features.ts';
import { screensFor } from './screens.ts';

const USER_WITH_EVERY_SCREEN = { role: 'admin', ledTeams: [{}], organisation: { plan: 'pro' } };

let admin;
let member;
// Signing out revokes the token that a user's tests share.
let signOutUser;
let update;

beforeAll(async () => {
  const organisation = await server.createOrganisation({
    admin: { role: 'admin' },
    member: {},
    signOutUser: {},
  });
  ({ admin, member, signOutUser } = organisation);
  // The test client runs outside Jest's sandbox, and rejects the sandbox's Object prototype.
  const team = { __proto__: null, id: organisation.teams.Core, name: 'Core', leadId: admin.id };
  await admin.api.teams.update(team);
  await server.setTime('2027-01-11T09:10:00Z');
  update = await member.postUpdate({ next: 'Write tests', blockers: 'No access' });
});

afterEach(() => {
  jest.clearAllMocks();
  globalThis.fetch = globalThis.nodeFetch;
});

function openDeepLink(path) {
  for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls)
    act(() => listener({ url: `standup://${path}` }));
}

function getScreenState() {
  const roles = listVisibleRoles();
  if (roles.includes('progressbar')) return 'loading';
  return roles.includes('heading') ? 'ready' : 'blank or crashed';
}

async function waitForScreen(component) {
  await waitFor(() => expect(getScreenState()).toBe('ready'));
  expect(screen.UNSAFE_queryAllByType(component)).not.toHaveLength(0);
}

describe('screens', () => {
  test('listNativeProblems reports each kind of problem', () => {
    render(
      <View accessible role="group">
        {0}
        <Tappable />
      </View>,
    );

    expect(listNativeProblems()).toEqual([
      '"0" is outside <Text>',
      'An accessible group hides a control from the screen reader',
      'A button has no name',
    ]);
  });

  test('the tests below cover every registered screen', () => {
    const registeredScreens = features.flatMap(({ screens = [] }) => screens);
    const testedScreens = [...screensFor(USER_WITH_EVERY_SCREEN), ...screensFor(null)];

    expect(registeredScreens.filter((entry) => !testedScreens.includes(entry))).toEqual([]);
  });

  test.each(screensFor(USER_WITH_EVERY_SCREEN))(
    '$name renders without a problem',
    async ({ name, path, component }) => {
      const pathParameter = name === 'Update' ? update.id : member.id;
      await renderAppAs(admin, { path: path.replace(/:\w+/, pathParameter) });
      await waitForScreen(component);

      expect(listNativeProblems()).toEqual([]);
    },
  );

  test.each(screensFor(null))('$name renders without a problem', async ({ path, component }) => {
    renderApp({ path });
    await waitForScreen(component);

    expect(listNativeProblems()).toEqual([]);
  });
});

describe('navigation', () => {
  test('signing out does not open the launch link again', async () => {
    await renderAppAs(signOutUser, { path: 'setup' });

    await pressButton('More');
    await pressButton('Settings');
    await pressButton('Sign out');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  test('a deep link opens its screen in the running app', async () => {
    await renderAppAs(member);
    await screen.findByText("Today's update");

    openDeepLink(`updates/${update.id}`);

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });

  test.each(['no/such/screen', 'admin/people'])(
    "a member's link to %s says that the page does not exist",
    async (path) => {
      await renderAppAs(member, { path });

      expect(await screen.findByText(/^This page does not exist/)).toBeOnTheScreen();
    },
  );

  test('a link to the sign-in screen opens Home when signed in', async () => {
    await renderAppAs(member, { path: 'sign-in' });

    expect(await screen.findByRole('button', { name: "Today's update" })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('the back button ends a selection without leaving the screen', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await renderAppAs(admin, { path: 'admin/people' });
      fireEvent(await screen.findByText('Member'), 'longPress');
      await screen.findByText('1 selected');

      // Android calls the newest listener first.
      act(() => void addListener.mock.lastCall[1]());

      expect(await screen.findByRole('heading', { name: 'People' })).toBeOnTheScreen();
    });
  }
});

describe('sheets', () => {
  async function openNewTeamSheet() {
    await renderAppAs(admin, { path: 'admin/teams' });
    await pressButton('New team');
  }

  test('a nested sheet is a second Modal only on Android', async () => {
    await openNewTeamSheet();
    await fillField('Name', 'Sales');

    await pressButton('Close');
    await screen.findByText('Discard your changes?');

    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  });

  test("the screen reader announces a field's error", async () => {
    await openNewTeamSheet();

    fireEvent(await screen.findByLabelText('Name'), 'submitEditing');

    const error = await screen.findByRole('alert');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(error.props.children);
  });

  test('a toast appears inside the open sheet', async () => {
    await member.api.assistant.ask({ id: member.id, text: 'What is my streak?' });
    await renderAppAs(member, { path: 'assistant' });
    await pressButton('Clear history');
    globalThis.fetch = () => Promise.reject(new Error('No connection'));

    await pressButton('Delete history');

    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(await sheet.findByText(/Can't reach the server/)).toBeOnTheScreen();
  });
});
