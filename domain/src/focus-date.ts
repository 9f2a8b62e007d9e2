import { addDays, type CalendarDate } from './calendar-date.ts';
import { nextWorkingDay, type Schedule } from './schedule.ts';

/**
 * The date of an open focus item under the current `schedule`, which may have changed since the
 * item got its `forDate`. A `forDate` before `today` stays.
 */
export function getFocusDate(
  schedule: Schedule,
  today: CalendarDate,
  { forDate, isFromToday }: { forDate: CalendarDate; isFromToday: boolean },
): CalendarDate {
  if (forDate < today) return forDate;
  return nextWorkingDay(schedule, isFromToday ? today : addDays(today, -1)) ?? forDate;
}
