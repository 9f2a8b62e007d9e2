import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Device } from '../device/device.ts';
import { backoffMs } from './failures.ts';

const LONGEST_PROBE_GAP_MS = 8000;

// "Online" means that our server answers, so the browser's own events must not decide it.
onlineManager.setEventListener(() => undefined);

export const useOnline = () =>
  useSyncExternalStore(
    (listener) => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );

/** Every call reports whether the server answered. This adds calls for as long as it does not. */
export function watchReachability(
  device: Pick<Device, 'onNetworkChange'>,
  checkHealth: () => Promise<unknown>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let misses = 0;
  let watching = true;

  function probeLater() {
    clearTimeout(timer);
    if (onlineManager.isOnline()) misses = 0;
    else if (watching) timer = setTimeout(probe, backoffMs(misses++, LONGEST_PROBE_GAP_MS));
  }
  function probe() {
    checkHealth().catch(probeLater);
  }

  const subscriptions = [
    onlineManager.subscribe(probeLater),
    focusManager.subscribe((focused) => focused && !onlineManager.isOnline() && probe()),
    device.onNetworkChange(probe),
  ];
  return () => {
    watching = false;
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    onlineManager.setOnline(true);
  };
}
