import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { audioState, recordedFile, resetAudioState } from '../../../test/expo-audio-mock.ts';
import {
  notificationState,
  PERMISSIONS,
  resetNotificationState,
  tapNotification,
} from '../../../test/expo-notifications-mock.ts';
import { createFakeDevice } from '../../../test/fake-device.ts';
import { fillField, pressButton, renderAppAs, server } from '../../../test/render-app.tsx';
import { localReminders } from '../../device/local-reminders.ts';
import { useRecorder } from '../../device/use-recorder.ts';

jest.mock('expo-audio', () => jest.requireActual('../../../test/expo-audio-mock.ts').expoAudioMock);
jest.mock(
  'expo-notifications',
  () => jest.requireActual('../../../test/expo-notifications-mock.ts').expoNotificationsMock,
);

const TODAY_ID = 'reminder-2027-01-11';
const SERVER_TIME = '2027-01-11T08:00:00Z';
const realDateNow = Date.now;
let member;

beforeEach(async () => {
  ({ member } = await server.createOrganisation({ member: { weekdays: [1] } }));
  await server.setTime(SERVER_TIME);
  server.services.transcriber = { transcribe: async () => 'Next, write tests.' };
  resetAudioState();
  resetNotificationState();
});

afterEach(() => {
  Date.now = realDateNow;
  globalThis.fetch = globalThis.nodeFetch;
});

function renderPhoneApp(path = '') {
  return renderAppAs(member, { path, device: createFakeDevice({ localReminders, useRecorder }) });
}

describe('voice', () => {
  async function startRecording() {
    await renderPhoneApp('compose');
    await pressButton('Record a voice update');
    await screen.findByText('0:01 / 3:00');
  }

  test('Stop fills the fields', async () => {
    await startRecording();
    await pressButton('Stop');
    expect(await screen.findByDisplayValue('Write tests')).toBeOnTheScreen();
  });

  test('the recording stops at three minutes', async () => {
    await startRecording();
    audioState.durationMillis = 180_000;
    expect(await screen.findByDisplayValue('Write tests')).toBeOnTheScreen();
  });

  test('cancelling releases the microphone and deletes the file', async () => {
    await startRecording();
    await pressButton('Cancel recording');
    await screen.findByRole('button', { name: 'Record a voice update', disabled: false });
    expect(audioState).toMatchObject({ isRecording: false, allowsRecording: false });
    expect(recordedFile.exists).toBe(false);
  });

  test('closing Compose keeps a recording in progress', async () => {
    await startRecording();
    await pressButton('Close');
    await pressButton("Today's update");
    await pressButton('Turn into text');
    expect(await screen.findByDisplayValue('Write tests')).toBeOnTheScreen();
  });

  test('silence says that nothing was heard', async () => {
    audioState.metering = -160;
    await startRecording();
    await pressButton('Stop');
    expect(await screen.findByText(/Nothing was heard/)).toBeOnTheScreen();
  });

  test('recording works again after the microphone was busy', async () => {
    audioState.isBusy = true;
    await renderPhoneApp('compose');
    await pressButton('Record a voice update');
    await screen.findByText(/could not be used/);
    audioState.isBusy = false;
    await pressButton('Record a voice update');
    expect(await screen.findByText('0:01 / 3:00')).toBeOnTheScreen();
  });

  test("a denied microphone leads to the phone's settings", async () => {
    audioState.isGranted = false;
    await renderPhoneApp('compose');
    await pressButton('Record a voice update');
    await pressButton('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('local reminders', () => {
  function waitForScheduledCount(count) {
    return waitFor(() => expect(notificationState.scheduled.size).toBe(count));
  }

  async function postUpdateOffline() {
    await renderPhoneApp('compose');
    await waitForScheduledCount(4);
    globalThis.fetch = () => Promise.reject(new Error('Network request failed'));
    await fillField('Finished', 'Shipped the importer');
    await pressButton('Post');
    await screen.findByText('Waiting to send');
  }

  test("a reminder is due at the shift's start, also when the device's clock is wrong", async () => {
    Date.now = () => Date.parse('2027-01-11T08:10:00Z');
    await renderPhoneApp();
    await waitForScheduledCount(4);
    expect(notificationState.scheduled.get(TODAY_ID).trigger.date).toBe(
      Date.parse('2027-01-11T09:10:00Z'),
    );
  });

  test("a queued post cancels today's reminder", async () => {
    await postUpdateOffline();
    await waitForScheduledCount(3);
    expect(notificationState.scheduled.has(TODAY_ID)).toBe(false);
  });

  test('a queued post dismisses a delivered reminder', async () => {
    notificationState.deliveredCount = 1;
    await postUpdateOffline();
    await waitFor(() => expect(notificationState.deliveredCount).toBe(0));
  });

  test('leave entered elsewhere cancels its reminder on return to the foreground', async () => {
    await renderPhoneApp();
    await waitForScheduledCount(4);
    const date = '2027-01-18';
    await member.api.leave.enter({
      id: randomUUID(),
      userId: member.id,
      from: date,
      to: date,
      kind: 'annual',
    });
    act(() => {
      focusManager.setFocused(false);
      focusManager.setFocused(true);
    });
    await waitForScheduledCount(3);
    expect(notificationState.scheduled.has(`reminder-${date}`)).toBe(false);
  });

  test('signing out cancels every reminder', async () => {
    await renderPhoneApp('settings');
    await waitForScheduledCount(4);
    await pressButton('Sign out');
    await waitFor(() => expect([...notificationState.scheduled.keys()]).toEqual([]));
  });

  test('a tap that launches the app opens Compose', async () => {
    tapNotification();
    await renderPhoneApp();
    expect(await screen.findByRole('button', { name: 'Post' })).toBeOnTheScreen();
  });

  test('a tap opens an update that another device posted', async () => {
    await renderPhoneApp();
    await waitForScheduledCount(4);
    await member.postUpdate({ finished: 'Posted from a laptop' });
    act(tapNotification);
    expect(await screen.findByText('Posted from a laptop')).toBeOnTheScreen();
  });

  test("accepting Home's offer requests the permission and schedules reminders", async () => {
    notificationState.permission = PERMISSIONS.prompt;
    await renderPhoneApp();
    await pressButton('Turn on reminders');
    await waitFor(() => expect(notificationState.scheduled.has(TODAY_ID)).toBe(true));
  });

  test('with the permission denied, Settings says that reminders are in-app only', async () => {
    notificationState.permission = PERMISSIONS.denied;
    await renderPhoneApp('settings');
    expect(await screen.findByText(/reminders appear only inside it/)).toBeOnTheScreen();
    expect(notificationState.scheduled.size).toBe(0);
  });
});
