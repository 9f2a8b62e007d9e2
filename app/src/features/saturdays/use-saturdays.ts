import type { SaturdayPeriod, WorkingSaturday } from '@standup/contract/saturdays';
import { useInfiniteQuery } from '@tanstack/react-query';
import { flattenPages, PAGED_BY_ID } from '../../data/pagination.ts';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';

/** The loaded pages of `saturdays.list` as one array. */
export function useSaturdays(period: SaturdayPeriod) {
  return useInfiniteQuery(
    useSession().queries.saturdays.list.infiniteOptions({
      input: (after: string | undefined) => ({ period, after }),
      ...PAGED_BY_ID,
      select: flattenPages<WorkingSaturday>,
      enabled: useDeferredFocus(),
    }),
  );
}
