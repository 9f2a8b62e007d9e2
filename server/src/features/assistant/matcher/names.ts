import {
  correctSpelling,
  findVocabularyCorrection,
  getConcepts,
  isKnownTerm,
  KNOWN_WORDS,
} from './lexicon.ts';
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

function isSubjectPosition(words: string[], index: number): boolean {
  const nextWord = words[index + 1] ?? '';
  if (WORDS_AFTER_NAME.includes(nextWord)) return true;
  return VERBS_BEFORE_NAME.includes(words[index - 1] ?? '') && !/^\d/.test(nextWord);
}

function hasWhoWord(words: string[]): boolean {
  return words.some((word) => getConcepts(word).includes('who'));
}

/** For a member called Max or Summer. Two-letter names such as My or An need their surname. */
function isKnownWordUsedAsName(words: string[], index: number, firstNames: string[]): boolean {
  const word = words[index] ?? '';
  if (word.length <= 2 || !firstNames.includes(word)) return false;
  return isSubjectPosition(words, index) && !hasWhoWord(words.toSpliced(index, 1));
}

/** Detects a name from its position alone, so that the intent does not reveal who exists. */
function isUnlistedName(words: string[], index: number): boolean {
  const word = words[index] ?? '';
  if (/\d/.test(word) || hasWhoWord(words)) return false;
  const correction = findVocabularyCorrection(word);
  if (correction === 'what' || correction === 'who') return false;
  if (correction && word.length >= MIN_TYPO_LENGTH_IN_NAME_POSITION) return false;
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
  const firstNames = namePartLists.flatMap((parts) => parts.slice(0, 1));
  const findNameCorrection = createSpellingCorrector(nameParts);

  function findNamePart(word: string, index: number): string | undefined {
    if (NAMES_THAT_ARE_WORDS.includes(word)) {
      const followsFrom = words[index - 1] === 'from' && nameParts.has(word);
      return followsFrom || isSubjectPosition(words, index) ? word : undefined;
    }
    if (isKnownTerm(word))
      return isKnownWordUsedAsName(words, index, firstNames) ? word : undefined;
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
