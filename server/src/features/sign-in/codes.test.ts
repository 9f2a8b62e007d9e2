import { MINUTE } from '@standup/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  advanceClock,
  countOutcomes,
  createAccounts,
  getOutcome,
  sendWrongPasswords,
} from '../../../test/accounts.ts';
import { getDifferentCode, getLatestCode, listMessages } from '../../../test/sign-in-codes.ts';
import { replaceSender } from '../../../test/replace-sender.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { createApiClient } from '../../../test/test-user.ts';

const server = await startSuiteServer();
const { signIn } = createApiClient(server.url);

const createMember = async () => (await createAccounts(server, { password: null })).member;
const rejectSend = () => Promise.reject(new Error('Connection refused'));

async function requestCode(identifier) {
  const { requestId } = await signIn.requestCode({ identifier });
  return { requestId, code: getLatestCode(server, identifier) };
}

describe('a one-time code', () => {
  test.each(['email', 'phone'])('sent to the %s signs the user in', async (addressField) => {
    const member = await createMember();

    const result = await signIn.verifyCode(await requestCode(member[addressField]));

    expect(result).toEqual({ token: expect.any(String), hasPassword: false });
  });

  test('is rejected if it is wrong', async () => {
    const { requestId, code } = await requestCode((await createMember()).email);

    await expect(signIn.verifyCode({ requestId, code: getDifferentCode(code) })).rejects.toThrow(
      'Code invalid or expired',
    );
  });

  test('works once, also for parallel requests', async () => {
    const input = await requestCode((await createMember()).email);

    expect(await countOutcomes(3, () => signIn.verifyCode(input))).toEqual({
      OK: 1,
      INVALID_CODE: 2,
    });
  });

  test.each([
    [10 * MINUTE - 1, 'OK'],
    [10 * MINUTE, 'INVALID_CODE'],
  ])('after %i ms gives %s', async (ageMs, expected) => {
    const input = await requestCode((await createMember()).email);

    advanceClock(server, ageMs);

    expect(await getOutcome(signIn.verifyCode(input))).toBe(expected);
  });

  test('is replaced by a newer one on either channel', async () => {
    const member = await createMember();
    const older = await requestCode(member.email);

    const newer = await requestCode(member.phone);

    expect(await getOutcome(signIn.verifyCode(older))).toBe('INVALID_CODE');
    expect(await getOutcome(signIn.verifyCode(newer))).toBe('OK');
  });

  test('stops working on deactivation', async () => {
    const { member, admin } = await createAccounts(server);
    const input = await requestCode(member.email);

    await admin.api.people.deactivate({ id: member.id });

    expect(await getOutcome(signIn.verifyCode(input))).toBe('INVALID_CODE');
  });

  test('is not sent to a locked account', async () => {
    const member = await createMember();
    await sendWrongPasswords(server, member, 5);

    expect(await getOutcome(requestCode(member.email))).toBe('ACCOUNT_LOCKED');
    expect(listMessages(server, member.email)).toEqual([]);
  });

  test('uses the configured SMS text', async () => {
    const member = await createMember();
    server.services.settings.smsCodeText = 'Acme OTP: {code}';
    onTestFinished(() => void (server.services.settings.smsCodeText = null));

    const { code } = await requestCode(member.phone);

    expect(listMessages(server, member.phone)[0].text).toBe(`Acme OTP: ${code}`);
  });
});

describe('the send limit', () => {
  test.each([
    [MINUTE - 1, 'TOO_MANY_CODES'],
    [MINUTE, 'OK'],
  ])('a second send after %i ms gives %s', async (delayMs, expected) => {
    const member = await createMember();
    await requestCode(member.email);

    advanceClock(server, delayMs);

    expect(await getOutcome(requestCode(member.email))).toBe(expected);
  });

  test('a sixth send waits until the first is an hour old', async () => {
    const member = await createMember();
    for (let index = 0; index < 5; index++) {
      await requestCode(member.email);
      advanceClock(server, MINUTE);
    }

    await expect(requestCode(member.email)).rejects.toThrow(
      'Wait 55 minutes before asking for another code.',
    );
  });

  test('parallel requests send one message', async () => {
    const member = await createMember();

    await countOutcomes(10, () => signIn.requestCode({ identifier: member.email }));

    expect(listMessages(server, member.email)).toHaveLength(1);
  });
});

describe('a failed send', () => {
  test('names the other channel', async () => {
    const member = await createMember();
    replaceSender(server, { sendEmail: rejectSend });

    await expect(requestCode(member.email)).rejects.toMatchObject({
      code: 'SEND_FAILED',
      data: { otherChannel: 'sms' },
    });
  });

  test('does not count towards the send limit', async () => {
    const member = await createMember();
    const restoreSender = replaceSender(server, { sendEmail: rejectSend });
    await getOutcome(requestCode(member.email));

    restoreSender();

    expect(await getOutcome(requestCode(member.email))).toBe('OK');
  });

  test('leaves the previous code valid', async () => {
    const member = await createMember();
    const input = await requestCode(member.phone);
    replaceSender(server, { sendEmail: rejectSend });

    await getOutcome(requestCode(member.email));

    expect(await getOutcome(signIn.verifyCode(input))).toBe('OK');
  });
});

describe('channels', () => {
  test('an e-mail identifier can ask for SMS', async () => {
    const member = await createMember();

    await signIn.requestCode({ identifier: member.email, channel: 'sms' });

    expect(listMessages(server, member.phone)).toHaveLength(1);
  });

  test('only configured channels are listed', async () => {
    replaceSender(server, { sendSms: undefined });

    expect(await signIn.listChannels()).toEqual({ channels: ['email'] });
  });

  test('a phone identifier gets an e-mail if SMS is not configured', async () => {
    const member = await createMember();
    replaceSender(server, { sendSms: undefined });

    expect(await signIn.requestCode({ identifier: member.phone })).toMatchObject({
      channel: 'email',
      otherChannel: null,
    });
  });

  test('a server without channels rejects the request', async () => {
    const member = await createMember();
    replaceSender(server, { sendEmail: undefined, sendSms: undefined });

    expect(await getOutcome(requestCode(member.email))).toBe('NO_CHANNEL');
  });
});

test('blocked sends hold no database connection and no lock', async () => {
  // More users than the pool has connections.
  const keys = Array.from({ length: 12 }, (_, index) => `user${index}`);
  const users = await server.createOrganisation(Object.fromEntries(keys.map((key) => [key, {}])));
  const sendResolvers = [];
  replaceSender(server, { sendEmail: () => new Promise((resolve) => sendResolvers.push(resolve)) });
  const requests = keys.map((key) => signIn.requestCode({ identifier: users[key].email }));
  await expect.poll(() => sendResolvers.length, { timeout: MINUTE }).toBe(keys.length);

  const outcomes = await sendWrongPasswords(server, users.user0, 1);
  sendResolvers.forEach((resolve) => resolve());
  await Promise.all(requests);

  expect(outcomes).toEqual({ WRONG_PASSWORD: 1 });
});
