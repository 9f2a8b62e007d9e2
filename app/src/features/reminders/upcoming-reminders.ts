import type { ScheduledDay } from '@standup/contract/home';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Instant } from '@standup/domain/time';

export interface UpcomingReminder {
  date: CalendarDate;
  /** On the server's clock. */
  remindAt: Instant;
  /** Null if the deadline is not after `remindAt`. */
  deadlineTime: string | null;
}

/** Lists the reminders of `schedule` after `now`, except the one for `postedDate`. */
export function listUpcomingReminders(
  schedule: ScheduledDay[],
  postedDate: CalendarDate | null,
  now: Instant,
): UpcomingReminder[] {
  return schedule.flatMap((day, index) => {
    if (day.remindAt === null || day.date === postedDate) return [];
    // Like the server's, a reminder fires only while its date is the current work date.
    const previousDay = schedule[index - 1];
    const opensAt = previousDay ? Date.parse(previousDay.closesAt) : -Infinity;
    const remindAt = Math.max(Date.parse(day.remindAt), opensAt);
    if (remindAt <= now || remindAt >= Date.parse(day.closesAt)) return [];

    const isBeforeDeadline = day.deadline !== null && remindAt < Date.parse(day.deadline);
    return [{ date: day.date, remindAt, deadlineTime: isBeforeDeadline ? day.deadlineTime : null }];
  });
}
