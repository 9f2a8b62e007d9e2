import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';
import { getConcepts, isOpener, type Term, type VocabularyConcept } from './lexicon.ts';
import { PERSON_TERM } from './names.ts';
import { DATE_TERM } from './period.ts';

/** Concepts that come from word order, names and dates, not from the vocabulary. */
type DerivedConcept =
  'person' | 'imperative' | 'yesNo' | 'number' | 'period' | 'singleDay' | 'today' | 'future';

export type Concept = VocabularyConcept | DerivedConcept;

/** True when the question has at least one of the concepts. */
export type HasConcept = (...concepts: Concept[]) => boolean;

const AUXILIARY_VERBS = 'am is are was were do does did has have will'.split(' ');
const OBJECT_STARTS = [
  'my',
  'me',
  'a',
  'an',
  'the',
  'this',
  'that',
  'all',
  'it',
  'everyone',
  'off',
];

function getFirstWord(term: Term): string {
  return term.split('_')[0] ?? '';
}

function isImperative([verb = '', object = '']: Term[]): boolean {
  const concepts = getConcepts(verb);
  const hasObject =
    [...OBJECT_STARTS, PERSON_TERM].includes(getFirstWord(object)) ||
    /^\d+$/.test(object) ||
    getConcepts(object).some((concept) => concept === 'standup' || concept === 'task');
  return concepts.includes('command') || (concepts.includes('commandWithObject') && hasObject);
}

/** `terms` has placeholders for names and dates. `period` is read with the direction "future". */
export function listConcepts(
  terms: Term[],
  period: DateRange | null,
  today: CalendarDate,
): Concept[] {
  const sentence = terms.filter((term) => !isOpener(term));
  const concepts = terms.flatMap(getConcepts);
  const asksWhatWork =
    concepts.includes('what') && !concepts.includes('hours') && !concepts.includes('shift');
  const derived: Partial<Record<Concept, boolean>> = {
    person: terms.includes(PERSON_TERM),
    imperative: isImperative(sentence),
    yesNo: AUXILIARY_VERBS.includes(getFirstWord(sentence[0] ?? '')),
    number: terms.some((term) => /^\d+$/.test(term)),
    // Tells "what is Tom working on" from "is Tom working on Friday".
    activity: concepts.includes('workOn') && asksWhatWork,
    // As in "is Tom in today" or "am I in on Friday".
    available:
      sentence.findLast((term) => term !== DATE_TERM && term !== 'on') === 'in' &&
      period?.from === period?.to,
    period: period !== null,
    singleDay: period !== null && period.from === period.to,
    today: period?.from === today && period.to === today,
    past: period !== null && period.to < today,
    future: period !== null && period.from > today,
  };
  const derivedConcepts = (Object.keys(derived) as Concept[]).filter((concept) => derived[concept]);
  return [...concepts, ...derivedConcepts];
}
