import type { ActorScope } from '../../http/context.ts';
import { Refusal } from '../../refusal.ts';
import { withPeopleLocked } from '../attendance/service.ts';
import { findReply, insertReply } from './store.ts';

interface Write {
  /** Names the kind of write, so that an id used again for another kind is noticed. */
  action: string;
  writeId: string | undefined;
  /** Others whose days it changes. They are locked together with the actor. */
  concerns?: string[];
}

/**
 * Does a write at most once, in a transaction with the actor locked. A replay gets the first reply
 * and changes nothing. A refusal is not remembered, so the write can be tried again.
 */
export function once<Reply>(
  outer: ActorScope,
  { action, writeId, concerns = [] }: Write,
  write: (scope: ActorScope) => Promise<Reply>,
): Promise<Reply> {
  const userId = outer.actor.id;
  return withPeopleLocked(outer, [userId, ...concerns], async (scope) => {
    if (!writeId) return write(scope);
    const [first] = await findReply(scope.db, { userId, writeId });
    if (first?.action === action) return first.reply as Reply;
    if (first)
      throw new Refusal(
        409,
        'WRITE_ID_REUSED',
        'This id was already used for another kind of change',
      );

    const reply = await write(scope);
    await insertReply(scope.db, {
      userId,
      writeId,
      action,
      reply: JSON.stringify(reply),
      now: new Date(scope.now),
    });
    return reply;
  });
}
