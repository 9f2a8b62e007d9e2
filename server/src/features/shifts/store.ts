import type { WeeklyShift } from '@standup/domain/shift';
import { buildBulkInsert } from '../../db/bulk-insert.ts';
import type { Db } from '../../db/database.ts';
import { anyOf } from '../../db/expressions.ts';

export interface ShiftPattern {
  id: number;
  hasShift: boolean;
}

const COLUMNS = ['pattern_id', 'weekday', 'start_time', 'end_time'] as const;

export async function insertPattern(
  db: Db,
  orgId: string,
  shifts: WeeklyShift[],
): Promise<ShiftPattern> {
  const { id } = await db
    .insertInto('shift_patterns')
    .values({ org_id: orgId })
    .returning('id')
    .executeTakeFirstOrThrow();
  const rows = shifts.map(({ weekday, start, end }) => ({
    pattern_id: id,
    weekday,
    start_time: start,
    end_time: end,
  }));
  await buildBulkInsert(db, 'pattern_shifts', COLUMNS, rows).execute();
  return { id, hasShift: shifts.length > 0 };
}

export async function saveUserPattern(
  db: Db,
  userIds: string[],
  { id, hasShift }: ShiftPattern,
): Promise<void> {
  await db
    .updateTable('users')
    .set({ shift_pattern_id: id, has_shift: hasShift })
    .where('id', '=', anyOf(userIds))
    .execute();
}

/** The pattern is the newest, so it replaces each user's own without a write to their row. */
export async function saveOrganisationPattern(
  db: Db,
  orgId: string,
  { id, hasShift }: ShiftPattern,
): Promise<void> {
  await db
    .updateTable('organisations')
    .set({ shift_pattern_id: id })
    .where('id', '=', orgId)
    .execute();
  await db
    .updateTable('users')
    .set({ has_shift: hasShift })
    .where('org_id', '=', orgId)
    .where('has_shift', '=', !hasShift)
    .execute();
}
