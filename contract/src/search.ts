import { UPDATE_FIELDS } from '@standup/domain/update-text';
import * as v from 'valibot';
import { calendarDate, id, noInput, text } from './fields.ts';
import { date, listOf, named, uuid } from './replies.ts';
import { route } from './route.ts';

const MAX_QUERY_LENGTH = 200;

/** `<work date>_<author id>` of the last result of the previous page. */
const cursor = v.pipe(
  v.string(),
  v.transform((value) => ({ workDate: value.slice(0, 10), userId: value.slice(11) })),
  v.object({ workDate: calendarDate, userId: id }),
);

const searchRequest = v.object({
  /** Empty lists every readable update. */
  q: v.optional(text(MAX_QUERY_LENGTH), ''),
  userId: v.optional(id),
  from: v.optional(calendarDate),
  to: v.optional(calendarDate),
  cursor: v.optional(cursor),
});
export type SearchRequest = v.InferOutput<typeof searchRequest>;

const searchResult = v.object({
  updateId: uuid,
  author: named,
  workDate: date,
  /** The line that matches the query best, and the field that it is in. */
  field: v.picklist(UPDATE_FIELDS),
  excerpt: v.array(v.object({ text: v.string(), isMatch: v.boolean() })),
});
export type SearchResult = v.InferOutput<typeof searchResult>;

const searchPage = v.object({ items: v.array(searchResult), nextCursor: v.nullable(v.string()) });
export type SearchPage = v.InferOutput<typeof searchPage>;

export const search = {
  updates: route('GET', '/api/search', 'Search the readable updates, newest date first')
    .input(searchRequest)
    .output(searchPage),
  authors: route('GET', '/api/search/authors', 'The caller and the authors of readable updates')
    .input(noInput)
    .output(listOf(named)),
};
