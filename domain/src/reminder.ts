import { spanOf } from './shift.ts';
import { type Instant, MINUTES_PER_DAY, getMinuteOfDay, type WallTime } from './time.ts';
import type { WorkDay } from './work-day.ts';
import { instantAt } from './zone.ts';

/** When to remind someone on a day: at their chosen time, or else as their work starts. Null on a free day. */
export function reminderAt(
  { plan, shift, leave }: WorkDay,
  chosen: WallTime | null,
): Instant | null {
  if (!shift || !plan.shift) return null;
  const { start, middle, end } = spanOf(plan.shift);
  let minutes = chosen ? getMinuteOfDay(chosen) : start;
  // On a night shift, a time in the small hours means the morning after.
  if (minutes + MINUTES_PER_DAY < end) minutes += MINUTES_PER_DAY;
  if (leave?.part === 'morning') minutes = Math.max(minutes, middle);
  if (leave?.part === 'afternoon' && minutes >= middle) minutes = start;
  return instantAt(plan.zone, plan.date, minutes);
}
