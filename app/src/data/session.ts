import { createTanstackQueryUtils } from '@orpc/tanstack-query';
import type { Me } from '@standup/contract/me';
import { type Instant, SECOND } from '@standup/domain/time';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Device } from '../device/device.ts';
import { createCache, keepOnDevice } from './cache.ts';
import { connect } from './connection.ts';
import { Outbox } from './outbox.ts';
import type { QueuedWrite } from './queued-write.ts';
import { watchReachability } from './reachability.ts';
import { Shelf } from './shelf.ts';

export interface Account {
  serverUrl: string;
  me: Me;
}

interface Parts {
  device: Pick<Device, 'storage' | 'tabs' | 'newId' | 'onNetworkChange'>;
  /** Null in a browser, which sends its cookie. */
  token: string | null;
  writes: QueuedWrite<unknown>[];
  onEnded(code: string): void;
}

export type Session = Awaited<ReturnType<typeof openSession>>;

/** One person on one server: their connection, cache, outbox and corner of the device's storage. */
export async function openSession(account: Account, { device, token, writes, onEnded }: Parts) {
  const { serverUrl, me } = account;
  const shelf = new Shelf(device.storage, `account/${serverUrl}/${me.id}/`);
  const clock = shelf.within<number>('clock');
  let offset = (await clock.get('offset')) ?? 0;
  let open = true;

  const connection = connect({
    serverUrl,
    headers: { 'x-user-id': me.id, ...(token && { authorization: `Bearer ${token}` }) },
    onAnswer(serverTime) {
      if (!open) return;
      const latest = serverTime - Date.now();
      if (Math.abs(latest - offset) > 2 * SECOND)
        clock.set('offset', latest).catch(() => undefined);
      offset = latest;
      onlineManager.setOnline(true);
    },
    onUnreachable: () => open && onlineManager.setOnline(false),
    onSessionEnded: (code) => open && onEnded(code),
  });

  const context = {
    api: connection.api,
    queries: createTanstackQueryUtils(connection.api),
    cache: createCache(),
  };
  const outbox = new Outbox({
    shelf: shelf.within('outbox'),
    tabs: device.tabs,
    kinds: writes,
    context,
    newId: device.newId,
    deviceNow: Date.now,
  });
  const [stopKeeping] = await Promise.all([
    keepOnDevice(context.cache, shelf.within('cache')),
    outbox.open(),
  ]);
  const sendIf = (ready: boolean) => ready && void outbox.send();
  const stops = [
    stopKeeping,
    watchReachability(device, connection.checkHealth),
    onlineManager.subscribe(sendIf),
    focusManager.subscribe(sendIf),
  ];
  void outbox.send();

  return {
    ...connection,
    ...context,
    /** Tells it from an earlier session of the same person, whose screens must not be reused. */
    key: device.newId(),
    account,
    shelf,
    outbox,
    /** The device's time, corrected by the last known offset to the server's. */
    now: (): Instant => Date.now() + offset,
    /** Leaves what is stored as it is. */
    async close(): Promise<void> {
      open = false;
      stops.forEach((stop) => stop());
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
