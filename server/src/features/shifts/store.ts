import type { WeeklyShift } from '@standup/domain/shift';
import { buildBulkInsert } from '../../db/bulk-insert.ts';
import type { Db } from '../../db/database.ts';
import { anyOf } from '../../db/expressions.ts';

export interface PersonShifts {
  id: string;
  shifts: WeeklyShift[];
}

const COLUMNS = ['user_id', 'weekday', 'start_time', 'end_time'] as const;

export async function replaceShifts(db: Db, people: PersonShifts[]): Promise<void> {
  const rows = people.flatMap(({ id, shifts }) =>
    shifts.map(({ weekday, start, end }) => ({
      user_id: id,
      weekday,
      start_time: start,
      end_time: end,
    })),
  );
  await db
    .deleteFrom('shifts')
    .where('user_id', '=', anyOf(people.map(({ id }) => id)))
    .execute();
  await buildBulkInsert(db, 'shifts', COLUMNS, rows).execute();
}
