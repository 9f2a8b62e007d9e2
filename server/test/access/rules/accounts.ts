import { HOUR } from '@standup/domain/time';
import { setPassword } from '../../../src/features/sign-in/passwords.ts';
import { createToken } from '../../../src/features/sign-in/tokens.ts';
import { removeTwoStep } from '../../../src/features/two-step/service.ts';
import { advanceClock } from '../../accounts.ts';
import { enableTwoStep, generateTotpCode, getLatestCode } from '../../sign-in-codes.ts';
import { PASSWORD } from '../../test-user.ts';
import { type AccessRules, ANYONE, SIGNED_IN } from '../fixture.ts';

const getOwnerId = ({ owner }) => ({ id: owner.id });

async function getPasswordInput({ server }, caller) {
  await setPassword(server.createScope(), caller.id, PASSWORD);
  return { identifier: caller.email, password: PASSWORD };
}

function getCodeRequestInput({ server }, caller) {
  advanceClock(server, HOUR);
  return { identifier: caller.email };
}

async function getCodeInput(fixture, caller) {
  const { requestId } = await caller.api.signIn.requestCode(getCodeRequestInput(fixture, caller));
  return { requestId, code: getLatestCode(fixture.server, caller.email) };
}

async function getSetupLinkInput({ server }, caller) {
  return { token: await createToken(server.createScope(), 'setup_link', caller.id) };
}

async function getTwoStepCodeInput({ server }, user) {
  await removeTwoStep(server.createScope(), user.id);
  const { key } = await enableTwoStep(server, user);
  return { code: generateTotpCode(server, key) };
}

export const rules: AccessRules = {
  'signIn.listChannels': { allowed: ANYONE },
  'signIn.password': { allowed: ANYONE, getInput: getPasswordInput },
  'signIn.requestCode': { allowed: ANYONE, getInput: getCodeRequestInput },
  'signIn.verifyCode': { allowed: ANYONE, getInput: getCodeInput },
  'signIn.verifyTwoStep': {
    allowed: ANYONE,
    getInput: async (fixture, caller) => ({
      ...(await getTwoStepCodeInput(fixture, caller)),
      challenge: await createToken(fixture.server.createScope(), 'challenge', caller.id),
    }),
  },
  'signIn.checkSetupLink': { allowed: ANYONE, getInput: getSetupLinkInput },
  'signIn.redeemSetupLink': { allowed: ANYONE, getInput: getSetupLinkInput },

  'sessions.signOut': { allowed: SIGNED_IN },
  'sessions.list': { allowed: SIGNED_IN },
  'sessions.end': {
    allowed: ['owner'],
    getInput: async ({ owner }) => ({ id: (await owner.api.sessions.list()).items[0].id }),
  },
  'sessions.endOthers': { allowed: SIGNED_IN },
  'sessions.provePassword': { allowed: SIGNED_IN, getInput: getPasswordInput },
  'sessions.requestProofCode': { allowed: SIGNED_IN },
  'sessions.proveCode': { allowed: SIGNED_IN, getInput: getCodeInput },

  'twoStep.start': { allowed: SIGNED_IN },
  'twoStep.confirm': {
    allowed: SIGNED_IN,
    async getInput({ server }, caller) {
      const { key } = await caller.api.twoStep.start();
      return { code: generateTotpCode(server, key) };
    },
  },
  'twoStep.disable': { allowed: SIGNED_IN, getInput: getTwoStepCodeInput },
  'twoStep.replaceRecoveryCodes': { allowed: SIGNED_IN, getInput: getTwoStepCodeInput },

  'settings.get': { allowed: SIGNED_IN },
  'settings.update': { allowed: SIGNED_IN, getInput: () => ({ reminderTime: '08:45' }) },
  'settings.changePassword': { allowed: SIGNED_IN, getInput: () => ({ password: PASSWORD }) },

  'invitations.getAccess': { allowed: ['admin'], getInput: getOwnerId },
  'invitations.resend': { allowed: ['admin'], getInput: getOwnerId },
  'invitations.issueSetupLink': { allowed: ['admin'], getInput: getOwnerId },
  'invitations.unlock': { allowed: ['admin'], getInput: getOwnerId },
  'invitations.endSessions': { allowed: ['admin'], getInput: getOwnerId },
  'invitations.resetTwoStep': {
    allowed: ['admin'],
    async getInput(fixture) {
      await getTwoStepCodeInput(fixture, fixture.owner);
      return getOwnerId(fixture);
    },
  },
};
