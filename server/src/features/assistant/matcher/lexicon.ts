import { DATE_WORDS } from './date-words.ts';
import { FILLER_WORDS, OPENERS } from './neutral-words.ts';
import { createSpellingCorrector } from './spelling.ts';
import { VOCABULARY } from './vocabulary.ts';

export type VocabularyConcept = keyof typeof VOCABULARY;

/** A word, or a vocabulary phrase with underscores between its words. */
export type Term = string;

const MAX_PHRASE_WORD_COUNT = 5;

export function splitList(list: string): string[] {
  return list.split(',').map((entry) => entry.trim());
}

/** Words that double their last letter before an ending, as in "skipped" and "submitting". */
const DOUBLING_WORD = /^([^aeiou]*|subm|om|all|forg|beg)[aeiou][^aeiouwxy]$/;

function listInflections(word: string): string[] {
  const stem = DOUBLING_WORD.test(word) ? word + word.slice(-1) : word.replace(/e$/, '');
  const plural = /(s|sh|ch)$/.test(word) ? `${word}es` : `${word}s`;
  return [word, plural, `${stem}ed`, `${stem}ing`];
}

function listTerms(list: string): Term[] {
  return splitList(list).flatMap((phrase) => {
    const term = phrase.replaceAll(' ', '_');
    const baseWord = /([a-z]+)\+/.exec(term)?.[1];
    if (!baseWord) return [term];
    return listInflections(baseWord).map((form) => term.replace(`${baseWord}+`, form));
  });
}

const CONCEPTS_BY_TERM = new Map<Term, VocabularyConcept[]>();
for (const concept of Object.keys(VOCABULARY) as VocabularyConcept[]) {
  for (const term of listTerms(VOCABULARY[concept])) {
    CONCEPTS_BY_TERM.set(term, [...getConcepts(term), concept]);
  }
}

const OPENER_TERMS = new Set(listTerms(OPENERS));
const KNOWN_TERMS = new Set([
  ...DATE_WORDS,
  ...CONCEPTS_BY_TERM.keys(),
  ...OPENER_TERMS,
  ...listTerms(FILLER_WORDS),
]);

/** Every word of every known term, in the order in which spelling correction prefers them. */
export const KNOWN_WORDS = new Set([...KNOWN_TERMS].flatMap((term) => term.split('_')));

export const findVocabularyCorrection = createSpellingCorrector(KNOWN_WORDS);

export function correctSpelling(word: string): string {
  return KNOWN_WORDS.has(word) ? word : (findVocabularyCorrection(word) ?? word);
}

export function getConcepts(term: Term): VocabularyConcept[] {
  return CONCEPTS_BY_TERM.get(term) ?? [];
}

export function isKnownTerm(term: Term): boolean {
  return KNOWN_TERMS.has(term) || /^\d+$/.test(term);
}

export function isOpener(term: Term): boolean {
  return OPENER_TERMS.has(term);
}

/** Groups words into terms from left to right, taking the longest known phrase each time. */
export function groupIntoTerms(words: string[]): Term[] {
  const terms: Term[] = [];
  let index = 0;
  while (index < words.length) {
    const phrase = words.slice(index, index + MAX_PHRASE_WORD_COUNT);
    while (phrase.length > 1 && !KNOWN_TERMS.has(phrase.join('_'))) phrase.pop();
    terms.push(phrase.join('_'));
    index += phrase.length;
  }
  return terms;
}
