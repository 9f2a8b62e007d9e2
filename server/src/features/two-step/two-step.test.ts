import { parseSetupLink } from '@standup/domain/setup-link';
import { MINUTE } from '@standup/domain/time';
import { describe, expect, onTestFinished, test } from 'vitest';
import { advanceClock, countOutcomes, createAccounts, getOutcome } from '../../../test/accounts.ts';
import { enableTwoStep, generateTotpCode, getLatestCode } from '../../../test/sign-in-codes.ts';
import { startSuiteServer } from '../../../test/suite-server.ts';
import { createApiClient, PASSWORD } from '../../../test/test-user.ts';

const server = await startSuiteServer();
const { signIn } = createApiClient(server.url);
const CHALLENGE_ONLY = { challenge: expect.any(String) };

const sendPassword = (user) => signIn.password({ identifier: user.email, password: PASSWORD });

async function createTwoStepAccounts() {
  const accounts = await createAccounts(server);
  return { ...accounts, ...(await enableTwoStep(server, accounts.member)) };
}

async function signInWithTwoStep(user, code) {
  const { challenge } = await sendPassword(user);
  return signIn.verifyTwoStep({ challenge, code });
}

describe('no first factor skips two-step:', () => {
  test('a password', async () => {
    const { member } = await createTwoStepAccounts();

    expect(await sendPassword(member)).toEqual(CHALLENGE_ONLY);
  });

  test.each(['email', 'phone'])('a code sent to the %s', async (addressField) => {
    const identifier = (await createTwoStepAccounts()).member[addressField];
    const { requestId } = await signIn.requestCode({ identifier });

    expect(await signIn.verifyCode({ requestId, code: getLatestCode(server, identifier) })).toEqual(
      CHALLENGE_ONLY,
    );
  });

  test('a setup link', async () => {
    const { member, admin } = await createTwoStepAccounts();
    const { url } = await admin.api.invitations.issueSetupLink({ id: member.id });

    expect(await signIn.redeemSetupLink(parseSetupLink(url))).toEqual(CHALLENGE_ONLY);
  });
});

describe('a challenge', () => {
  test('is not a session token', async () => {
    const { challenge } = await sendPassword((await createTwoStepAccounts()).member);

    expect(await getOutcome(createApiClient(server.url, () => challenge).me.get())).toBe(
      'SIGN_IN_REQUIRED',
    );
  });

  test('is not a setup link', async () => {
    const { challenge } = await sendPassword((await createTwoStepAccounts()).member);

    expect(await getOutcome(signIn.redeemSetupLink({ token: challenge }))).toBe(
      'INVALID_SETUP_LINK',
    );
  });

  test('survives a wrong code', async () => {
    const { member, key } = await createTwoStepAccounts();
    const { challenge } = await sendPassword(member);
    await getOutcome(signIn.verifyTwoStep({ challenge, code: 'wrong' }));

    const { token } = await signIn.verifyTwoStep({
      challenge,
      code: generateTotpCode(server, key),
    });

    expect((await createApiClient(server.url, () => token).me.get()).id).toBe(member.id);
  });

  test('completes one sign-in', async () => {
    const { member, recoveryCodes } = await createTwoStepAccounts();
    const { challenge } = await sendPassword(member);

    const outcomes = await countOutcomes(2, () =>
      signIn.verifyTwoStep({ challenge, code: recoveryCodes.pop() }),
    );

    expect(outcomes).toEqual({ OK: 1, CHALLENGE_EXPIRED: 1 });
  });

  test('expires after 10 minutes', async () => {
    const { member, recoveryCodes } = await createTwoStepAccounts();
    const { challenge } = await sendPassword(member);

    advanceClock(server, 10 * MINUTE);

    expect(await getOutcome(signIn.verifyTwoStep({ challenge, code: recoveryCodes[0] }))).toBe(
      'CHALLENGE_EXPIRED',
    );
  });
});

test('a TOTP code works once, also for parallel sign-ins', async () => {
  const { member, key } = await createTwoStepAccounts();
  const code = generateTotpCode(server, key);

  expect(await countOutcomes(3, () => signInWithTwoStep(member, code))).toEqual({
    OK: 1,
    INVALID_CODE: 2,
  });
});

test('a changed server secret gives an error that asks for a reset', async () => {
  const { member, key } = await createTwoStepAccounts();
  const { settings } = server.services;
  const originalSecret = settings.secret;
  onTestFinished(() => void (settings.secret = originalSecret));

  settings.secret = 'another secret of at least 32 characters';

  expect(await getOutcome(signInWithTwoStep(member, generateTotpCode(server, key)))).toBe(
    'TWO_STEP_UNREADABLE',
  );
});

describe('enrolment', () => {
  test('leaves two-step off until a right code confirms it', async () => {
    const { member } = await createAccounts(server);
    const { key } = await member.api.twoStep.start();

    await getOutcome(member.api.twoStep.confirm({ code: generateTotpCode(server, key, 5) }));

    expect(await sendPassword(member)).toHaveProperty('token');
  });

  test('uses up the confirming code', async () => {
    const { member } = await createAccounts(server);
    const code = generateTotpCode(server, (await member.api.twoStep.start()).key);

    await member.api.twoStep.confirm({ code });

    expect(await getOutcome(signInWithTwoStep(member, code))).toBe('INVALID_CODE');
  });

  test('needs fresh proof', async () => {
    const { member } = await createAccounts(server);
    await member.getToken();

    advanceClock(server, 10 * MINUTE);

    expect(await getOutcome(member.api.twoStep.start())).toBe('PROOF_REQUIRED');
  });

  test('cannot replace an enabled secret', async () => {
    const { member } = await createTwoStepAccounts();

    expect(await getOutcome(member.api.twoStep.start())).toBe('TWO_STEP_ALREADY_ON');
  });
});

describe('recovery codes', () => {
  test('are ten distinct codes', async () => {
    expect(new Set((await createTwoStepAccounts()).recoveryCodes).size).toBe(10);
  });

  test('work once each', async () => {
    const { member, recoveryCodes } = await createTwoStepAccounts();

    expect(await countOutcomes(2, () => signInWithTwoStep(member, recoveryCodes[0]))).toEqual({
      OK: 1,
      INVALID_CODE: 1,
    });
  });

  test('are accepted in capitals and with spaces', async () => {
    const { member, recoveryCodes } = await createTwoStepAccounts();
    const code = recoveryCodes[0].toUpperCase().replaceAll('-', ' ');

    expect(await getOutcome(signInWithTwoStep(member, code))).toBe('OK');
  });

  test('stop working when they are replaced', async () => {
    const { member, recoveryCodes } = await createTwoStepAccounts();

    await member.api.twoStep.replaceRecoveryCodes({ code: recoveryCodes[0] });

    expect(await getOutcome(signInWithTwoStep(member, recoveryCodes[1]))).toBe('INVALID_CODE');
  });
});

describe('turning two-step off', () => {
  test('fails with a wrong code', async () => {
    const { member } = await createTwoStepAccounts();

    await getOutcome(member.api.twoStep.disable({ code: 'wrong' }));

    expect(await sendPassword(member)).toEqual(CHALLENGE_ONLY);
  });

  test('succeeds with a right code', async () => {
    const { member, key } = await createTwoStepAccounts();

    await member.api.twoStep.disable({ code: generateTotpCode(server, key) });

    expect(await sendPassword(member)).toHaveProperty('token');
  });
});
