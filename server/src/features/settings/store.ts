import type { WallTime } from '@standup/domain/time';
import type { Db } from '../../db/database.ts';

export interface ReminderSettings {
  reminderTime: WallTime | null;
  remindByEmail: boolean;
}

export function findReminderSettings(db: Db, userId: string): Promise<ReminderSettings> {
  return db
    .selectFrom('users')
    .select(['reminder_time as reminderTime', 'remind_by_email as remindByEmail'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** An undefined field keeps its stored value. */
export async function saveReminderSettings(
  db: Db,
  userId: string,
  { reminderTime, remindByEmail }: Partial<ReminderSettings>,
): Promise<void> {
  if (reminderTime === undefined && remindByEmail === undefined) return;
  await db
    .updateTable('users')
    .set({ reminder_time: reminderTime, remind_by_email: remindByEmail })
    .where('id', '=', userId)
    .execute();
}
