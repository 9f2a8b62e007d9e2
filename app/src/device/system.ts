import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import type { Device } from './device.ts';

export type System = Pick<
  Device,
  'ownServer' | 'newId' | 'onNetworkChange' | 'copyText' | 'tapLightly'
>;

export const system: System = {
  ownServer: null,
  newId: randomUUID,
  onNetworkChange(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
  copyText: setStringAsync,
  tapLightly: () => void impactAsync(ImpactFeedbackStyle.Light),
};
