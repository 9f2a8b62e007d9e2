import { DATE_WORDS } from './date-words.ts';
import { correctSpelling, getConcepts, groupIntoTerms, type VocabularyConcept } from './lexicon.ts';
import { splitIntoWords } from './words.ts';

const CLAUSE_SEPARATOR = /[,.;:!]\s| [-–—] /;
const SMALL_TALK_CONCEPTS: VocabularyConcept[] = ['self', 'we', 'questionTag', 'possessive'];

function isSmallTalk(clause: string): boolean {
  return groupIntoTerms(splitIntoWords(clause).map(correctSpelling)).every(
    (term) =>
      !DATE_WORDS.includes(term) &&
      !/\d/.test(term) &&
      getConcepts(term).every((concept) => SMALL_TALK_CONCEPTS.includes(concept)),
  );
}

/** Removes clauses such as "Excuse me," whose unknown words would disable the weak patterns. */
export function removeSmallTalk(text: string): string {
  return text
    .split(CLAUSE_SEPARATOR)
    .filter((clause) => !isSmallTalk(clause))
    .join(' ');
}
