import { LIMITS } from '@standup/domain/limits';
import * as v from 'valibot';
import { id, queuedWrite, requiredText } from './fields.ts';
import { instant, named, uuid } from './replies.ts';
import { route } from './route.ts';

export const comment = v.object({ id: uuid, author: named, body: v.string(), createdAt: instant });
export type Comment = v.InferOutput<typeof comment>;

export const commentForm = v.object({
  body: requiredText(LIMITS.comment, 'Write a comment first'),
});

export const comments = {
  add: route('POST', '/api/updates/{updateId}/comments', 'Comment on an update')
    .input(v.object({ id, updateId: id, ...commentForm.entries, ...queuedWrite }))
    .output(comment),
};
