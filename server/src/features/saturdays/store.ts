import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Db } from '../../db/database.ts';

export async function insertWorkingSaturday(
  db: Db,
  orgId: string,
  date: CalendarDate,
): Promise<void> {
  await db
    .insertInto('working_saturdays')
    .values({ org_id: orgId, date })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
