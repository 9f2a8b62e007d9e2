import { createContext, use, useSyncExternalStore } from 'react';
import type { Device } from '../device/device.ts';
import { createSerialQueue } from '../device/serial-queue.ts';
import { connect } from './connection.ts';
import { isRefusal } from './failures.ts';
import { Observable } from './observable.ts';
import type { QueuedWrite } from './queued-write.ts';
import { type Account, openSession, type Session } from './session.ts';
import { Shelf } from './shelf.ts';

interface AccountState {
  ready: boolean;
  /** Null on a phone that has not been told one yet. */
  serverUrl: string | null;
  session: Session | null;
  /** Why the last session ended, when the person did not end it. */
  ended: 'expired' | 'deactivated' | null;
}

/** Broadcast to the other tabs on `ACCOUNT_CHANGED`. A sign-in has no message. */
interface SessionEnd {
  userId: string;
  reason: AccountState['ended'];
}

const TOKEN = 'session-token';
const ACCOUNT_CHANGED = 'account-changed';

/** Who is signed in on this device, and to which server. */
export class Accounts {
  private readonly state = new Observable<AccountState>({
    ready: false,
    serverUrl: null,
    session: null,
    ended: null,
  });
  /** Sessions open and end one at a time, so that two can never be open together. */
  private readonly enqueue = createSerialQueue();
  private readonly current: Shelf<Account>;
  private readonly server: Shelf<string | null>;
  readonly snapshot = this.state.get;
  readonly subscribe = this.state.subscribe;

  constructor(
    private readonly device: Device,
    private readonly writes: QueuedWrite<unknown>[],
  ) {
    this.current = new Shelf(device.storage, 'current/');
    this.server = new Shelf(device.storage, 'server/');
  }

  /** Restores the stored session and follows other tabs. Returns a function that stops both. */
  start(): () => void {
    void this.restoreSession();
    const stopListening = this.device.tabs.listen(ACCOUNT_CHANGED, (message) => {
      if (message) void this.enqueue(() => this.closeSession(message as SessionEnd));
      else void this.restoreSession();
    });
    return () => {
      stopListening();
      void this.enqueue(async () => this.snapshot().session?.close());
    };
  }

  /** Add this to a sign-in request. */
  get delivery() {
    return { cookie: this.device.secureStore === null };
  }

  /** For the calls that need no session. */
  get api() {
    return connect({ serverUrl: this.snapshot().serverUrl ?? '' }).api;
  }

  async chooseServer(serverUrl: string | null): Promise<void> {
    await this.server.set('url', serverUrl);
    this.updateState({ serverUrl });
  }

  /** Finishes any way of signing in, given the reply that ended it. */
  async signIn({ token }: { token?: string }): Promise<void> {
    const serverUrl = this.snapshot().serverUrl ?? '';
    const me = await connect({
      serverUrl,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    }).api.me.get();
    if (token) await this.device.secureStore?.set(TOKEN, token);
    await this.current.set('account', { serverUrl, me });
    this.device.tabs.tellOthers(ACCOUNT_CHANGED);
    await this.restoreSession();
  }

  /** Also clears the person's cache, drafts and unsent writes from the device. */
  async signOut(): Promise<void> {
    const { session } = this.snapshot();
    if (!session) return;
    await session.api.sessions.signOut().catch((error: unknown) => {
      // A phone can forget its token, but only the server can end a browser's cookie.
      if (this.delivery.cookie && !isRefusal(error)) throw error;
    });
    await this.endSession(session, null);
  }

  private endSession(session: Session, reason: AccountState['ended']): Promise<void> {
    return this.enqueue(async () => {
      // Several requests in flight can each report the same end.
      if (this.snapshot().session !== session) return;
      const userId = session.account.me.id;
      // A suspended tab can learn of its end after another user has signed in.
      if ((await this.current.get('account'))?.me.id === userId) {
        await this.current.remove('account');
        await this.device.secureStore?.remove(TOKEN);
      }
      this.device.tabs.tellOthers(ACCOUNT_CHANGED, { userId, reason });
      await this.closeSession({ userId, reason });
    });
  }

  private async closeSession({ userId, reason }: SessionEnd): Promise<void> {
    const { session } = this.snapshot();
    if (session?.account.me.id !== userId) return;
    await session.close();
    // After expiry, unsent writes stay until the same user signs in again.
    if (reason !== 'expired') await session.erase();
    this.updateState({ session: null, ended: reason });
    this.device.files.deleteSharedCopies();
  }

  private restoreSession(): Promise<void> {
    const { device, writes } = this;
    return this.enqueue(async () => {
      await this.snapshot().session?.close();
      const [account, chosenServerUrl, token = null] = await Promise.all([
        this.current.get('account'),
        this.server.get('url'),
        // If the keychain fails, the server rejects the session and the user signs in again.
        device.secureStore?.get(TOKEN).catch(() => null),
      ]);

      const onEnded = (code: string) => {
        const reason = code === 'ACCOUNT_DEACTIVATED' ? 'deactivated' : 'expired';
        if (session) void this.endSession(session, reason);
      };
      const session: Session | null =
        account && (await openSession(account, { device, token, writes, onEnded }));
      const serverUrl = device.ownServer ?? chosenServerUrl;
      this.updateState({ ready: true, serverUrl, session, ended: null });
    });
  }

  private updateState(change: Partial<AccountState>): void {
    this.state.set({ ...this.snapshot(), ...change });
  }
}

export const AccountsContext = createContext<Accounts | null>(null);

export function useAccounts() {
  const accounts = use(AccountsContext);
  if (!accounts) throw new Error('The app has no accounts provider');
  return { accounts, ...useSyncExternalStore(accounts.subscribe, accounts.snapshot) };
}
