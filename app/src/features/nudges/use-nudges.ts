import type { Board, BoardRow } from '@standup/contract/board';
import { isUpdateOverdue } from '@standup/domain/nudge';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { useAction } from '../../data/use-action.ts';
import { useNow } from '../../data/use-now.ts';
import { useScreenQuery } from '../../data/use-screen-query.ts';
import { useToast } from '../../ui/toast.tsx';
import { useStrings } from './strings.ts';

export type Nudges = ReturnType<typeof useNudges>;

export function useNudges({ team, notPosted }: Board) {
  const t = useStrings();
  const { api, queries } = useSession();
  const toast = useToast();
  const isOnline = useOnline();
  const now = useNow();
  const { data: sentNudges } = useScreenQuery({
    ...queries.nudges.list.queryOptions({ input: { id: team.id } }),
    enabled: notPosted.some((row) => isUpdateOverdue(row, now)),
  });
  const send = useAction((userId: string | undefined) => api.nudges.send({ id: team.id, userId }), {
    refreshes: [queries.nudges.key()],
    onDone: ({ items }) => toast({ message: t('sent', { count: items.length }) }),
  });

  function isNudged({ userId, workDate }: BoardRow): boolean {
    return !!sentNudges?.items.some(
      (nudge) => nudge.userId === userId && nudge.workDate === workDate,
    );
  }

  return {
    isNudged,
    canNudge: (row: BoardRow) => !!sentNudges && isUpdateOverdue(row, now) && !isNudged(row),
    isDisabled: !isOnline || send.busy,
    nudgeMember: (userId: string) => send.run(userId),
    nudgeAll: () => send.run(undefined),
  };
}
