import { DONE } from '@standup/contract/replies';
import { signedIn } from '../../http/implement.ts';
import {
  endUserSessions,
  getAccessState,
  issueSetupLink,
  resendInvitation,
  resetTwoStep,
  unlockAccount,
} from './service.ts';

export const invitations = {
  getAccess: signedIn.invitations.getAccess.handler(({ context, input }) =>
    getAccessState(context, input.id),
  ),

  resend: signedIn.invitations.resend.handler(async ({ context, input }) => {
    await resendInvitation(context, input.id);
    return DONE;
  }),

  issueSetupLink: signedIn.invitations.issueSetupLink.handler(({ context, input }) =>
    issueSetupLink(context, input.id),
  ),

  unlock: signedIn.invitations.unlock.handler(async ({ context, input }) => {
    await unlockAccount(context, input.id);
    return DONE;
  }),

  resetTwoStep: signedIn.invitations.resetTwoStep.handler(async ({ context, input }) => {
    await resetTwoStep(context, input.id);
    return DONE;
  }),

  endSessions: signedIn.invitations.endSessions.handler(async ({ context, input }) => {
    await endUserSessions(context, input.id);
    return DONE;
  }),
};
