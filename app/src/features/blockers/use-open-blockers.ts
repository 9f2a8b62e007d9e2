import { applyUnsentBlockers } from '@standup/domain/unsent-blockers';
import { useOnline } from '../../data/reachability.ts';
import { useSession } from '../../data/session.ts';
import { POLLED, useScreenQuery } from '../../data/use-screen-query.ts';
import { getOwnBlockersQuery } from '../home/queries.ts';
import { useToday } from '../home/use-today.ts';

/** `owner` is a team's id or `me`. The user's own include queued updates, and open offline. */
export function useOpenBlockers(owner: string) {
  const { queries } = useSession();
  const isOnline = useOnline();
  const today = useToday().data;
  const isOwn = owner === 'me';
  const { data, error, refetch } = useScreenQuery({
    ...(isOwn
      ? getOwnBlockersQuery(queries)
      : queries.blockers.ofTeam.queryOptions({ input: { id: owner } })),
    ...POLLED,
  });

  // Home refreshes the cached list only while it counts an open blocker.
  const isKnownEmpty = isOwn && !isOnline && today?.openBlockers === 0;
  const blockers = isKnownEmpty ? [] : data?.items;
  const unsentUpdates = isOwn && today ? today.unsentUpdates : [];
  return {
    data: blockers && applyUnsentBlockers(blockers, today?.update ?? null, unsentUpdates),
    error,
    refetch,
  };
}
