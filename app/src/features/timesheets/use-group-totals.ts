import type { AttendanceTotals } from '@standup/domain/attendance-totals';
import type { DateRange } from '@standup/domain/calendar-date';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { PAGED_BY_CURSOR } from '../../data/pagination.ts';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';

/** Without `teamId`, the group is the organisation. */
export interface GroupPeriod {
  teamId: string | undefined;
  range: DateRange;
}

function usePageFetcher({ teamId, range }: GroupPeriod) {
  const { api } = useSession();
  return (after: string | undefined) =>
    teamId
      ? api.timesheets.listTeamTotals({ ...range, id: teamId, after })
      : api.timesheets.listOrganisationTotals({ ...range, after });
}

export function useTotalsPages({ teamId, range }: GroupPeriod) {
  const { queries } = useSession();
  const fetchPage = usePageFetcher({ teamId, range });
  return useInfiniteQuery({
    queryKey: [...queries.timesheets.key(), { teamId, range }],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    ...PAGED_BY_CURSOR,
    enabled: useDeferredFocus(),
  });
}

/**
 * The totals of every person. That can take hundreds of requests, so only `query.refetch` starts
 * it, and unmounting stops it.
 */
export function useAllTotals({ teamId, range }: GroupPeriod) {
  const { queries } = useSession();
  const fetchPage = usePageFetcher({ teamId, range });
  const [fetchedCount, setFetchedCount] = useState(0);

  async function fetchAllPages(signal: AbortSignal): Promise<AttendanceTotals[]> {
    const allTotals: AttendanceTotals[] = [];
    let after: string | undefined;
    do {
      setFetchedCount(allTotals.length);
      const { items, nextCursor } = await fetchPage(after);
      allTotals.push(...items.map(({ totals }) => totals));
      after = nextCursor ?? undefined;
    } while (after && !signal.aborted);
    return allTotals;
  }

  const query = useQuery({
    queryKey: [...queries.timesheets.key(), { teamId, range }, 'all'],
    queryFn: ({ signal }) => fetchAllPages(signal),
    enabled: false,
    gcTime: 0,
  });
  return { query, fetchedCount };
}
