import { HOUR } from '@standup/domain/time';
import { Observable } from '../../data/observable.ts';
import type { Releases } from './releases.ts';

const ACTIVATION_TIMEOUT_MS = 15_000;

const isUpdateReady = new Observable(false);
let registration: ServiceWorkerRegistration | undefined;

function applyUpdate(): void {
  // No worker is waiting if another tab has already activated it.
  if (!registration?.waiting) return location.reload();
  // The browser can defer the activation by minutes, and a reload that late would interrupt the user.
  const signal = AbortSignal.timeout(ACTIVATION_TIMEOUT_MS);
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload(), { signal });
  signal.addEventListener('abort', () => isUpdateReady.set(true));
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
}

function checkForUpdate(): void {
  // It rejects while offline.
  if (!document.hidden) registration?.update().catch(() => undefined);
}

function watchInstallingWorker(): void {
  const worker = registration?.installing;
  worker?.addEventListener('statechange', () => {
    if (worker.state === 'installed') isUpdateReady.set(true);
  });
}

async function watchForUpdates(): Promise<void> {
  registration = await navigator.serviceWorker.ready;
  // The page has only just loaded, so a reload interrupts nothing.
  if (registration.waiting) return applyUpdate();

  watchInstallingWorker();
  registration.addEventListener('updatefound', watchInstallingWorker);
  document.addEventListener('visibilitychange', checkForUpdate);
  setInterval(checkForUpdate, HOUR);
}

function registerServiceWorker(): void {
  // It rejects while offline, and where the browser's settings block site data.
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

function startWatching(): void {
  // Browsers provide service workers only under HTTPS and on localhost.
  if (!('serviceWorker' in navigator)) return;
  // After `load`, so that precaching does not compete with the first screen's downloads.
  addEventListener('load', registerServiceWorker);
  // Repeats a first installation that a lost connection interrupted.
  addEventListener('online', registerServiceWorker);
  void watchForUpdates();
}

export const releases: Releases = { isUpdateReady, startWatching, applyUpdate };
