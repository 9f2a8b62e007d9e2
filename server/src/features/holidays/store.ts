import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Db } from '../../db/database.ts';

export async function insertManualHoliday(
  db: Db,
  orgId: string,
  holiday: { date: CalendarDate; name: string },
): Promise<void> {
  await db
    .insertInto('holidays')
    .values({ ...holiday, org_id: orgId, source: 'manual' })
    .execute();
}
