import { searchKey } from './search-key.ts';

/** A searchable span of a text: `term` is its normalised form, `start` and `end` its offsets. */
export interface SearchToken {
  term: string;
  start: number;
  end: number;
}

/** PostgreSQL rejects a lexeme over 2 kB. */
const MAX_TERM_LENGTH = 64;

const WORD_CHARACTER = String.raw`[\p{L}\p{N}\p{M}]`;
const UNSPACED_SCRIPT = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]`;
const UNSPACED_CHARACTER = `(?:(?=${UNSPACED_SCRIPT})${WORD_CHARACTER})`;
const SPACED_CHARACTER = `(?:(?!${UNSPACED_SCRIPT})${WORD_CHARACTER})`;

/** A word's term includes an attached number, so that `PAY-240` does not match `OPS-240, payroll`. */
const WORD_PATTERN = String.raw`${SPACED_CHARACTER}+(?=([-.]\d+)?)`;
/** In a script without spaces a word can begin anywhere, so each character starts a trigram. */
const TRIGRAM_PATTERN = `${UNSPACED_CHARACTER}(?=(${UNSPACED_CHARACTER}{0,2}))`;
const TOKEN_PATTERN = new RegExp(`${WORD_PATTERN}|${TRIGRAM_PATTERN}`, 'gu');

const ASCII_TEXT = /^\p{ASCII}*$/u;
const HEBREW_AND_ARABIC_VOWEL_MARKS = /(?=\p{Mn})[\u0590-\u06ff]/gu;

/** Letters that Unicode normalisation does not decompose into a base letter. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};

/** The result holds only letters, digits, marks, `-` and `.`. */
function normaliseTerm(text: string): string {
  // Fast path: a page of results normalises about a thousand words.
  if (ASCII_TEXT.test(text)) return text.toLowerCase().slice(0, MAX_TERM_LENGTH);

  const term = searchKey(text.normalize('NFKC'))
    .replace(HEBREW_AND_ARABIC_VOWEL_MARKS, '')
    .replace(/[^\p{L}\p{N}\p{M}.-]/gu, '')
    .replace(/\P{ASCII}/gu, (letter) => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC');
  return Array.from(term).slice(0, MAX_TERM_LENGTH).join('');
}

export function listSearchTokens(text: string): SearchToken[] {
  const tokens = Array.from(text.matchAll(TOKEN_PATTERN), (match) => {
    const [span, attachedNumber = '', trigramSuffix = ''] = match;
    return {
      term: normaliseTerm(span + attachedNumber + trigramSuffix),
      start: match.index,
      end: match.index + span.length,
    };
  });
  return tokens.filter(({ term }) => term !== '');
}

/** A text matches a query when each of the query's terms is a prefix of one of the text's terms. */
export function listSearchTerms(text: string): string[] {
  return [...new Set(listSearchTokens(text.normalize('NFC')).map(({ term }) => term))];
}
