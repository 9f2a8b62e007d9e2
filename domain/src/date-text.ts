import type { CalendarDate } from './calendar-date.ts';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

/** Such as "29 Mar 2027", for sentences that the server writes: audit summaries and errors. */
export function formatDateText(date: CalendarDate): string {
  return dateFormat.format(new Date(date));
}
