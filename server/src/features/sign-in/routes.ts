import { anyone } from '../../http/implement.ts';
import { listConfiguredChannels } from './channels.ts';
import {
  getSetupLinkAccount,
  requestSignInCode,
  signInWithCode,
  signInWithPassword,
  signInWithSetupLink,
  signInWithTwoStep,
} from './service.ts';

export const signIn = {
  listChannels: anyone.signIn.listChannels.handler(({ context }) => ({
    channels: listConfiguredChannels(context.codeSender),
  })),

  password: anyone.signIn.password.handler(({ context, input }) =>
    signInWithPassword(context, input),
  ),

  requestCode: anyone.signIn.requestCode.handler(({ context, input }) =>
    requestSignInCode(context, input),
  ),

  verifyCode: anyone.signIn.verifyCode.handler(({ context, input }) =>
    signInWithCode(context, input),
  ),

  verifyTwoStep: anyone.signIn.verifyTwoStep.handler(({ context, input }) =>
    signInWithTwoStep(context, input),
  ),

  checkSetupLink: anyone.signIn.checkSetupLink.handler(async ({ context, input }) => {
    const { name, organisationName } = await getSetupLinkAccount(context, input.token);
    return { name, organisationName };
  }),

  redeemSetupLink: anyone.signIn.redeemSetupLink.handler(({ context, input }) =>
    signInWithSetupLink(context, input),
  ),
};
