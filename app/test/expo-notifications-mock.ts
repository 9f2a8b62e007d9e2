import { Platform } from 'react-native';

export const PERMISSIONS = {
  granted: { granted: true, canAskAgain: true },
  prompt: { granted: false, canAskAgain: true },
  denied: { granted: false, canAskAgain: false },
};

function createInitialState() {
  return {
    permission: PERMISSIONS.granted,
    channelIds: new Set(),
    scheduled: new Map(),
    deliveredCount: 0,
    lastResponse: null,
  };
}

/** The state of the mocked native module. Tests read and change it. */
export const notificationState = createInitialState();
const responseListeners = new Set();

export function resetNotificationState() {
  Object.assign(notificationState, createInitialState());
}

export function tapNotification() {
  notificationState.lastResponse = {
    actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  };
  responseListeners.forEach((listener) => listener(notificationState.lastResponse));
}

export const expoNotificationsMock = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async (id) => notificationState.channelIds.add(id),
  getPermissionsAsync: async () => notificationState.permission,
  async requestPermissionsAsync() {
    const canShowDialog = Platform.OS === 'ios' || notificationState.channelIds.size > 0;
    if (canShowDialog) notificationState.permission = PERMISSIONS.granted;
    return notificationState.permission;
  },
  getAllScheduledNotificationsAsync: async () => [...notificationState.scheduled.values()],
  scheduleNotificationAsync: async (request) =>
    notificationState.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => notificationState.scheduled.delete(id),
  async dismissAllNotificationsAsync() {
    notificationState.deliveredCount = 0;
  },
  getLastNotificationResponse: () => notificationState.lastResponse,
  clearLastNotificationResponse() {
    notificationState.lastResponse = null;
  },
  addNotificationResponseReceivedListener(listener) {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  },
};
