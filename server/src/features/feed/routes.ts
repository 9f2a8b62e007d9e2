import { DONE } from '@standup/contract/replies';
import { signedIn } from '../../http/implement.ts';
import { getFeed, updateSharing } from './service.ts';

export const feed = {
  get: signedIn.feed.get.handler(({ context, input }) => getFeed(context, input.id, input.date)),

  setSharing: signedIn.feed.setSharing.handler(async ({ context, input }) => {
    await updateSharing(context, input.id, input.shares);
    return DONE;
  }),
};
