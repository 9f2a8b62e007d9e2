import { signedIn } from '../../http/implement.ts';
import { addComment } from './service.ts';

export const comments = {
  add: signedIn.comments.add.handler(({ context, input }) => addComment(context, input)),
};
