import { type CalendarDate, type DateRange, daysBetween } from '@standup/domain/calendar-date';
import {
  getConcepts,
  isKnownTerm,
  isOpener,
  type Term,
  type VocabularyConcept,
} from './lexicon.ts';
import { PERSON_TERM } from './names.ts';
import { DATE_TERM } from './period.ts';

/** Concepts that come from word order, names and dates, not from the vocabulary. */
export const DERIVED_CONCEPTS = [
  'person',
  'imperative',
  'statement',
  'yesNo',
  'unknownSubject',
  'number',
  'period',
  'singleDay',
  'today',
  'nearFuture',
] as const;

export type Concept = VocabularyConcept | (typeof DERIVED_CONCEPTS)[number];

/** True when the question has at least one of the concepts. */
export type HasConcept = (...concepts: Concept[]) => boolean;

const AUXILIARY_VERBS = 'am is are was were do does did has have will'.split(' ');
const OBJECT_STARTS = 'my me a an the this that all it everyone off'.split(' ');
const WORDS_BEFORE_NOUN = 'the a an my your our in at on about with for of'.split(' ');
const NEAR_FUTURE_DAYS = 31;
const MAX_UNKNOWN_WORD_COUNT = 2;

function hasConcept(terms: Term[], ...concepts: VocabularyConcept[]): boolean {
  return terms.flatMap(getConcepts).some((concept) => concepts.includes(concept));
}

function getWords(term: Term = ''): string[] {
  return term.split('_');
}

function startsWithCommand([verb = '', object = '']: Term[]): boolean {
  const hasObject =
    [...OBJECT_STARTS, PERSON_TERM].includes(getWords(object)[0] ?? '') ||
    /^\d+$/.test(object) ||
    hasConcept([object], 'standup', 'task', 'leave', 'blocker');
  return hasConcept([verb], 'command') || (hasConcept([verb], 'commandWithObject') && hasObject);
}

/** A command starts the text or follows an opener, as in "I forgot, can you fix it". */
function isImperative(terms: Term[]): boolean {
  return terms.some(
    (_, index) =>
      (index === 0 || isOpener(terms[index - 1] ?? '')) && startsWithCommand(terms.slice(index)),
  );
}

/** False for a word that only describes a known noun, as in "my billable hours". */
function isNounPosition(terms: Term[], index: number): boolean {
  if (index === 0) return true;
  const isModifier = hasConcept(
    terms.slice(index + 1, index + 2),
    'task',
    'holiday',
    'hours',
    'shift',
  );
  return !isModifier && WORDS_BEFORE_NOUN.includes(getWords(terms[index - 1]).at(-1) ?? '');
}

/**
 * True when unrecognised words may be what the question is about: "is my train late". One or two
 * are ignored in a question about people or dates, unless they stand where a noun would.
 */
function hasUnknownSubject(terms: Term[]): boolean {
  const unknownIndexes = terms.flatMap((term, index) =>
    isKnownTerm(term) || term === PERSON_TERM || term === DATE_TERM ? [] : [index],
  );
  const hasUnknownNoun = unknownIndexes.some((index) => isNounPosition(terms, index));
  const isAboutPeopleOrDates =
    hasConcept(terms, 'self', 'we', 'who', 'team') || terms.includes(DATE_TERM);
  const allowedCount = isAboutPeopleOrDates ? MAX_UNKNOWN_WORD_COUNT : 0;
  return hasUnknownNoun || unknownIndexes.length > allowedCount;
}

/** `terms` has placeholders for names and dates. `period` is read with the direction "future". */
export function listConcepts(
  terms: Term[],
  period: DateRange | null,
  today: CalendarDate,
): Concept[] {
  const sentence = terms.filter((term) => !isOpener(term));
  const [firstWord = ''] = getWords(sentence[0]);
  const lastTerm = sentence.findLast((term) => ![DATE_TERM, 'on', 'the'].includes(term));

  const derived: Partial<Record<Concept, boolean>> = {
    person: terms.includes(PERSON_TERM),
    imperative: isImperative(terms),
    statement:
      firstWord === 'i' && !hasConcept(terms, 'questionTag', 'what', 'when', 'who', 'count'),
    yesNo: AUXILIARY_VERBS.includes(firstWord),
    unknownSubject: hasUnknownSubject(terms),
    number: terms.some((term) => /^\d+$/.test(term)),
    // Tells "what is Tom working on" from "is Tom working on Friday".
    activity:
      hasConcept(terms, 'workOn') &&
      hasConcept(terms, 'what') &&
      !hasConcept(terms, 'hours', 'shift'),
    // As in "is Tom in today" or "am I in on Friday".
    available: (lastTerm === 'in' || lastTerm === 'there') && period?.from === period?.to,
    period: period !== null,
    singleDay: period !== null && period.from === period.to,
    today: period?.from === today && period.to === today,
    past: period !== null && period.to < today,
    // A date further ahead, such as a bare "December", may well mean the previous one.
    nearFuture:
      period !== null && period.from > today && daysBetween(today, period.from) <= NEAR_FUTURE_DAYS,
  };
  const derivedConcepts = (Object.keys(derived) as Concept[]).filter((concept) => derived[concept]);
  return [...terms.flatMap(getConcepts), ...derivedConcepts];
}
