import type { UseInfiniteQueryResult } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
}

/** Spread into an infinite query's options if its route pages by the id of the last item. */
export const PAGED_BY_ID = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ items, more }: Page<{ id: string }> & { more: boolean }) =>
    more ? items.at(-1)?.id : undefined,
};

/** Spread into an infinite query's options if its route returns a `nextCursor`. */
export const PAGED_BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }) => nextCursor,
};

export function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** For a list's `onEndReached`, which can fire again while a page is loading. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
}
