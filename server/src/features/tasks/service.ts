import type { Change, ChangePage } from '@standup/contract/changes';
import type { NewTask, Task, TaskPatch } from '@standup/contract/tasks';
import type { EditStamp } from '@standup/domain/edit-order';
import { compareUrgency } from '@standup/domain/task';
import { applyTaskEdit, createTaskState } from '@standup/domain/task-edit';
import { isoOf } from '@standup/domain/time';
import type { ActorScope } from '../../http/context.ts';
import { reachable } from '../../refusal.ts';
import { createChangePage } from '../offline/change-feed.ts';
import { once } from '../replays/service.ts';
import { findChangedTasks, findOpenTasks, findTask, type StoredTask, upsertTask } from './store.ts';

type TaskRow = Omit<StoredTask, 'userId' | 'fieldStamps'> & { changeNumber: number };

function presentTask(row: TaskRow): Task {
  const { id, title, status, due, priority, version } = row;
  const completedAt = row.completedAt === null ? null : isoOf(row.completedAt);
  return {
    id,
    title,
    status,
    due,
    priority,
    version,
    completedAt,
    createdAt: isoOf(row.createdAt),
  };
}

function presentChange(row: TaskRow): Change<Task> {
  const { id, changeNumber, deleted } = row;
  return { id, changeNumber, record: deleted ? null : presentTask(row) };
}

function getEditStamp({ now }: ActorScope, input: NewTask | TaskPatch): EditStamp {
  return { editedAt: now - input.queuedMs, deviceId: input.deviceId ?? null };
}

function requireOwnTask<Row extends StoredTask>({ actor }: ActorScope, task: Row | undefined): Row {
  return reachable(task, ({ userId }) => userId === actor.id);
}

async function saveTask({ db, now }: ActorScope, task: StoredTask): Promise<Change<Task>> {
  return presentChange({ ...task, changeNumber: await upsertTask(db, task, now) });
}

export async function listTaskChanges(
  { db, actor }: ActorScope,
  since: number,
): Promise<ChangePage<Task>> {
  const rows = await findChangedTasks(db, { userId: actor.id, since });
  return createChangePage(rows, since, presentChange);
}

/** The actor's tasks that are not done, the most urgent first. */
export async function listOpenTasks({ db, actor }: ActorScope): Promise<Task[]> {
  return (await findOpenTasks(db, actor.id)).map(presentTask).sort(compareUrgency);
}

export function createTask(outerScope: ActorScope, input: NewTask): Promise<Change<Task>> {
  return once(outerScope, { action: 'tasks.create', writeId: input.writeId }, async (scope) => {
    const existing = await findTask(scope.db, input.id);
    if (existing) return presentChange(requireOwnTask(scope, existing));

    const stamp = getEditStamp(scope, input);
    return saveTask(scope, {
      ...createTaskState(input, stamp),
      id: input.id,
      userId: scope.actor.id,
      createdAt: stamp.editedAt,
      deleted: false,
    });
  });
}

/** An edit to a deleted task succeeds without effect: the deletion wins in either order. */
export function editTask(outerScope: ActorScope, input: TaskPatch): Promise<Change<Task>> {
  return once(outerScope, { action: 'tasks.edit', writeId: input.writeId }, async (scope) => {
    const task = requireOwnTask(scope, await findTask(scope.db, input.id));
    if (task.deleted) return presentChange(task);

    const edit = { ...getEditStamp(scope, input), fields: input, baseVersion: input.baseVersion };
    return saveTask(scope, applyTaskEdit(task, edit));
  });
}

export function deleteTask(
  outerScope: ActorScope,
  { id, writeId }: { id: string; writeId?: string },
): Promise<Change<Task>> {
  return once(outerScope, { action: 'tasks.delete', writeId }, async (scope) => {
    const task = requireOwnTask(scope, await findTask(scope.db, id));
    return saveTask(scope, { ...task, title: '', deleted: true });
  });
}
