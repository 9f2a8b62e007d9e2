import { searchKey } from '@standup/domain/search-key';
import { splitList } from './lexicon.ts';
import { ABBREVIATIONS } from './neutral-words.ts';

/** Applied in order to the lower-case text. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/[‘’`]/g, "'"],
  [/\bcan'?t\b/g, 'cannot'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(is|are|was|were|has|have|had|do|does|did|could|should)n'?t\b/g, '$1 not'],
  [/\b(who|what|when|where|how|it|there|that)'s\b/g, '$1 is'],
  [/\b(who|what|when)'d\b/g, '$1 did'],
  [/'d\b/g, ' would'],
  [/'m\b/g, ' am'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/'(?!s\b)/g, ''],
  // A typo that spelling correction cannot find, because "of" is a word too.
  [/\b(whos|who is|anyone|am i|day) of\b(?! the| my| week| leave)/g, '$1 off'],
  // "Remind me" is a command, except before a question word.
  [/\bremind me(?=,? (who|what|when|which|how|if|whether)\b)/g, ''],
  [/\b(\d\d?)[.-](\d\d?)[.-](\d{4})\b/g, '$1/$2/$3'],
  [/\b(between|btw|from) now (and|to|till|until)\b/g, 'until'],
  // No answer depends on the value of a time of day.
  [/\b\d\d?([:.]\d\d ?([ap]m)?| ?[ap]m)\b/g, ' oclock '],
];

/** An ISO date, a date with slashes, a possessive ending, a question mark or a word. */
const WORD_PATTERN = /\d{4}-\d\d-\d\d|\d+(?:\/\d+)+|'s|\?|[\p{L}\p{M}\p{N}]+/gu;

const EXPANSIONS = new Map(
  Object.entries(ABBREVIATIONS).flatMap(([expansion, abbreviations]) =>
    splitList(abbreviations).map((abbreviation) => [abbreviation, expansion.split(' ')]),
  ),
);

/** Lower-case words without accents, punctuation, contractions or abbreviations. */
export function splitIntoWords(text: string): string[] {
  let normalised = searchKey(text);
  for (const [pattern, replacement] of REWRITES)
    normalised = normalised.replace(pattern, replacement);
  return (normalised.match(WORD_PATTERN) ?? []).flatMap((word) => EXPANSIONS.get(word) ?? word);
}
