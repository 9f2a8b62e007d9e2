import { describe, expect, test, vi } from 'vitest';
import {
  countOutcomes,
  createAccounts,
  getOutcome,
  sendWrongPasswords,
} from '../../../test/accounts.ts';
import { enableTwoStep, getDifferentCode, getLatestCode } from '../../../test/sign-in-codes.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { createApiClient, PASSWORD } from '../../../test/test-user.ts';
import { createWrongPasswordError } from './errors.ts';
import { runAttempt } from './lock.ts';

const server = await startSuiteServer();
const { signIn } = createApiClient(server.url);

const signInAs = (user) => signIn.password({ identifier: user.email, password: PASSWORD });

describe('password sign-in', () => {
  test('returns a token for that user', async () => {
    const { member } = await createAccounts(server);

    const { token } = await signInAs(member);

    expect((await createApiClient(server.url, () => token).me.get()).id).toBe(member.id);
  });

  test('rejects a wrong password', async () => {
    const { member } = await createAccounts(server);

    expect(await sendWrongPasswords(server, member, 1)).toEqual({ WRONG_PASSWORD: 1 });
  });

  test('rejects any password for a user who has none', async () => {
    const { admin } = await createAccounts(server);

    expect(await getOutcome(signInAs(admin))).toBe('WRONG_PASSWORD');
  });

  test('explains an unknown address', async () => {
    await expect(signInAs({ email: 'nobody@example.com' })).rejects.toThrow(
      'No account for this address. Ask your organisation admin.',
    );
  });

  test('treats a deactivated account as unknown', async () => {
    const { member, admin } = await createAccounts(server);
    await admin.api.people.deactivate({ id: member.id });

    expect(await getOutcome(signInAs(member))).toBe('NO_ACCOUNT');
  });

  test('accepts the e-mail address in any letter case', async () => {
    const { member } = await createAccounts(server);

    expect(await getOutcome(signInAs({ email: ` ${member.email.toUpperCase()} ` }))).toBe('OK');
  });

  test.each([
    ['+447400900001', '+44 7400 900001'],
    ['+447400900002', '07400 900002'],
    ['+447400900003', '0044 7400-900-003'],
    ['+12025550104', '(202) 555-0104'],
  ])('accepts the phone number %s typed as %s', async (phone, identifier) => {
    await createAccounts(server, { phone });

    expect(await getOutcome(signIn.password({ identifier, password: PASSWORD }))).toBe('OK');
  });

  test('accepts a password whose accents are composed differently', async () => {
    const password = 'crème brûlée à deux';
    const { member } = await createAccounts(server, { password: password.normalize('NFC') });

    const request = signIn.password({
      identifier: member.email,
      password: password.normalize('NFD'),
    });

    expect(await getOutcome(request)).toBe('OK');
  });
});

describe('the lock', () => {
  async function createMemberLockedAt0910() {
    const { member } = await createAccounts(server);
    await server.setTime('2027-01-11T09:10:00Z');
    await sendWrongPasswords(server, member, 5);
    return member;
  }

  test.each([
    ['09:24:59', 'ACCOUNT_LOCKED'],
    ['09:25:00', 'OK'],
  ])(
    'after a fifth failure at 09:10:00, the right password at %s gives %s',
    async (time, expected) => {
      const member = await createMemberLockedAt0910();

      await server.setTime(`2027-01-11T${time}Z`);

      expect(await getOutcome(signInAs(member))).toBe(expected);
    },
  );

  test('is not extended by attempts during it', async () => {
    const member = await createMemberLockedAt0910();
    await server.setTime('2027-01-11T09:20:00Z');

    await sendWrongPasswords(server, member, 5);

    await expect(signInAs(member)).rejects.toMatchObject({
      message: 'Too many failed attempts. Sign-in is locked for 5 minutes.',
      data: { until: '2027-01-11T09:25:00.000Z' },
    });
  });

  test('restarts the count when it ends', async () => {
    const member = await createMemberLockedAt0910();
    await server.setTime('2027-01-11T09:25:00Z');

    expect(await sendWrongPasswords(server, member, 5)).toEqual({
      WRONG_PASSWORD: 4,
      ACCOUNT_LOCKED: 1,
    });
  });

  test('restarts the count after a completed sign-in', async () => {
    const { member } = await createAccounts(server);
    await sendWrongPasswords(server, member, 4);

    await signInAs(member);

    expect(await sendWrongPasswords(server, member, 4)).toEqual({ WRONG_PASSWORD: 4 });
  });

  test('keeps the count after a right password that still needs two-step', async () => {
    const { member } = await createAccounts(server);
    await enableTwoStep(server, member);
    await sendWrongPasswords(server, member, 4);

    await signInAs(member);

    expect(await sendWrongPasswords(server, member, 1)).toEqual({ ACCOUNT_LOCKED: 1 });
  });

  test('adds up failures across all methods', async () => {
    const { member } = await createAccounts(server);
    await enableTwoStep(server, member);
    const { challenge } = await signInAs(member);
    const { requestId } = await signIn.requestCode({ identifier: member.phone });
    const wrongCode = getDifferentCode(getLatestCode(server, member.phone));

    await sendWrongPasswords(server, member, 1);
    await getOutcome(signIn.verifyCode({ requestId, code: wrongCode }));
    await getOutcome(signIn.verifyTwoStep({ challenge, code: 'wrong' }));
    await getOutcome(member.api.sessions.provePassword({ password: 'wrong' }));
    await getOutcome(member.api.twoStep.disable({ code: 'wrong' }));

    expect(await getOutcome(signInAs(member))).toBe('ACCOUNT_LOCKED');
  });

  test('leaves signed-in devices signed in', async () => {
    const { member } = await createAccounts(server);
    const { token } = await signInAs(member);

    await sendWrongPasswords(server, member, 5);

    expect(await getOutcome(createApiClient(server.url, () => token).me.get())).toBe('OK');
  });

  test('fifty parallel attempts get five checks', async () => {
    const { member } = await createAccounts(server);
    const verifySecret = vi.fn(async () => false);
    const attempt = {
      userId: member.id,
      verifySecret,
      createError: createWrongPasswordError,
      onVerified: vi.fn(),
    };

    await countOutcomes(50, () => runAttempt(server.createScope(), attempt));

    expect(verifySecret).toHaveBeenCalledTimes(5);
  });

  test('fifty parallel wrong passwords lock the account at the fifth', async () => {
    const { member } = await createAccounts(server);

    expect(await sendWrongPasswords(server, member, 50)).toEqual({
      WRONG_PASSWORD: 4,
      ACCOUNT_LOCKED: 46,
    });
  });
});
