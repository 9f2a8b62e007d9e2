import { type CalendarDate, monthOf } from '@standup/domain/calendar-date';

/** The route parameters that open one day of a user's timesheet, within its month. */
export function getDayParams(userId: string, date: CalendarDate): ScreenParams['PersonTimesheet'] {
  return { person: userId, ...monthOf(date), day: date };
}
