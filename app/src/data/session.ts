import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import type { Me } from '@standup/contract/me';
import { type Instant, SECOND } from '@standup/domain/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Device } from '../device/device.ts';
import { getOrCreateDeviceId, openAccountStorage } from './account-storage.ts';
import { createCache, keepOnDevice } from './cache.ts';
import { connect } from './connection.ts';
import { Outbox } from './outbox.ts';
import type { QueuedWrite } from './queued-write.ts';
import { watchReachability } from './reachability.ts';
import { Replica } from './replica.ts';

export interface Account {
  serverUrl: string;
  me: Me;
}

interface SessionOptions {
  device: Pick<Device, 'storage' | 'tabs' | 'newId' | 'onNetworkChange'>;
  /** Null in a browser, which sends its cookie. */
  token: string | null;
  writes: QueuedWrite<unknown>[];
  onEnded(code: string): void;
}

export type Session = Awaited<ReturnType<typeof openSession>>;

/** A smaller change of the clock offset is latency, and is not worth a storage write. */
const CLOCK_OFFSET_PRECISION = 2 * SECOND;

/** One user on one server: their connection, cache, replicas, outbox and storage prefix. */
export async function openSession(
  account: Account,
  { device, token, writes, onEnded }: SessionOptions,
) {
  const { serverUrl, me } = account;
  const { tabs, newId } = device;
  const { shelf, erase } = openAccountStorage(device.storage, serverUrl, me.id);
  const clockShelf = shelf.within<number>('clock');
  const [deviceId, storedOffsetMs] = await Promise.all([
    getOrCreateDeviceId(shelf, newId),
    clockShelf.get('offset'),
  ]);
  let clockOffsetMs = storedOffsetMs ?? 0;
  let isOpen = true;

  const { checkReachability, stopWatching } = watchReachability(
    device,
    connect({ serverUrl }).checkHealth,
  );
  const connection = connect({
    serverUrl,
    headers: { 'x-user-id': me.id, ...(token && { authorization: `Bearer ${token}` }) },
    onResponse(offsetMs) {
      if (!isOpen) return;
      if (Math.abs(offsetMs - clockOffsetMs) > CLOCK_OFFSET_PRECISION)
        clockShelf.set('offset', offsetMs).catch(() => undefined);
      clockOffsetMs = offsetMs;
      onlineManager.setOnline(true);
    },
    onUnreachable: () => void checkReachability(),
    onSessionEnded: (code) => isOpen && onEnded(code),
  });

  const { api } = connection;
  const context = {
    api,
    queries: createTanstackQueryUtils(api),
    cache: createCache(),
    replicas: {
      tasks: new Replica({ shelf: shelf.within('tasks'), tabs, fetchChanges: api.tasks.changes }),
      notes: new Replica({ shelf: shelf.within('notes'), tabs, fetchChanges: api.notes.changes }),
    },
  };
  const outbox = new Outbox({
    shelf: shelf.within('outbox'),
    tabs,
    kinds: writes,
    context,
    deviceId,
    newId,
    checkReachability,
    getDeviceTime: () => Date.now(),
  });
  const [stopPersistingCache] = await Promise.all([
    keepOnDevice(context.cache, shelf.within('cache')),
    outbox.open(),
  ]);
  const cleanups = [
    stopPersistingCache,
    onlineManager.subscribe((isOnline) => isOnline && void outbox.send()),
    stopWatching,
    // Also on losing focus: a phone suspends the debounce timer in the background.
    focusManager.subscribe(() => void outbox.flush()),
  ];
  void outbox.send();

  return {
    ...connection,
    ...context,
    /** Distinguishes it from an earlier session of the same user, whose screens must not be reused. */
    key: newId(),
    account,
    shelf,
    outbox,
    erase,
    /** The device's time, corrected by the last known offset to the server's. */
    now: (): Instant => Date.now() + clockOffsetMs,
    /** Leaves the stored data unchanged. */
    async close(): Promise<void> {
      if (isOpen) cleanups.forEach((cleanUp) => cleanUp());
      isOpen = false;
      await outbox.close();
      context.cache.clear();
    },
  };
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen needs someone to be signed in');
  return session;
}
