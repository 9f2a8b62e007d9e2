import type { Change, ChangePage } from '@standup/contract/changes';
import type { Instant } from '@standup/domain/time';
import { sql } from 'kysely';

export const CHANGE_PAGE_SIZE = 1000;

/**
 * The user must be locked, so that the numbers increase in commit order. They are at least `now`,
 * so that changes made after restoring a backup are still ahead of every device's cursor.
 */
export function selectNextChangeNumber(table: 'tasks' | 'notes', userId: string, now: Instant) {
  return sql<number>`(
    select greatest(max(change_number) + 1, ${Math.round(now)}::bigint, 1)
    from ${sql.table(table)} where user_id = ${userId})`;
}

/** For a query ordered by `change_number`: whether another row follows this one. */
export const hasNextColumn =
  sql<boolean>`lead(change_number) over (order by change_number) is not null`.as('hasNext');

export function createChangePage<Row extends { changeNumber: number; hasNext: boolean }, Value>(
  rows: Row[],
  since: number,
  presentChange: (row: Row) => Change<Value>,
): ChangePage<Value> {
  const lastRow = rows.at(-1);
  return {
    changes: rows.map(presentChange),
    cursor: lastRow?.changeNumber ?? since,
    hasMore: lastRow?.hasNext ?? false,
  };
}
