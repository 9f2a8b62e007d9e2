import type { SaturdayPeriod } from '@standup/contract/saturdays';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';

/** The loaded pages of `saturdays.list` as one array. */
export function useSaturdays(period: SaturdayPeriod) {
  return useInfiniteQuery(
    useSession().queries.saturdays.list.infiniteOptions({
      input: (after: string | undefined) => ({ period, after }),
      initialPageParam: undefined,
      getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.id : undefined),
      select: ({ pages }) => pages.flatMap((page) => page.items),
      enabled: useDeferredFocus(),
    }),
  );
}
