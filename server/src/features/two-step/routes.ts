import { DONE } from '@standup/contract/replies';
import { signedIn } from '../../http/implement.ts';
import {
  confirmEnrolment,
  disableTwoStep,
  replaceRecoveryCodes,
  startEnrolment,
} from './service.ts';

export const twoStep = {
  start: signedIn.twoStep.start.handler(({ context }) => startEnrolment(context)),

  confirm: signedIn.twoStep.confirm.handler(({ context, input }) =>
    confirmEnrolment(context, input.code),
  ),

  disable: signedIn.twoStep.disable.handler(async ({ context, input }) => {
    await disableTwoStep(context, input.code);
    return DONE;
  }),

  replaceRecoveryCodes: signedIn.twoStep.replaceRecoveryCodes.handler(({ context, input }) =>
    replaceRecoveryCodes(context, input.code),
  ),
};
