import { setStringAsync } from 'expo-clipboard';
import { v4 as uuid } from 'uuid';
import type { System } from './system.ts';

export const system: System = {
  ownServer: location.origin,
  // The browser's own randomUUID is missing under plain HTTP.
  newId: () => uuid(),
  onNetworkChange(listener) {
    const events = ['online', 'offline'];
    for (const event of events) addEventListener(event, listener);
    return () => events.forEach((event) => removeEventListener(event, listener));
  },
  copyText: setStringAsync,
  tapLightly: () => undefined,
};
