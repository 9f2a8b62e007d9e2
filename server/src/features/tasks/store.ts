import type { TaskState } from '@standup/domain/task-edit';
import type { Instant } from '@standup/domain/time';
import { sql } from 'kysely';
import type { Db } from '../../db/database.ts';
import { epochMs } from '../../db/expressions.ts';
import { type Params, prepared } from '../../db/prepared.ts';
import { CHANGE_PAGE_SIZE, hasNextColumn, selectNextChangeNumber } from '../offline/change-feed.ts';

export interface StoredTask extends TaskState {
  id: string;
  userId: string;
  createdAt: Instant;
  deleted: boolean;
}

function selectTasks(db: Db) {
  return db
    .selectFrom('tasks')
    .select(({ ref }) => [
      'id',
      'title',
      'status',
      'due',
      'priority',
      'version',
      'deleted',
      'change_number as changeNumber',
      epochMs(ref('created_at')).as('createdAt'),
      epochMs(ref('completed_at')).as('completedAt'),
    ]);
}

export function findTask(db: Db, id: string) {
  return selectTasks(db)
    .select(['user_id as userId', sql<TaskState['fieldStamps']>`field_stamps`.as('fieldStamps')])
    .where('id', '=', id)
    .executeTakeFirst();
}

export const findChangedTasks = prepared((db, params: Params<{ userId: string; since: number }>) =>
  selectTasks(db)
    .select(hasNextColumn)
    .where('user_id', '=', params.userId)
    .where('change_number', '>', params.since)
    .orderBy('change_number')
    .limit(CHANGE_PAGE_SIZE),
);

export function findOpenTasks(db: Db, userId: string) {
  return selectTasks(db)
    .where('user_id', '=', userId)
    .where('status', '<>', sql.lit('done'))
    .where('deleted', '=', sql.lit(false))
    .orderBy('created_at', 'desc')
    .execute();
}

/** Returns the change number that the row was given. */
export async function upsertTask(db: Db, task: StoredTask, now: Instant): Promise<number> {
  const columns = {
    title: task.title,
    status: task.status,
    due: task.due,
    priority: task.priority,
    version: task.version,
    field_stamps: JSON.stringify(task.fieldStamps),
    completed_at: task.completedAt === null ? null : new Date(task.completedAt),
    deleted: task.deleted,
    change_number: selectNextChangeNumber('tasks', task.userId, now),
  };
  const { changeNumber } = await db
    .insertInto('tasks')
    .values({ ...columns, id: task.id, user_id: task.userId, created_at: new Date(task.createdAt) })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(columns).where('tasks.user_id', '=', task.userId),
    )
    .returning('change_number as changeNumber')
    .executeTakeFirstOrThrow();
  return changeNumber;
}
