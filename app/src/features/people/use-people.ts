import type { PeopleFilter, PersonSummary } from '@standup/contract/people';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { flattenPages, PAGED_BY_ID } from '../../data/pagination.ts';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';

/** The loaded pages of `people.list` as one array. It keeps the old rows while `filter` changes. */
export function usePeople(filter: Partial<PeopleFilter>) {
  return useInfiniteQuery(
    useSession().queries.people.list.infiniteOptions({
      input: (after: string | undefined) => ({ ...filter, after }),
      ...PAGED_BY_ID,
      select: flattenPages<PersonSummary>,
      placeholderData: keepPreviousData,
      enabled: useDeferredFocus(),
    }),
  );
}
