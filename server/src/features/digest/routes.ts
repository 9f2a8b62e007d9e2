import { DONE } from '@standup/contract/replies';
import { signedIn } from '../../http/implement.ts';
import {
  getDigestSettings,
  removeWebhook,
  sendTestMessage,
  setWebhook,
  updateDigestSettings,
} from './settings-service.ts';

export const digest = {
  get: signedIn.digest.get.handler(({ context, input }) => getDigestSettings(context, input.id)),

  update: signedIn.digest.update.handler(async ({ context, input: { id, ...changes } }) => {
    await updateDigestSettings(context, id, changes);
    return DONE;
  }),

  setWebhook: signedIn.digest.setWebhook.handler(async ({ context, input }) => {
    await setWebhook(context, input.id, input.url);
    return DONE;
  }),

  removeWebhook: signedIn.digest.removeWebhook.handler(async ({ context, input }) => {
    await removeWebhook(context, input.id);
    return DONE;
  }),

  sendTest: signedIn.digest.sendTest.handler(async ({ context, input }) => {
    await sendTestMessage(context, input.id, input.channel);
    return DONE;
  }),
};
