import type { Update } from '@standup/contract/updates';
import { useEffect } from 'react';
import { useSession } from '../../data/session.ts';
import { useMe } from '../../data/use-me.ts';

/** Marks the notifications of `update`'s comments read, since the comments are on the screen. */
export function useMarkCommentsRead(update: Update | undefined): void {
  const { api, cache, queries } = useSession();
  const me = useMe();
  const id = update?.id;
  const receivedCount = update?.comments.filter(({ author }) => author.id !== me.id).length;

  useEffect(() => {
    if (!id || !receivedCount) return;
    api.notifications.markCommentsRead({ id }).then(
      () => {
        void cache.invalidateQueries({ queryKey: queries.notifications.key() });
        void cache.invalidateQueries({ queryKey: queries.home.key() });
      },
      // After a failure the notifications only stay unread.
      () => undefined,
    );
  }, [api, cache, queries, id, receivedCount]);
}
