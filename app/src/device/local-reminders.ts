import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { createSerialQueue } from './serial-queue.ts';

/** `prompt`: a request shows the system's dialog. `denied`: only the system's settings can grant it. */
export type ReminderPermission = 'granted' | 'prompt' | 'denied';

export interface LocalReminder {
  id: string;
  /** Epoch milliseconds on the device's clock, in the future. */
  triggerAt: number;
  title: string;
  body: string;
}

/** The system's local notifications. Reminders are the only ones that the app has. */
export interface LocalReminders {
  /** Creates Android's channel. Android 13 shows no permission dialog until one exists. */
  createChannel(name: string): Promise<void>;
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Makes `reminders` the complete set of scheduled notifications. Calls apply in order. */
  replaceScheduled(reminders: LocalReminder[]): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Calls `listener` for each tap, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}

const CHANNEL_ID = 'reminders';

const enqueue = createSerialQueue();

// Without a handler, a notification that fires while the app is in the foreground is not shown.
setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

// `status` is not used: Android 13 reports `denied` before the first request.
function toReminderPermission({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'prompt' : 'denied';
}

async function reconcileScheduled(reminders: LocalReminder[]): Promise<void> {
  const expectedIds = new Set(reminders.map(({ id }) => id));
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!expectedIds.has(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
  // Scheduling an identifier again replaces its notification.
  for (const { id, triggerAt, title, body } of reminders) {
    await scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAt, channelId: CHANNEL_ID },
    });
  }
}

export const localReminders: LocalReminders | null = {
  async createChannel(name) {
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
  },
  getPermission: async () => toReminderPermission(await getPermissionsAsync()),
  requestPermission: async () => toReminderPermission(await requestPermissionsAsync()),
  replaceScheduled: (reminders) => enqueue(() => reconcileScheduled(reminders)),
  dismissDelivered: dismissAllNotificationsAsync,
  subscribeToTaps(listener) {
    function handleTap() {
      // The library keeps the last response, which the next subscriber would handle again.
      clearLastNotificationResponse();
      listener();
    }
    const subscription = addNotificationResponseReceivedListener(handleTap);
    if (getLastNotificationResponse()) handleTap();
    return () => subscription.remove();
  },
};
