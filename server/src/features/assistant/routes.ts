import { DONE } from '@standup/contract/replies';
import { signedIn } from '../../http/implement.ts';
import { askQuestion, listMessages } from './service.ts';
import { deleteMessages } from './store.ts';

export const assistant = {
  ask: signedIn.assistant.ask.handler(({ context, input }) => askQuestion(context, input)),
  list: signedIn.assistant.list.handler(({ context, input }) =>
    listMessages(context, input.before),
  ),
  clear: signedIn.assistant.clear.handler(async ({ context: { db, actor } }) => {
    await deleteMessages(db, actor.id);
    return DONE;
  }),
};
