import { DONE } from '@standup/contract/replies';
import { signedIn } from '../../http/implement.ts';
import { changePassword, getUserSettings } from './service.ts';
import { saveReminderSettings } from './store.ts';

export const settings = {
  get: signedIn.settings.get.handler(({ context }) => getUserSettings(context)),

  update: signedIn.settings.update.handler(async ({ context: { db, actor }, input }) => {
    await saveReminderSettings(db, actor.id, input);
    return DONE;
  }),

  changePassword: signedIn.settings.changePassword.handler(async ({ context, input }) => {
    await changePassword(context, input);
    return DONE;
  }),
};
