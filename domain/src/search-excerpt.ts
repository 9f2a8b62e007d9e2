import { linesOf } from './lines.ts';
import { listSearchTokens, type SearchToken } from './search-terms.ts';
import { UPDATE_FIELDS, type UpdateField, type UpdateText } from './update-text.ts';

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** The most UTF-16 code units kept before the first match, so that a list row shows the match. */
const MAX_LEADING_LENGTH = 40;

function matchLine(field: UpdateField, line: string, queryTerms: string[]) {
  const tokens = queryTerms.length > 0 ? listSearchTokens(line) : [];
  const matches = tokens.filter(({ term }) => queryTerms.some((prefix) => term.startsWith(prefix)));
  const matchedTerms = queryTerms.filter((prefix) =>
    matches.some(({ term }) => term.startsWith(prefix)),
  );
  return { field, line, tokens, matches, score: matchedTerms.length };
}

function getExcerptStart(tokens: SearchToken[], firstMatch: SearchToken | undefined): number {
  const earliestOffset = (firstMatch?.start ?? 0) - MAX_LEADING_LENGTH;
  if (earliestOffset <= 0) return 0;
  return tokens.find(({ start }) => start >= earliestOffset)?.start ?? 0;
}

function splitIntoSegments(line: string, matches: SearchToken[], startOffset: number) {
  const segments: ExcerptSegment[] = startOffset > 0 ? [{ text: '…', isMatch: false }] : [];
  let offset = startOffset;
  for (const { start, end } of matches) {
    segments.push({ text: line.slice(offset, start), isMatch: false });
    segments.push({ text: line.slice(start, end), isMatch: true });
    offset = end;
  }
  segments.push({ text: line.slice(offset), isMatch: false });
  return segments.filter(({ text }) => text !== '');
}

/** The first of the lines that match the most `queryTerms`, split at its matching words. */
export function createSearchExcerpt(
  update: UpdateText,
  queryTerms: string[],
): { field: UpdateField; excerpt: ExcerptSegment[] } {
  const candidates = UPDATE_FIELDS.flatMap((field) =>
    linesOf(update[field].normalize('NFC')).map((line) => matchLine(field, line, queryTerms)),
  );
  const [best] = candidates.sort((first, second) => second.score - first.score);
  if (!best) return { field: 'finished', excerpt: [] };

  const startOffset = getExcerptStart(best.tokens, best.matches[0]);
  return { field: best.field, excerpt: splitIntoSegments(best.line, best.matches, startOffset) };
}
