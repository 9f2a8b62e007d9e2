import { LIST_BULLET } from '@standup/contract/assistant';
import { type CalendarDate, type DateRange, daysBetween } from '@standup/domain/calendar-date';
import type { LeaveKind } from '@standup/domain/vocabulary';
import type { WorkDay } from '@standup/domain/work-day';

const MAX_LIST_LENGTH = 25;
const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'];

const LEAVE_NAMES: Record<LeaveKind, string> = {
  annual: 'annual leave',
  sick: 'sick leave',
  unpaid: 'unpaid leave',
  other: 'leave',
};

/** It repeats no name, so a user outside the asker's teams looks the same as an unknown one. */
export const NAME_NOT_FOUND = "I can't find anyone by that name in your team.";

function createDayFormat(style: 'long' | 'short') {
  return new Intl.DateTimeFormat('en-GB', {
    weekday: style,
    day: 'numeric',
    month: style,
    timeZone: 'UTC',
  });
}

const DAY_FORMATS = { long: createDayFormat('long'), short: createDayFormat('short') };
const conjunctionFormat = new Intl.ListFormat('en-GB');

/** "Tuesday 12 January" or "Tue 12 Jan", with the year if it is not the year of `today`. */
export function formatDay(
  date: CalendarDate,
  today: CalendarDate,
  style: keyof typeof DAY_FORMATS = 'long',
): string {
  const day = DAY_FORMATS[style].format(new Date(date)).replace(',', '');
  const year = date.slice(0, 4);
  return today.startsWith(year) ? day : `${day} ${year}`;
}

/** Ends a sentence: "today, Tuesday 12 January", "on Friday 8 January" or "from … to …". */
export function formatPeriod({ from, to }: DateRange, today: CalendarDate): string {
  if (from !== to) return `from ${formatDay(from, today)} to ${formatDay(to, today)}`;
  const relativeDay = RELATIVE_DAYS[daysBetween(today, from) + 1];
  return `${relativeDay ? `${relativeDay},` : 'on'} ${formatDay(from, today)}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? singular : plural}`;
}

/** Like `formatCount`, with "no" in place of 0. */
export function formatAmount(count: number, singular: string, plural = `${singular}s`): string {
  return count === 0 ? `no ${plural}` : formatCount(count, singular, plural);
}

export function formatPeopleCount(count: number): string {
  return count === 0 ? 'Nobody' : formatCount(count, 'person', 'people');
}

export function formatNames(records: { name: string }[]): string {
  return conjunctionFormat.format(records.map(({ name }) => name));
}

/** The lines of a list under `heading`, which is a sentence without its final punctuation. */
export function formatList(heading: string, items: string[]): string[] {
  if (items.length === 0) return [`${heading}.`];
  const lines = items
    .slice(0, MAX_LIST_LENGTH)
    .map((item) => LIST_BULLET + item.replace(/\s+/g, ' '));
  const omittedCount = items.length - lines.length;
  return [`${heading}:`, ...lines, ...(omittedCount > 0 ? [`And ${omittedCount} more.`] : [])];
}

/** Appends the non-empty `details` in brackets. */
export function formatWithDetails(text: string, details: (string | false | null)[]): string {
  const presentDetails = details.filter(Boolean);
  return presentDetails.length > 0 ? `${text} (${presentDetails.join(', ')})` : text;
}

/** Null for a weekly day off. It names the kind of leave, so the caller checks the permission. */
export function formatOffReason({ leave, plan }: WorkDay): string | null {
  return leave ? LEAVE_NAMES[leave.kind] : plan.holidayName;
}
