import type { DateRange } from './calendar-date.ts';

/** At four bytes a code point, the whole name stays within a file system's 255 bytes. */
const MAX_SUBJECT_LENGTH = 40;

/** For example `timesheet-Core-2027-03-01-to-2027-03-31-days.csv`. It contains no path separator. */
export function getTimesheetFileName(
  subjectName: string,
  { from, to, layout }: DateRange & { layout: string },
): string {
  const subject = Array.from(subjectName).slice(0, MAX_SUBJECT_LENGTH).join('');
  const words = subject.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['timesheet', ...words, from, 'to', to, layout].join('-')}.csv`;
}
