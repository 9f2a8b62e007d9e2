import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Db } from '../../db/database.ts';

export async function hasGameXp(db: Db, userId: string, date: CalendarDate): Promise<boolean> {
  const xpEvent = await db
    .selectFrom('xp_events')
    .select('points')
    .where('user_id', '=', userId)
    .where('date', '=', date)
    .where('source', '=', 'game')
    .executeTakeFirst();
  return xpEvent !== undefined;
}
