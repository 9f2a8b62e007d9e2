import type { CalendarDate, DateRange } from '@standup/domain/calendar-date';

const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

/** For audit events, notifications and refusals: `9 Feb 2027`. */
export function formatDate(date: CalendarDate): string {
  return DATE_FORMAT.format(new Date(date));
}

export function formatDateRange({ from, to }: DateRange): string {
  return from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`;
}
