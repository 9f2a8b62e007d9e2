import { signedIn } from '../../http/implement.ts';
import { editUpdate, postUpdate } from './posting-service.ts';
import { getUpdate, markRead } from './service.ts';

export const updates = {
  post: signedIn.updates.post.handler(({ context, input }) => postUpdate(context, input)),
  get: signedIn.updates.get.handler(({ context, input }) => getUpdate(context, input.id)),
  edit: signedIn.updates.edit.handler(({ context, input }) => editUpdate(context, input)),
  markRead: signedIn.updates.markRead.handler(({ context, input }) =>
    markRead(context, input.id, input.revision),
  ),
};
