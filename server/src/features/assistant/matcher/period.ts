import {
  addDays,
  type CalendarDate,
  type DateRange,
  isCalendarDate,
  utcDateOf,
} from '@standup/domain/calendar-date';
import type { ParsedComponents } from 'chrono-node';
import { GB as chronoParser } from 'chrono-node/en';
import { COUNTED_PHRASES, type DatePhrase, NAMED_PHRASES } from './date-phrases.ts';
import type { DateReference } from './date-resolvers.ts';
import { MONTH_WORDS } from './date-words.ts';
import type { Term } from './lexicon.ts';

interface DateMatch {
  index: number;
  text: string;
  /** Undefined for a date that does not exist, such as the fifth Saturday of February 2027. */
  range: DateRange | undefined;
}

type DateFinder = (text: string, reference: DateReference) => DateMatch | undefined;

/** Replaces each date phrase in the returned terms. */
export const DATE_TERM = '<date>';

const MAX_DATE_PHRASE_COUNT = 3;
const RECENT_PAST_DAYS = 31;

function createPhraseFinder([source, resolve]: DatePhrase): DateFinder {
  const pattern = new RegExp(`(?<!\\S)(?:${source})(?!\\S)`);
  return (text, reference) => {
    const match = pattern.exec(text);
    if (!match) return undefined;
    return { index: match.index, text: match[0], range: resolve(match.groups ?? {}, reference) };
  };
}

/** chrono-node works in the process's zone, so its dates are read with the local getters. */
function getCalendarDate(components: ParsedComponents): CalendarDate {
  const date = components.date();
  return utcDateOf(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Reads "26 jan", "26/01/2027", "4 to 8 jan" or "in 3 days". The day comes before the month. */
function parseExplicitDate(text: string, today: CalendarDate, forwardDate: boolean) {
  const result = chronoParser
    .parse(text, new Date(`${today}T12:00:00`), { forwardDate })
    .filter(({ text: phrase }) => /\d|^in | ago$/.test(phrase) && !phrase.includes('hour'))
    .find(({ start }) => start.isCertain('day'));
  if (!result) return undefined;
  const { start, end } = result;
  const range = { from: getCalendarDate(start), to: getCalendarDate(end ?? start) };
  return { index: result.index, text: result.text, range };
}

/** A date without a year is the closest one, or the coming one if the closest is long past. */
const findExplicitDate: DateFinder = (text, { today, direction }) => {
  const closest = parseExplicitDate(text, today, false);
  const isLongPast = closest && closest.range.to < addDays(today, -RECENT_PAST_DAYS);
  return isLongPast && direction === 'future' ? parseExplicitDate(text, today, true) : closest;
};

const DATE_FINDERS = [
  ...COUNTED_PHRASES.map(createPhraseFinder),
  findExplicitDate,
  ...NAMED_PHRASES.map(createPhraseFinder),
];

function findDate(text: string, reference: DateReference): DateMatch | undefined {
  for (const findMatch of DATE_FINDERS) {
    const match = findMatch(text, reference);
    if (match) return match;
  }
  return undefined;
}

function applyPreposition(
  preposition: Term | undefined,
  range: DateRange,
  reference: DateReference,
) {
  const { today, direction } = reference;
  if (preposition === 'since' && range.from <= today) return { from: range.from, to: today };
  if (direction === 'past' || range.from <= today) return range;
  if (preposition === 'before') return { from: today, to: addDays(range.from, -1) };
  if (preposition === 'after') return { from: addDays(range.to, 1), to: addDays(range.to, 365) };
  return ['by', 'until', 'till'].includes(preposition ?? '') ? { ...range, from: today } : range;
}

function isValidRange(range: DateRange | undefined): range is DateRange {
  return (
    !!range && isCalendarDate(range.from) && isCalendarDate(range.to) && range.from <= range.to
  );
}

/** True for what is left of a date that could not be read, such as "31 feb" or "45/13". */
function isDateFragment(term: Term): boolean {
  return /\d[/-]\d/.test(term) || (term !== 'may' && MONTH_WORDS.includes(term));
}

/** Several date phrases give one period, from the earliest to the latest. */
export function extractPeriod(questionTerms: Term[], reference: DateReference) {
  let text = questionTerms.join(' ');
  const ranges: DateMatch['range'][] = [];
  while (ranges.length < MAX_DATE_PHRASE_COUNT) {
    const match = findDate(text, reference);
    if (!match) break;
    ranges.push(match.range);
    text = `${text.slice(0, match.index)} ${DATE_TERM} ${text.slice(match.index + match.text.length)}`;
  }

  const terms = text.split(' ').filter(Boolean);
  const hasInvalidDate = !ranges.every(isValidRange) || terms.some(isDateFragment);
  const dates = ranges
    .filter(isValidRange)
    .flatMap(({ from, to }) => [from, to])
    .sort();
  const [from, to] = [dates.at(0), dates.at(-1)];
  if (!from || !to) return { terms, hasInvalidDate, period: null };

  const preposition = terms.slice(0, terms.indexOf(DATE_TERM)).findLast((term) => term !== 'the');
  return { terms, hasInvalidDate, period: applyPreposition(preposition, { from, to }, reference) };
}
