import { listSearchTerms } from '@standup/domain/search-terms';
import { UPDATE_FIELDS, type UpdateText } from '@standup/domain/update-text';

// A term contains no quote or backslash, so neither literal needs escaping.

/** The `tsvector` literal to store in `updates.search_vector`. */
export function formatSearchVector(update: UpdateText): string {
  const text = UPDATE_FIELDS.map((field) => update[field]).join('\n');
  return listSearchTerms(text)
    .map((term) => `'${term}'`)
    .join(' ');
}

/** A `tsquery` literal that requires each of `terms` as a prefix. */
export function formatPrefixQuery(terms: string[]): string {
  return terms.map((term) => `'${term}':*`).join(' & ');
}
