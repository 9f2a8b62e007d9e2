import { MINUTE } from '@standup/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { devSettings } from '../../../dev/settings.ts';
import {
  advanceClock,
  countOutcomes,
  createAccounts,
  getOutcome,
  sendWrongPasswords,
} from '../../../test/accounts.ts';
import { getDifferentCode, getLatestCode } from '../../../test/sign-in-codes.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { createApiClient, PASSWORD } from '../../../test/test-user.ts';

const UNKNOWN_USER = { email: 'nobody@example.com' };

const server = await startSuiteServer({
  settings: { ...devSettings(''), trustedProxies: ['127.0.0.1'] },
});
const { signIn } = createApiClient(server.url);

beforeEach(() => server.db.deleteFrom('unknown_account_responses').execute());

test('one IP address is told of 20 unknown accounts, also in parallel', async () => {
  expect(await sendWrongPasswords(server, UNKNOWN_USER, 25)).toEqual({
    NO_ACCOUNT: 20,
    SIGN_IN_FAILED: 5,
  });
});

describe('for a throttled IP address', () => {
  let member;
  beforeEach(async () => {
    ({ member } = await createAccounts(server, { phone: null }));
    await countOutcomes(20, () => signIn.requestCode({ identifier: UNKNOWN_USER.email }));
  });

  test('a wrong password and a lock give the same error as an unknown account', async () => {
    expect(await sendWrongPasswords(server, member, 6)).toEqual({ SIGN_IN_FAILED: 6 });
  });

  test('code requests get the same response for known and unknown accounts', async () => {
    const expected = { requestId: expect.any(String), channel: 'email', otherChannel: 'sms' };

    expect(await signIn.requestCode({ identifier: UNKNOWN_USER.email })).toEqual(expected);
    expect(await signIn.requestCode({ identifier: member.email })).toEqual(expected);
  });

  test('the send limit does not reveal an account', async () => {
    expect(await countOutcomes(2, () => signIn.requestCode({ identifier: member.email }))).toEqual({
      OK: 2,
    });
  });

  test('wrong codes do not reveal a lock', async () => {
    const { requestId } = await signIn.requestCode({ identifier: member.email });
    const code = getDifferentCode(getLatestCode(server, member.email));

    expect(await countOutcomes(6, () => signIn.verifyCode({ requestId, code }))).toEqual({
      INVALID_CODE: 6,
    });
  });

  test('the right password still signs in', async () => {
    expect(
      await getOutcome(signIn.password({ identifier: member.email, password: PASSWORD })),
    ).toBe('OK');
  });

  test('the right code still signs in', async () => {
    const { requestId } = await signIn.requestCode({ identifier: member.email });
    const code = getLatestCode(server, member.email);

    expect(await getOutcome(signIn.verifyCode({ requestId, code }))).toBe('OK');
  });

  test('the throttle ends after 15 minutes', async () => {
    advanceClock(server, 15 * MINUTE);

    expect(await sendWrongPasswords(server, UNKNOWN_USER, 1)).toEqual({ NO_ACCOUNT: 1 });
  });

  test('another client behind the same trusted proxy is not throttled', async () => {
    const response = await fetch(`${server.url}/auth/password`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': '192.0.2.7' },
      body: JSON.stringify({ identifier: UNKNOWN_USER.email, password: 'wrong' }),
    });

    expect((await response.json()).code).toBe('NO_ACCOUNT');
  });
});
