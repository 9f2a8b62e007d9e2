import {
  type CalendarDate,
  type DateRange,
  daysBetween,
  weekdayOf,
} from '@standup/domain/calendar-date';
import { DAY, HOUR, type Instant, MINUTE } from '@standup/domain/time';
import { useUiStrings } from './strings.ts';

const WEEKDAY_NAMES = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

function getDateParts(date: CalendarDate) {
  const weekday = WEEKDAY_NAMES[weekdayOf(date) - 1];
  const month = MONTH_NAMES[Number(date.slice(5, 7)) - 1];
  if (!weekday || !month) throw new RangeError(`date must be YYYY-MM-DD, but is "${date}"`);
  return {
    weekday,
    shortWeekday: weekday.slice(0, 3),
    day: Number(date.slice(8, 10)),
    month,
    shortMonth: month === 'September' ? 'Sept' : month.slice(0, 3),
    year: date.slice(0, 4),
  };
}

const DATE_STYLES = {
  short: ({ shortWeekday, day, shortMonth }) => `${shortWeekday} ${day} ${shortMonth}`,
  long: ({ weekday, day, month }) => `${weekday} ${day} ${month}`,
  full: ({ weekday, day, month, year }) => `${weekday} ${day} ${month} ${year}`,
  dayMonth: ({ day, shortMonth }) => `${day} ${shortMonth}`,
  withYear: ({ day, shortMonth, year }) => `${day} ${shortMonth} ${year}`,
  month: ({ month, year }) => `${month} ${year}`,
  weekday: ({ weekday }) => weekday,
  weekdayShort: ({ shortWeekday }) => shortWeekday,
  weekdayInitial: ({ weekday }) => weekday.charAt(0),
} satisfies Record<string, (parts: ReturnType<typeof getDateParts>) => string>;

/**
 * Formats `date` in British English. It avoids `Intl.DateTimeFormat`, whose first use loads locale
 * data and took a tenth of the cold start.
 */
export function formatDate(date: CalendarDate, style: keyof typeof DATE_STYLES = 'short'): string {
  return DATE_STYLES[style](getDateParts(date));
}

export const formatRange = ({ from, to }: DateRange) =>
  from === to
    ? formatDate(from)
    : `${formatDate(from, 'dayMonth')} – ${formatDate(to, 'withYear')}`;

export const formatShift = ({ start, end }: { start: string; end: string }) => `${start} – ${end}`;

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function useDateWords() {
  const t = useUiStrings();
  return {
    /** "Today", "Tomorrow", "Yesterday" or the short date. */
    day(date: CalendarDate, today: CalendarDate): string {
      const near = NEAR_DAYS[daysBetween(today, date) + 1];
      return near ? t(near) : formatDate(date);
    },
    ago(instant: string, now: Instant): string {
      const age = now - Date.parse(instant);
      if (age < MINUTE) return t('justNow');
      if (age < HOUR) return t('minutesAgo', { count: Math.floor(age / MINUTE) });
      if (age < DAY) return t('hoursAgo', { count: Math.floor(age / HOUR) });
      return t('daysAgo', { count: Math.floor(age / DAY) });
    },
  };
}
