// A user's weekly shifts as one string, such as `1 09:00 17:00,2 09:00 17:00`. It is a third of the
// size of JSON, and most users have the same one, so it is parsed once.
import { memoize } from '@standup/domain/memoize';
import type { WeeklyShift } from '@standup/domain/shift';
import { sql } from 'kysely';

/** A subquery on the outer `users` and `organisations` rows. The later of their patterns applies. */
export const packedShifts = sql<string>`(
  select coalesce(string_agg(weekday || ' ' || start_time || ' ' || end_time, ','), '')
  from pattern_shifts
  where pattern_id = greatest(users.shift_pattern_id, organisations.shift_pattern_id))`;

/** Callers share the result, and must not modify it. */
export const unpackShifts = memoize((packed: string): WeeklyShift[] => {
  if (packed === '') return [];
  return packed.split(',').map((shift) => {
    const [weekday, start = '', end = ''] = shift.split(' ');
    return { weekday: Number(weekday), start, end };
  });
});
