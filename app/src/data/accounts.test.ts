import { DAY } from '@standup/domain/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startFaultProxy } from '../../../e2e/support/fault-proxy.ts';
import { startSuiteServer } from '../../../server/test/suite-server.ts';
import { createFakeDevice } from '../../test/fake-device.ts';
import { createNoteDraft, createTabGroup, WRITE_KINDS } from '../../test/test-device.ts';
import { saveNote } from '../features/notes/writes.ts';
import { countUnsentItems } from '../features/offline/unsent-items.ts';
import { Accounts } from './accounts.ts';

const server = await startSuiteServer();

function waitForState(accounts, predicate) {
  return vi.waitUntil(() => predicate(accounts.snapshot()), { timeout: 60_000, interval: 5 });
}

async function startAccounts(device) {
  const accounts = new Accounts(device, WRITE_KINDS);
  onTestFinished(accounts.start());
  await waitForState(accounts, ({ ready }) => ready);
  return accounts;
}

async function signIn(accounts, user) {
  await accounts.signIn({ token: await server.createClient(user.id).getToken() });
  return accounts.snapshot().session;
}

/** Asha is signed in and offline, with one note in her outbox. */
async function queueNoteOffline(device = createFakeDevice()) {
  const users = await server.createOrganisation({ asha: {}, bruno: {} });
  const proxy = await startFaultProxy(server.url);
  onTestFinished(() => proxy.stop());
  const accounts = await startAccounts(device);
  await accounts.chooseServer(proxy.url);
  const session = await signIn(accounts, users.asha);
  const draft = createNoteDraft({ body: 'Unsent' });
  proxy.setFault('drop-request');
  await session.outbox.add(saveNote, draft);
  await session.outbox.flush();
  return { ...users, device, proxy, accounts, session, draft };
}

async function reconnectUntilSignedOut({ proxy, session, accounts }) {
  proxy.setFault('none');
  await session.outbox.send();
  await waitForState(accounts, (state) => state.session === null);
}

async function expireSession(context) {
  server.clock.stoppedAt += 31 * DAY;
  await reconnectUntilSignedOut(context);
}

function listAccountKeys({ storage }) {
  return [...storage.entries.keys()].filter((key) => key.startsWith('account/'));
}

test('after expiry, unsent writes are sent when the same user signs in', async () => {
  const context = await queueNoteOffline();
  await expireSession(context);

  const session = await signIn(context.accounts, context.asha);
  await session.outbox.send();

  expect((await context.asha.api.notes.get({ id: context.draft.id })).body).toBe('Unsent');
});

test("after expiry, the next user neither sees nor sends the first user's writes", async () => {
  const context = await queueNoteOffline();
  await expireSession(context);

  const session = await signIn(context.accounts, context.bruno);
  await session.outbox.send();

  expect(session.outbox.snapshot()).toEqual([]);
  expect((await context.bruno.api.notes.list()).items).toEqual([]);
});

test("signing out erases the user's data from the device", async () => {
  const { accounts, device } = await queueNoteOffline();

  await accounts.signOut();

  expect(listAccountKeys(device)).toEqual([]);
});

test('signing out deletes the files that were shared', async () => {
  const { accounts, device } = await queueNoteOffline();
  await device.files.share({ name: 'standup-recovery-codes.txt' });

  await accounts.signOut();

  expect(device.sharedFiles).toEqual([]);
});

test('an unreadable keychain ends the session as expired', async () => {
  const { device, proxy, session } = await queueNoteOffline();
  await session.close();
  proxy.setFault('none');
  device.secureStore.get = () => Promise.reject(new Error('Could not decrypt the value'));

  const accounts = await startAccounts(device);

  await waitForState(accounts, (state) => state.session === null);
  expect(accounts.snapshot().ended).toBe('expired');
});

test('a response that arrives after signing out is not stored', async () => {
  const { accounts, device, session, draft } = await queueNoteOffline();
  await accounts.signOut();

  await session.replicas.notes.applyChange({ id: draft.id, changeNumber: 1, record: draft });

  expect(listAccountKeys(device)).toEqual([]);
});

test("deactivation erases the user's data from the device", async () => {
  const context = await queueNoteOffline();
  const { asha, device } = context;
  await server.db.updateTable('users').set({ active: false }).where('id', '=', asha.id).execute();

  await reconnectUntilSignedOut(context);

  expect(listAccountKeys(device)).toEqual([]);
});

test('the other tabs learn why a session ended', async () => {
  const createTab = createTabGroup();
  const context = await queueNoteOffline(createFakeDevice({ tabs: createTab() }));
  const secondTab = await startAccounts({ ...context.device, tabs: createTab() });

  await expireSession(context);

  await waitForState(secondTab, ({ session }) => session === null);
  expect(secondTab.snapshot().ended).toBe('expired');
});

test('a suspended tab whose session has ended does not sign out the next user', async () => {
  // The fake device's tabs exchange no messages, as with a tab that the browser has suspended.
  const suspendedTab = await queueNoteOffline();
  const { device, proxy, bruno } = suspendedTab;
  const activeTab = await startAccounts(device);
  proxy.setFault(({ path }) => (path.startsWith('/api/notes') ? 'drop-request' : 'none'));
  await activeTab.signOut();
  await signIn(activeTab, bruno);

  await expect(suspendedTab.session.api.me.get()).rejects.toMatchObject({ status: 401 });
  await waitForState(suspendedTab.accounts, ({ session }) => session === null);

  const reloadedTab = await startAccounts(device);
  expect(reloadedTab.snapshot().session.account.me.id).toBe(bruno.id);
});

test('the sign-out warning counts several writes to one note once', async () => {
  const { session, draft } = await queueNoteOffline();
  await session.outbox.add(saveNote, { ...draft, body: 'Unsent, and longer' });

  expect(await countUnsentItems(session)).toBe(1);
});
