import type { PeopleFilter } from '@standup/contract/people';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useSession } from '../../data/session.ts';
import { useDeferredFocus } from '../../data/use-deferred-focus.ts';

/** The loaded pages of `people.list` as one array. It keeps the old rows while `filter` changes. */
export function usePeople(filter: Partial<PeopleFilter>) {
  return useInfiniteQuery(
    useSession().queries.people.list.infiniteOptions({
      input: (after: string | undefined) => ({ ...filter, after }),
      initialPageParam: undefined,
      getNextPageParam: ({ items, more }) => (more ? items.at(-1)?.id : undefined),
      select: ({ pages }) => pages.flatMap((page) => page.items),
      placeholderData: keepPreviousData,
      enabled: useDeferredFocus(),
    }),
  );
}
