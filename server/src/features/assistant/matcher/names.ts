import { getConcepts, isKnownTerm, KNOWN_WORDS } from './lexicon.ts';
import { createSpellingCorrector } from './spelling.ts';
import { splitIntoWords } from './words.ts';

export interface Named {
  id: string;
  name: string;
}

/** Replaces each word of a person's name in the returned words. */
export const PERSON_TERM = '<person>';

const NAMES_THAT_ARE_WORDS = ['will', 'mark', 'may', 'april', 'june', 'august', 'jan', 'grant'];
const VERBS_BEFORE_NAME = ['did', 'does', 'has', 'is', 'was', 'will', 'blocking'];
const OTHER_WORDS_BEFORE_NAME = ['from', 'of', 'for', 'mr', 'mrs', 'ms', 'dr'];
const WORDS_AFTER_NAME = ["'s", 'sir', 'madam', 'maam', 'ji', 'bhai'];

// A shorter unknown word in a name's position is read as a name, so that Tim does not become "time".
const MIN_TYPO_LENGTH_IN_NAME_POSITION = 5;

const findVocabularyCorrection = createSpellingCorrector(KNOWN_WORDS);

export function correctSpelling(word: string): string {
  return KNOWN_WORDS.has(word) ? word : (findVocabularyCorrection(word) ?? word);
}

function isSubjectPosition(words: string[], index: number): boolean {
  const nextWord = words[index + 1] ?? '';
  if (WORDS_AFTER_NAME.includes(nextWord)) return true;
  return VERBS_BEFORE_NAME.includes(words[index - 1] ?? '') && !/^\d/.test(nextWord);
}

/** Detects a name from its position alone, so that the intent does not reveal who exists. */
function isUnlistedName(words: string[], index: number): boolean {
  const word = words[index] ?? '';
  if (/\d/.test(word) || words.some((other) => getConcepts(other).includes('who'))) return false;
  if (word.length >= MIN_TYPO_LENGTH_IN_NAME_POSITION && findVocabularyCorrection(word))
    return false;
  return (
    isSubjectPosition(words, index) || OTHER_WORDS_BEFORE_NAME.includes(words[index - 1] ?? '')
  );
}

/** True for the word after a first name when it can only be a surname, as in "Priya Kapoor". */
function isUnlistedSurname(word: string): boolean {
  return (
    /^\p{L}+$/u.test(word) && !KNOWN_WORDS.has(correctSpelling(word)) && !/(ing|ly)$/.test(word)
  );
}

/** `people` are the `candidates` with the most name parts in the question. */
export function extractPeople<Person extends Named>(words: string[], candidates: Person[]) {
  const namePartLists = candidates.map(({ name }) => splitIntoWords(name));
  const nameParts = new Set(namePartLists.flat());
  const findNameCorrection = createSpellingCorrector(nameParts);

  function findNamePart(word: string, index: number): string | undefined {
    if (NAMES_THAT_ARE_WORDS.includes(word)) {
      const followsFrom = words[index - 1] === 'from' && nameParts.has(word);
      return followsFrom || isSubjectPosition(words, index) ? word : undefined;
    }
    if (isKnownTerm(word)) return undefined;
    if (nameParts.has(word)) return word;
    if (KNOWN_WORDS.has(word)) return undefined;
    const withoutPossessive = word.replace(/s$/, '');
    if (nameParts.has(withoutPossessive)) return withoutPossessive;
    const correction = findVocabularyCorrection(word) ? undefined : findNameCorrection(word);
    return correction ?? (isUnlistedName(words, index) ? word : undefined);
  }

  const mentionedParts = words.map(findNamePart);
  const surnameIndex = words.findIndex(
    (word, index) => mentionedParts[index - 1] && !mentionedParts[index] && isUnlistedSurname(word),
  );
  const matchCounts = namePartLists.map(
    (parts) => parts.filter((part) => mentionedParts.includes(part)).length,
  );
  const bestCount = Math.max(1, ...matchCounts);
  return {
    words: words.map((word, index) =>
      mentionedParts[index] || index === surnameIndex ? PERSON_TERM : word,
    ),
    people:
      surnameIndex >= 0 ? [] : candidates.filter((_, index) => matchCounts[index] === bestCount),
  };
}

/** Replaces each team's name with "team". A name made of known words needs "team" after it. */
export function extractTeams<Team extends Named>(words: string[], candidates: Team[]) {
  let text = ` ${words.join(' ')} `;
  const teams: Team[] = [];
  for (const team of candidates) {
    const nameWords = splitIntoWords(team.name);
    const phrase = ` ${nameWords.join(' ')}${nameWords.every(isKnownTerm) ? ' team' : ''} `;
    if (!text.includes(phrase)) continue;
    teams.push(team);
    text = text.replace(phrase, ' team ');
  }
  return { words: text.split(' ').filter(Boolean), teams };
}
