import { DONE } from '@standup/contract/replies';
import { signedIn } from '../../http/implement.ts';
import { once } from '../replays/service.ts';
import { tickFocusItem } from './service.ts';

export const focus = {
  tick: signedIn.focus.tick.handler(({ context, input }) =>
    once(context, { action: 'focus.tick', writeId: input.writeId }, async (scope) => {
      await tickFocusItem(scope, input);
      return DONE;
    }),
  ),
};
