import { MINUTE } from '@standup/domain/time';
import { describe, expect, test } from 'vitest';
import {
  advanceClock,
  createAccounts,
  getOutcome,
  openDeviceSession,
} from '../../../test/accounts.ts';
import { enableTwoStep, getLatestCode, listMessages } from '../../../test/sign-in-codes.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { createApiClient, PASSWORD } from '../../../test/test-user.ts';

const NEW_PASSWORD = 'seven otters on a raft';

const server = await startSuiteServer();
const { signIn } = createApiClient(server.url);

const createMember = async () => (await createAccounts(server)).member;
const changePassword = (user, fields = {}) =>
  user.api.settings.changePassword({ password: NEW_PASSWORD, ...fields });
const sendPassword = (user, password) => signIn.password({ identifier: user.email, password });

describe('reminder settings', () => {
  test('default to the shift start and no e-mail', async () => {
    expect(await (await createMember()).api.settings.get()).toMatchObject({
      reminderTime: null,
      remindByEmail: false,
    });
  });

  test("a new time reaches Home's schedule", async () => {
    const member = await createMember();
    await server.setTime('2027-01-11T07:00:00Z');

    await member.api.settings.update({ reminderTime: '08:45' });

    expect((await member.api.home.get()).schedule[0].remindAt).toBe('2027-01-11T08:45:00.000Z');
  });

  test.each([
    [{}, { reminderTime: '08:45', remindByEmail: true }],
    [{ reminderTime: null }, { reminderTime: null, remindByEmail: true }],
    [{ remindByEmail: false }, { reminderTime: '08:45', remindByEmail: false }],
  ])('the update %j changes only its own fields', async (update, expected) => {
    const { api } = await createMember();
    await api.settings.update({ reminderTime: '08:45', remindByEmail: true });

    await api.settings.update(update);

    expect(await api.settings.get()).toMatchObject(expected);
  });
});

describe('a new password', () => {
  test.each([
    ['12 characters', 'otter raft 7'],
    ['128 emoji', '🦦'.repeat(128)],
  ])('can have %s', async (_label, password) => {
    const member = await createMember();

    await changePassword(member, { password });

    expect(await getOutcome(sendPassword(member, password))).toBe('OK');
  });

  test.each([11, 129])('cannot have %i characters', async (length) => {
    await expect(
      changePassword(await createMember(), { password: '🦦'.repeat(length) }),
    ).rejects.toThrow('Use 12 to 128 characters');
  });

  test.each(['1qaz2wsx3edc', 'LeaveMeAlone', 'Password12345!'])(
    'cannot be %s',
    async (password) => {
      await expect(changePassword(await createMember(), { password })).rejects.toThrow(
        'too common',
      );
    },
  );
});

describe('changing the password', () => {
  test('invalidates the old one', async () => {
    const member = await createMember();

    await changePassword(member);

    expect(await getOutcome(sendPassword(member, PASSWORD))).toBe('WRONG_PASSWORD');
  });

  test.each([
    [undefined, 'SIGN_IN_REQUIRED'],
    [false, 'OK'],
  ])(
    'with endOtherSessions %s leaves another session at %s',
    async (endOtherSessions, expected) => {
      const member = await createMember();
      const otherDevice = await openDeviceSession(server, member);

      await changePassword(member, { endOtherSessions });

      expect(await getOutcome(otherDevice.me.get())).toBe(expected);
    },
  );

  test('revokes a challenge that the old password obtained', async () => {
    const member = await createMember();
    const { recoveryCodes } = await enableTwoStep(server, member);
    const { challenge } = await sendPassword(member, PASSWORD);

    await changePassword(member);

    expect(await getOutcome(signIn.verifyTwoStep({ challenge, code: recoveryCodes[0] }))).toBe(
      'CHALLENGE_EXPIRED',
    );
  });

  test('sends the user a notice', async () => {
    const member = await createMember();

    await changePassword(member);
    await server.runJobs();

    expect(listMessages(server, member.email)).toMatchObject([
      { subject: 'Your Standup password was changed' },
    ]);
  });
});

describe('ten minutes after sign-in, a password change', () => {
  async function createMemberWithExpiredProof() {
    const member = await createMember();
    await member.getToken();
    advanceClock(server, 10 * MINUTE);
    return member;
  }

  async function requestProofCode(user) {
    const { requestId } = await user.api.sessions.requestProofCode({});
    return { requestId, code: getLatestCode(server, user.email) };
  }

  test('needs fresh proof', async () => {
    expect(await getOutcome(changePassword(await createMemberWithExpiredProof()))).toBe(
      'PROOF_REQUIRED',
    );
  });

  test('accepts the current password as proof', async () => {
    const member = await createMemberWithExpiredProof();

    await member.api.sessions.provePassword({ password: PASSWORD });

    expect(await getOutcome(changePassword(member))).toBe('OK');
  });

  test('accepts a one-time code as proof', async () => {
    const member = await createMemberWithExpiredProof();

    await member.api.sessions.proveCode(await requestProofCode(member));

    expect(await getOutcome(changePassword(member))).toBe('OK');
  });

  test("does not accept another user's code", async () => {
    const otherUser = await createMember();
    const member = await createMemberWithExpiredProof();

    await getOutcome(member.api.sessions.proveCode(await requestProofCode(otherUser)));

    expect(await getOutcome(changePassword(member))).toBe('PROOF_REQUIRED');
  });

  test('does not accept proof given on another session', async () => {
    const member = await createMemberWithExpiredProof();
    const otherDevice = await openDeviceSession(server, member);

    await otherDevice.sessions.provePassword({ password: PASSWORD });

    expect(await getOutcome(changePassword(member))).toBe('PROOF_REQUIRED');
  });
});
