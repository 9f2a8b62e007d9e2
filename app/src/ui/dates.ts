import { type CalendarDate, type DateRange, daysBetween } from '@standup/domain/calendar-date';
import { DAY, HOUR, type Instant, MINUTE } from '@standup/domain/time';
import { useUiStrings } from './strings.ts';

const STYLES = {
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof STYLES;

const formats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

/** A calendar date has no zone, so it is both read and written as UTC. */
export function formatDate(date: CalendarDate, style: DateStyle = 'short'): string {
  formats[style] ??= new Intl.DateTimeFormat('en-GB', { ...STYLES[style], timeZone: 'UTC' });
  return formats[style].format(new Date(date)).replace(',', '');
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
