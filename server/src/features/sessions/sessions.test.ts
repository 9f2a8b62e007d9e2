import { DAY } from '@standup/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  advanceClock,
  createAccounts,
  getOutcome,
  openDeviceSession,
} from '../../../test/accounts.ts';
import { enableTwoStep } from '../../../test/sign-in-codes.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { createApiClient, PASSWORD } from '../../../test/test-user.ts';

const server = await startSuiteServer();

async function createSignedInMember() {
  const accounts = await createAccounts(server, { password: null });
  return { ...accounts, api: await openDeviceSession(server, accounts.member) };
}

describe('a session', () => {
  test.each([
    [30 * DAY - 1, 'OK'],
    [30 * DAY, 'SIGN_IN_REQUIRED'],
  ])('idle for %i ms gives %s', async (idleMs, expected) => {
    const { api } = await createSignedInMember();

    advanceClock(server, idleMs);

    expect(await getOutcome(api.me.get())).toBe(expected);
  });

  test('in regular use ends after 90 days', async () => {
    const { api } = await createSignedInMember();
    const outcomes = [];

    for (const durationMs of [29 * DAY, 29 * DAY, 29 * DAY, 3 * DAY - 1, 1]) {
      advanceClock(server, durationMs);
      outcomes.push(await getOutcome(api.me.get()));
    }

    expect(outcomes).toEqual(['OK', 'OK', 'OK', 'OK', 'SIGN_IN_REQUIRED']);
  });

  test('cannot be used by its id without the signature', async () => {
    const { api } = await createSignedInMember();
    const [{ id }] = (await api.sessions.list()).items;

    expect(await getOutcome(createApiClient(server.url, () => `${id}.`).me.get())).toBe(
      'SIGN_IN_REQUIRED',
    );
  });

  test('ends on sign-out', async () => {
    const { api } = await createSignedInMember();

    await api.sessions.signOut();

    expect(await getOutcome(api.me.get())).toBe('SIGN_IN_REQUIRED');
  });

  test('ends at once on deactivation', async () => {
    const { api, member, admin } = await createSignedInMember();

    await admin.api.people.deactivate({ id: member.id });

    expect(await getOutcome(api.me.get())).toBe('ACCOUNT_DEACTIVATED');
  });

  test('stays ended after a reactivation', async () => {
    const { api, member, admin } = await createSignedInMember();
    await admin.api.people.deactivate({ id: member.id });

    await admin.api.people.reactivate({ id: member.id });

    expect(await getOutcome(api.me.get())).toBe('ACCOUNT_DEACTIVATED');
  });
});

describe('the device list', () => {
  test('starts with the current session', async () => {
    const { api, member } = await createSignedInMember();
    advanceClock(server, 1);
    await openDeviceSession(server, member, 'okhttp/4.12.0');

    expect((await api.sessions.list()).items).toMatchObject([
      { isCurrent: true },
      { isCurrent: false, platform: 'Android' },
    ]);
  });

  test('omits an idle session', async () => {
    const { member } = await createSignedInMember();

    advanceClock(server, 30 * DAY);

    expect((await member.api.sessions.list()).items).toMatchObject([{ isCurrent: true }]);
  });

  test('ends one other session', async () => {
    const { api, member } = await createSignedInMember();
    const [{ id }] = (await api.sessions.list()).items;

    await member.api.sessions.end({ id });

    expect(await getOutcome(api.me.get())).toBe('SIGN_IN_REQUIRED');
  });

  test('ends every session but the current one', async () => {
    const { api, member } = await createSignedInMember();
    await openDeviceSession(server, member);

    await api.sessions.endOthers();

    expect((await api.sessions.list()).totalCount).toBe(1);
  });
});

describe('the session cookie', () => {
  function signInWithCookie(user) {
    return fetch(`${server.url}/auth/password`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ identifier: user.email, password: PASSWORD, cookie: true }),
    });
  }

  async function getCookieParts() {
    const response = await signInWithCookie((await createAccounts(server)).member);
    return response.headers.get('set-cookie').split('; ');
  }

  async function signOutWithCookie(headers) {
    const [cookie] = await getCookieParts();
    return fetch(`${server.url}/auth/sign-out`, {
      method: 'POST',
      headers: { cookie, ...headers },
    });
  }

  test('replaces the token in the response body', async () => {
    const response = await signInWithCookie((await createAccounts(server)).member);

    expect(await response.json()).toEqual({ hasPassword: true });
  });

  test('is not set before two-step', async () => {
    const { member } = await createAccounts(server);
    await enableTwoStep(server, member);

    expect((await signInWithCookie(member)).headers.get('set-cookie')).toBeNull();
  });

  test('is HttpOnly and SameSite=Lax', async () => {
    expect(await getCookieParts()).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Lax']));
  });

  test('is Secure and host-only if the public URL is HTTPS', async () => {
    server.services.settings.publicUrl = 'https://standup.example.com';
    onTestFinished(() => void (server.services.settings.publicUrl = server.url));

    expect(await getCookieParts()).toEqual(
      expect.arrayContaining([expect.stringMatching(/^__Host-session=/), 'Secure']),
    );
  });

  test('is cleared by a sign-out from our own origin', async () => {
    const response = await signOutWithCookie({ origin: server.url });

    expect(response.headers.get('set-cookie')).toContain('session=; Max-Age=0');
  });

  test.each([
    ['another origin', { origin: 'https://other.example.com' }],
    ['no origin', {}],
  ])('does not authorise a write with %s', async (_label, headers) => {
    expect((await (await signOutWithCookie(headers)).json()).code).toBe('WRONG_ORIGIN');
  });

  test('does not authorise a tab that expects another user', async () => {
    const { admin } = await createAccounts(server);

    expect((await signOutWithCookie({ origin: server.url, 'x-user-id': admin.id })).status).toBe(
      401,
    );
  });
});
