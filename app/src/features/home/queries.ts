import type { Home } from '@standup/contract/home';
import { KEPT } from '../../data/cache.ts';
import type { Queries, WriteContext } from '../../data/queued-write.ts';

export const homeQuery = (queries: Queries) => ({ ...queries.home.get.queryOptions(), ...KEPT });

export const getOwnBlockersQuery = (queries: Queries) => ({
  ...queries.blockers.mine.queryOptions(),
  ...KEPT,
});

/** Holds the XP of a post that the server has just confirmed, until Home has shown it. */
export const XP_GAINED = ['xp-gained'];

/** Shows a confirmed change at once, then fetches the rest of what followed from it. */
export async function patchHome(
  { cache, queries }: WriteContext,
  patch: (home: Home) => Home,
): Promise<void> {
  const { queryKey } = homeQuery(queries);
  // A poll that set out before the change must not land after it.
  await cache.cancelQueries({ queryKey });
  cache.setQueryData(queryKey, (home) => home && patch(home));
  void cache.invalidateQueries({ queryKey });
}
