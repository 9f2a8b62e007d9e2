import {
  addDays,
  type CalendarDate,
  type DateRange,
  datesIn,
  mondayOf,
  monthOf,
  weekdayOf,
  weekOf,
} from '@standup/domain/calendar-date';
import { getYear } from '@standup/domain/calendar-year';
import { COUNTS, MONTHS, ORDINALS, WEEKDAYS } from './date-words.ts';

export interface DateReference {
  today: CalendarDate;
  /** Decides whether a bare "Monday" or "March" is the latest one or the coming one. */
  direction: 'past' | 'future';
}

type Groups = Partial<Record<string, string>>;

/** Turns the named groups of a phrase pattern into dates. */
export type Resolver = (groups: Groups, reference: DateReference) => DateRange | undefined;

function getOffset(modifier = ''): number {
  if (['next', 'following'].includes(modifier)) return 1;
  return ['last', 'previous', 'past'].includes(modifier) ? -1 : 0;
}

export function getSingleDay(date: CalendarDate): DateRange {
  return { from: date, to: date };
}

export function createDayResolver(offset: number): Resolver {
  return (_groups, { today }) => getSingleDay(addDays(today, offset));
}

function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(5, 7)) - 1;
}

/** The quarter or year, for a `monthCount` of 3 or 12, that is `offset` from the current one. */
function getMonthBlock(today: CalendarDate, monthCount: number, offset: number): DateRange {
  const start = offset * monthCount - (getMonthIndex(today) % monthCount);
  return { from: monthOf(today, start).from, to: monthOf(today, start + monthCount - 1).to };
}

export const resolveRollingPeriod: Resolver = (
  { modifier, count = '', unit },
  { today, direction },
) => {
  const unitCount =
    { few: 3, 'couple of': 2 }[count] ?? (Number(count) || COUNTS.indexOf(count) + 1);
  const dayCount = unit ? unitCount * ({ days: 1, weeks: 7 }[unit] ?? 30) : 14;
  const isPast = getOffset(modifier) === 0 ? direction === 'past' : getOffset(modifier) < 0;
  return isPast
    ? { from: addDays(today, 1 - dayCount), to: today }
    : { from: today, to: addDays(today, dayCount) };
};

export const resolveCalendarPeriod: Resolver = ({ modifier, unit }, { today }) => {
  const isComing = modifier?.endsWith('coming') && unit !== 'weekend';
  const offset = isComing ? 1 : getOffset(modifier);
  if (unit === 'month') return monthOf(today, offset);
  if (unit === 'quarter') return getMonthBlock(today, 3, offset);
  if (unit === 'year') return getMonthBlock(today, 12, offset);
  const week = weekOf(addDays(today, 7 * offset));
  return unit === 'weekend' ? { from: addDays(week.to, -1), to: week.to } : week;
};

export const resolveMonth: Resolver = ({ modifier, month = '', year }, { today, direction }) => {
  const offset = MONTHS.findIndex((name) => name.startsWith(month)) - getMonthIndex(today);
  if (year) return monthOf(today, offset + 12 * (Number(year) - getYear(today)));
  if (offset === 0) return monthOf(today, 12 * getOffset(modifier));
  const isPast = getOffset(modifier) === 0 ? direction === 'past' : getOffset(modifier) < 0;
  return monthOf(today, isPast ? (offset - 12) % 12 : (offset + 12) % 12);
};

export const resolveWeekday: Resolver = (
  { modifier, weekday = '', weekLater },
  { today, direction },
) => {
  const offset = WEEKDAYS.indexOf(weekday) + 1 - weekdayOf(today);
  const daysAhead = (offset + 7) % 7;
  if (weekLater) return getSingleDay(addDays(today, daysAhead + 7));
  if (getOffset(modifier) > 0) return getSingleDay(addDays(today, offset + 7));
  const isPast = getOffset(modifier) < 0 || (direction === 'past' && daysAhead > 0);
  return getSingleDay(addDays(today, isPast ? daysAhead - 7 : daysAhead));
};

export const resolveWeekdayOfWeek: Resolver = ({ modifier, weekday = '' }, { today }) =>
  getSingleDay(addDays(mondayOf(today), 7 * getOffset(modifier) + WEEKDAYS.indexOf(weekday)));

/** The date that `findInMonth` gives for this month, or for the next one in the direction. */
function findMonthlyDate(
  { today, direction }: DateReference,
  findInMonth: (month: DateRange) => CalendarDate | undefined,
): CalendarDate | undefined {
  return (direction === 'past' ? [0, -1, -2, -3] : [0, 1, 2, 3])
    .map((offset) => findInMonth(monthOf(today, offset)))
    .find((date) => date && (direction === 'past' ? date <= today : date >= today));
}

export const resolveNthWeekday: Resolver = (groups, reference) => {
  const { ordinal = '', weekday, month, unit } = groups;
  const index = ordinal === 'last' ? -1 : (parseInt(ordinal) || ORDINALS.indexOf(ordinal) + 1) - 1;
  const findInMonth = (range: DateRange) =>
    datesIn(range)
      .filter((date) => WEEKDAYS[weekdayOf(date) - 1] === weekday)
      .at(index);
  const namedMonth =
    (month || unit) && (month ? resolveMonth : resolveCalendarPeriod)(groups, reference);
  const date = namedMonth ? findInMonth(namedMonth) : findMonthlyDate(reference, findInMonth);
  return date ? getSingleDay(date) : undefined;
};

export const resolveDayOfMonth: Resolver = ({ day }, reference) => {
  const date = findMonthlyDate(reference, (month) => datesIn(month)[Number(day) - 1]);
  return date ? getSingleDay(date) : undefined;
};
