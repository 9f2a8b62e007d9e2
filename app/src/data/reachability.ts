import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Device } from '../device/device.ts';
import { Unreachable } from './connection.ts';
import { backoffMs } from './failures.ts';

const MAX_PROBE_INTERVAL_MS = 8000;

// "Online" means that our server answers, so the browser's own events must not decide it.
onlineManager.setEventListener(() => undefined);

export const useOnline = () =>
  useSyncExternalStore(
    (listener) => onlineManager.subscribe(listener),
    () => onlineManager.isOnline(),
  );

/**
 * Goes offline when a health check gets no response, and repeats it until one does. A single failed
 * request is not enough: if others succeed, each switch back to online would resend it at once.
 */
export function watchReachability(
  device: Pick<Device, 'onNetworkChange'>,
  checkHealth: () => Promise<unknown>,
) {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let latestProbe: Promise<boolean> | undefined;
  let failureCount = 0;
  let isWatching = true;

  function handleProbeResult(isReachable: boolean): void {
    clearTimeout(probeTimer);
    onlineManager.setOnline(isReachable);
    if (isReachable) failureCount = 0;
    else probeTimer = setTimeout(startProbe, backoffMs(failureCount++, MAX_PROBE_INTERVAL_MS));
  }

  async function startProbe(): Promise<boolean> {
    const probe = checkHealth().then(
      () => true,
      (error: unknown) => !(error instanceof Unreachable),
    );
    latestProbe = probe;
    const isReachable = await probe;
    // A probe that started on the previous network must not overrule a later one.
    if (isWatching && latestProbe === probe) {
      latestProbe = undefined;
      handleProbeResult(isReachable);
    }
    return isReachable;
  }

  const subscriptions = [
    focusManager.subscribe((isFocused) => {
      if (isFocused && !onlineManager.isOnline()) void startProbe();
    }),
    device.onNetworkChange(() => void startProbe()),
  ];

  return {
    /** Resolves with whether the server responds. Concurrent calls share one request. */
    checkReachability: () => latestProbe ?? startProbe(),
    stopWatching(): void {
      isWatching = false;
      clearTimeout(probeTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      onlineManager.setOnline(true);
    },
  };
}
