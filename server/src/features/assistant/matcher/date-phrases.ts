import {
  createDayResolver,
  resolveCalendarPeriod,
  resolveDayOfMonth,
  resolveMonth,
  resolveNthWeekday,
  type Resolver,
  resolveRollingPeriod,
  resolveWeekday,
  resolveWeekdayOfWeek,
} from './date-resolvers.ts';
import { COUNTS, MONTH_WORDS, ORDINALS, WEEKDAYS } from './date-words.ts';

const MODIFIERS = 'this coming|this|current|coming|upcoming|next|following|last|previous|past';
const MODIFIER = `(?:(?<modifier>${MODIFIERS}) )?`;
const WEEKDAY = `(?<weekday>${WEEKDAYS.join('|')})`;
const MONTH = `(?<month>${MONTH_WORDS.join('|')})`;
const DAY_OF_MONTH = '(?<day>\\d\\d?)(?:st|nd|rd|th)';
const ORDINAL = `(?<ordinal>[1-5](?:st|nd|rd|th)|${ORDINALS.join('|')}|last(?= \\w+ (?:of|in) ))`;

export type DatePhrase = [pattern: string, resolve: Resolver];

/** Tried before chrono-node, which would read a part of each as a single day. */
export const COUNTED_PHRASES: DatePhrase[] = [
  [
    `(?<modifier>${MODIFIERS}|within) (?<count>[1-9]\\d{0,2}|few|couple of|${COUNTS.join('|')}) (?<unit>days|weeks|months)`,
    resolveRollingPeriod,
  ],
  [`${MODIFIER}fortnight`, resolveRollingPeriod],
  [
    `${ORDINAL} ${WEEKDAY}(?: (?:of |in )?(?:the )?${MODIFIER}(?:${MONTH}|(?<unit>month)))?`,
    resolveNthWeekday,
  ],
];

/** Tried after chrono-node, which has no ranges for these and starts its week on Sunday. */
export const NAMED_PHRASES: DatePhrase[] = [
  ['day after tomorrow', createDayResolver(2)],
  ['day before yesterday', createDayResolver(-2)],
  ['tomorrow', createDayResolver(1)],
  ['yesterday|last night', createDayResolver(-1)],
  [`${WEEKDAY} (?:the )?${DAY_OF_MONTH}`, resolveDayOfMonth],
  [`${WEEKDAY} (?:of )?(?<modifier>${MODIFIERS}) week`, resolveWeekdayOfWeek],
  [`(?<modifier>${MODIFIERS}) week (?:on |'s )?${WEEKDAY}`, resolveWeekdayOfWeek],
  [`(?<weekLater>next to next|a week on) ${WEEKDAY}`, resolveWeekday],
  [`${MODIFIER}${WEEKDAY}(?<weekLater> week| after next)?`, resolveWeekday],
  ['today|tonight|this (?:morning|afternoon|evening)', createDayResolver(0)],
  ['eod|cob|cop|(?:end|close) of (?:the )?(?:day|play|business)', createDayResolver(0)],
  [`(?<!\\d\\w{0,2} )${MODIFIER}${MONTH}(?: (?<year>\\d{4}))?(?! \\d| be| have)`, resolveMonth],
  [
    `(?:end of (?:the )?)?${MODIFIER}(?<unit>weekend|week|month|quarter|year)(?: end)?|eow`,
    resolveCalendarPeriod,
  ],
  [`${DAY_OF_MONTH}(?! place| position| rank)`, resolveDayOfMonth],
  ['(?<year>20\\d\\d)', ({ year }) => ({ from: `${year}-01-01`, to: `${year}-12-31` })],
];
