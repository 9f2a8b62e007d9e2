import type { Comment } from '@standup/contract/comments';
import { isoOf } from '@standup/domain/time';
import type { ActorScope } from '../../http/context.ts';
import { notifyReaders } from '../notifications/service.ts';
import { once } from '../replays/service.ts';
import { readableUpdate } from '../updates/service.ts';
import { insertComment } from './store.ts';

export function addComment(
  outer: ActorScope,
  { id, updateId, body }: { id: string; updateId: string; body: string },
): Promise<Comment> {
  return once(outer, { action: 'comments.add', writeId: id }, async (scope) => {
    const { db, actor, now } = scope;
    const update = await readableUpdate(scope, updateId);
    const { authorName } = await insertComment(
      db,
      { id, updateId: update.id, authorId: actor.id, body },
      new Date(now),
    );

    const inConversation = [update.userId, ...update.comments.map(({ author }) => author.id)];
    await notifyReaders(scope, update, inConversation, {
      kind: 'comment',
      subjectId: update.userId,
      date: update.workDate,
      excerpt: body,
    });
    return { id, author: { id: actor.id, name: authorName }, body, createdAt: isoOf(now) };
  });
}
