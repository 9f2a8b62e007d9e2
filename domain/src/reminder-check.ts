import type { CalendarDate } from './calendar-date.ts';
import { reminderAt } from './reminder.ts';
import type { Schedule } from './schedule.ts';
import type { Instant, WallTime } from './time.ts';
import { workDayAt } from './work-day.ts';

export interface ReminderRecipient extends Schedule {
  isActive: boolean;
  /** Null means the start of the shift. */
  reminderTime: WallTime | null;
  lastPostedDate: CalendarDate | null;
  lastRemindedDate: CalendarDate | null;
}

export interface ReminderCheck {
  workDate: CalendarDate;
  /** True on a working day without full leave, until the recipient posts. */
  isPostExpected: boolean;
  isReminderDue: boolean;
  /** The earliest instant at which a reminder can fall due, if the schedule does not change. */
  nextCheckAt: Instant;
}

export function checkReminder(recipient: ReminderRecipient, now: Instant): ReminderCheck {
  const { isActive, reminderTime, lastPostedDate, lastRemindedDate } = recipient;
  const day = workDayAt(recipient, now);
  const remindAt = reminderAt(day, reminderTime);
  const isPostExpected = isActive && remindAt !== null && lastPostedDate !== day.date;
  const isReminderPending = isPostExpected && lastRemindedDate !== day.date;

  return {
    workDate: day.date,
    isPostExpected,
    isReminderDue: isReminderPending && remindAt <= now,
    nextCheckAt:
      isReminderPending && remindAt > now ? Math.min(remindAt, day.closesAt) : day.closesAt,
  };
}
