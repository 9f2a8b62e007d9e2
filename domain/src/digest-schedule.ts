import type { CalendarDate } from './calendar-date.ts';
import { type Instant, getMinuteOfDay, type WallTime } from './time.ts';
import { instantAt, localDateAt } from './zone.ts';

interface DigestSchedule {
  timezone: string;
  sendTime: WallTime;
  /** When the digest was enabled or its time changed. Null if it has never been configured. */
  scheduledAt: Instant | null;
  /** The latest date that has been handled. */
  claimedDate: CalendarDate | null;
}

/** The local date whose digest is due at `now`. A missed digest stays due until midnight. */
export function findDueDigestDate(schedule: DigestSchedule, now: Instant): CalendarDate | null {
  const { timezone, sendTime, scheduledAt, claimedDate } = schedule;
  const date = localDateAt(timezone, now);
  if (scheduledAt === null || (claimedDate !== null && claimedDate >= date)) return null;

  const sendAt = instantAt(timezone, date, getMinuteOfDay(sendTime));
  return scheduledAt <= sendAt && sendAt <= now ? date : null;
}
