import { createContext, use, useSyncExternalStore } from 'react';
import type { Device } from '../device/device.ts';
import { connect } from './connection.ts';
import { isRefusal } from './failures.ts';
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

const TOKEN = 'session-token';
const ACCOUNT_CHANGED = 'account-changed';

/** Who is signed in on this device, and to which server. */
export class Accounts {
  private state: AccountState = { ready: false, serverUrl: null, session: null, ended: null };
  private readonly listeners = new Set<() => void>();
  private readonly current: Shelf<Account>;
  private readonly server: Shelf<string | null>;

  constructor(
    private readonly device: Device,
    private readonly writes: QueuedWrite<unknown>[],
  ) {
    this.current = new Shelf(device.storage, 'current/');
    this.server = new Shelf(device.storage, 'server/');
  }

  snapshot = (): AccountState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Picks up where the device left off, and follows other tabs. Returns how to stop. */
  start(): () => void {
    void this.restore();
    const stopListening = this.device.tabs.listen(ACCOUNT_CHANGED, () => void this.restore());
    return () => {
      stopListening();
      void this.state.session?.close();
    };
  }

  /** Add this to a sign-in request. */
  get delivery() {
    return { cookie: this.device.secureStore === null };
  }

  /** For the calls that need no session. */
  get api() {
    return connect({ serverUrl: this.state.serverUrl ?? '' }).api;
  }

  async chooseServer(serverUrl: string | null): Promise<void> {
    await this.server.set('url', serverUrl);
    this.show({ serverUrl });
  }

  /** Finishes any way of signing in, given the reply that ended it. */
  async signIn({ token }: { token?: string }): Promise<void> {
    const serverUrl = this.state.serverUrl ?? '';
    const me = await connect({
      serverUrl,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    }).api.me.get();
    if (token) await this.device.secureStore?.set(TOKEN, token);
    await this.current.set('account', { serverUrl, me });
    this.device.tabs.tellOthers(ACCOUNT_CHANGED);
    await this.restore();
  }

  /** Also clears the person's cache, drafts and unsent writes from the device. */
  async signOut(): Promise<void> {
    const { session } = this.state;
    if (!session) return;
    await session.api.sessions.signOut().catch((error: unknown) => {
      // A phone can forget its token, but only the server can end a browser's cookie.
      if (this.delivery.cookie && !isRefusal(error)) throw error;
    });
    await this.end(session, null);
  }

  private async end(session: Session, ended: AccountState['ended']): Promise<void> {
    await session.close();
    await this.current.remove('account');
    await this.device.secureStore?.remove(TOKEN);
    // After expiry, unsent work waits for the same person to sign in again.
    if (ended !== 'expired') await session.shelf.clear();
    this.show({ session: null, ended });
    this.device.tabs.tellOthers(ACCOUNT_CHANGED);
  }

  private async restore(): Promise<void> {
    const { device, writes } = this;
    await this.state.session?.close();
    const [account, chosenServer, token = null] = await Promise.all([
      this.current.get('account'),
      this.server.get('url'),
      device.secureStore?.get(TOKEN),
    ]);

    const onEnded = (code: string) => {
      if (session)
        void this.end(session, code === 'ACCOUNT_DEACTIVATED' ? 'deactivated' : 'expired');
    };
    const session: Session | null =
      account && (await openSession(account, { device, token, writes, onEnded }));
    this.show({ ready: true, serverUrl: device.ownServer ?? chosenServer, session, ended: null });
  }

  private show(change: Partial<AccountState>): void {
    this.state = { ...this.state, ...change };
    this.listeners.forEach((listener) => listener());
  }
}

export const AccountsContext = createContext<Accounts | null>(null);

export function useAccounts() {
  const accounts = use(AccountsContext);
  if (!accounts) throw new Error('The app has no accounts provider');
  return { accounts, ...useSyncExternalStore(accounts.subscribe, accounts.snapshot) };
}
