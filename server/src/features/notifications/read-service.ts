import type { ActorScope } from '../../http/context.ts';
import { type NoticeFilter, saveNoticesRead } from './store.ts';

/** For notices that the actor has dealt with without opening them. */
export function markNoticesRead({ db, actor }: ActorScope, filter: NoticeFilter): Promise<void> {
  return saveNoticesRead(db, actor.id, filter);
}
