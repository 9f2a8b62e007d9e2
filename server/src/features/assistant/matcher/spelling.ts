// Below these lengths an edit often makes another real word, as "talk" does of "task".
const MIN_LENGTH_FOR_MISSING_OR_EXTRA_LETTER = 4;
const MIN_LENGTH_FOR_ADJACENT_KEY = 4;
const MIN_LENGTH_FOR_WRONG_VOWEL = 5;
const MIN_LENGTH_FOR_WRONG_LETTER = 6;
const MIN_LENGTH_FOR_WRONG_FIRST_LETTER = 7;

const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Two words share a key when they differ by one edit, or only in their doubled letters. */
function listLookupKeys(word: string): string[] {
  const deletions = Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1));
  return [word, word.replace(/(.)\1+/g, '$1'), ...deletions];
}

/** The length from which `candidate` is accepted as the word that `typed` stands for. */
function getMinLength(typed: string, candidate: string): number {
  if (sortLetters(typed) === sortLetters(candidate)) return 0;
  if (typed[0] !== candidate[0]) return MIN_LENGTH_FOR_WRONG_FIRST_LETTER;
  if (typed.length !== candidate.length) return MIN_LENGTH_FOR_MISSING_OR_EXTRA_LETTER;

  const index = [...typed].findIndex((letter, offset) => letter !== candidate[offset]);
  if (typed.slice(index + 1) !== candidate.slice(index + 1)) return MIN_LENGTH_FOR_WRONG_LETTER;
  const [typedLetter, intendedLetter] = [typed.charAt(index), candidate.charAt(index)];
  const keyDistance = KEYBOARD_ROWS.indexOf(typedLetter) - KEYBOARD_ROWS.indexOf(intendedLetter);
  if (Math.abs(keyDistance) === 1) return MIN_LENGTH_FOR_ADJACENT_KEY;
  const areVowels = /^[aeiou]{2}$/.test(typedLetter + intendedLetter);
  return areVowels ? MIN_LENGTH_FOR_WRONG_VOWEL : MIN_LENGTH_FOR_WRONG_LETTER;
}

/** Lower for the more common kinds of typo. Swapped and missing letters rank the same. */
function getEditRank({ minLength }: { minLength: number }): number {
  return Math.max(minLength, MIN_LENGTH_FOR_MISSING_OR_EXTRA_LETTER);
}

/**
 * Returns a function that finds the word of `dictionary` that a typo stands for, if any. Of
 * several, it prefers the same first letter, then the more common typo, then the earlier word.
 */
export function createSpellingCorrector(dictionary: Iterable<string>) {
  const entriesByKey = new Map<string, { word: string; index: number }[]>();
  [...dictionary].forEach((word, index) => {
    for (const key of listLookupKeys(word)) {
      entriesByKey.set(key, [...(entriesByKey.get(key) ?? []), { word, index }]);
    }
  });

  return function findCorrection(typed: string): string | undefined {
    if (!/^[a-z]{3,}$/.test(typed)) return undefined;
    const candidates = listLookupKeys(typed)
      .flatMap((key) => entriesByKey.get(key) ?? [])
      .map((entry) => ({ ...entry, minLength: getMinLength(typed, entry.word) }))
      .filter(({ word, minLength }) => word.length >= minLength)
      .sort(
        (first, second) => getEditRank(first) - getEditRank(second) || first.index - second.index,
      )
      .map(({ word }) => word);
    return candidates.find((word) => word[0] === typed[0]) ?? candidates[0];
  };
}
