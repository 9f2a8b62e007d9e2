import { setStringAsync } from 'expo-clipboard';
import { createRandomUuid } from './random-uuid.web.ts';
import type { System } from './system.ts';

export const system: System = {
  ownServer: location.origin,
  newId: createRandomUuid,
  onNetworkChange(listener) {
    const events = ['online', 'offline'];
    for (const event of events) addEventListener(event, listener);
    return () => events.forEach((event) => removeEventListener(event, listener));
  },
  copyText: setStringAsync,
  tapLightly: () => undefined,
};
