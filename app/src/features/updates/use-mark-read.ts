import type { Update } from '@standup/contract/updates';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';

/** True when the viewer leads the author's team and has not read the latest revision. */
export function isUnreadByViewer({ can, readState }: Update): boolean {
  return can.markRead && readState !== 'read';
}

export function useMarkRead() {
  const { api, queries } = useSession();
  return useAction(({ id, revision }: Update) => api.updates.markRead({ id, revision }), {
    refreshes: [queries.updates.key(), queries.board.key(), queries.feed.key()],
  });
}
