import type { SearchPage, SearchRequest } from '@standup/contract/search';
import { createSearchExcerpt } from '@standup/domain/search-excerpt';
import { listSearchTerms } from '@standup/domain/search-terms';
import type { ActorScope } from '../../http/context.ts';
import { findReadableUpdates } from './store.ts';

export const PAGE_SIZE = 30;

export async function searchUpdates(
  { db, actor }: ActorScope,
  { q: query, ...filter }: SearchRequest,
): Promise<SearchPage> {
  const terms = listSearchTerms(query);
  // A query of punctuation alone has no terms, and must not list everything.
  if (query !== '' && terms.length === 0) return { items: [], nextCursor: null };

  const rows = await findReadableUpdates(db, actor, { ...filter, terms, limit: PAGE_SIZE + 1 });
  const pageRows = rows.slice(0, PAGE_SIZE);
  const cursorRow = rows.length > PAGE_SIZE ? pageRows.at(-1) : undefined;
  return {
    items: pageRows.map((row) => ({
      updateId: row.id,
      author: { id: row.userId, name: row.authorName },
      workDate: row.workDate,
      ...createSearchExcerpt(row, terms),
    })),
    nextCursor: cursorRow ? `${cursorRow.workDate}_${cursorRow.userId}` : null,
  };
}
