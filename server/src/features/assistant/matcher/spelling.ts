// Below these lengths an edit usually makes another real word, as "talk" does of "task".
const MIN_LENGTH_FOR_MISSING_OR_EXTRA_LETTER = 4;
const MIN_LENGTH_FOR_WRONG_LETTER = 6;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Two words share a key when they differ by one edit, or only in their doubled letters. */
function listLookupKeys(word: string): string[] {
  const deletions = Array.from(word, (_, index) => word.slice(0, index) + word.slice(index + 1));
  return [word, word.replace(/(.)\1+/g, '$1'), ...deletions];
}

function isTransposition(typed: string, candidate: string): boolean {
  return sortLetters(typed) === sortLetters(candidate);
}

function isPlausibleTypo(typed: string, candidate: string): boolean {
  if (typed[0] !== candidate[0]) return candidate.length > MIN_LENGTH_FOR_WRONG_LETTER;
  return typed.length === candidate.length
    ? candidate.length >= MIN_LENGTH_FOR_WRONG_LETTER
    : candidate.length >= MIN_LENGTH_FOR_MISSING_OR_EXTRA_LETTER;
}

/** Returns a function that finds the word of `dictionary` that a typo stands for, if any. */
export function createSpellingCorrector(dictionary: Iterable<string>) {
  const wordsByKey = new Map<string, string[]>();
  for (const word of dictionary) {
    for (const key of listLookupKeys(word)) {
      wordsByKey.set(key, [...(wordsByKey.get(key) ?? []), word]);
    }
  }

  return function findCorrection(typed: string): string | undefined {
    if (!/^[a-z]{3,}$/.test(typed)) return undefined;
    const candidates = listLookupKeys(typed).flatMap((key) => wordsByKey.get(key) ?? []);
    return (
      candidates.find((candidate) => isTransposition(typed, candidate)) ??
      candidates.find((candidate) => isPlausibleTypo(typed, candidate))
    );
  };
}
