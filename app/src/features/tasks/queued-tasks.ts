import type { Task } from '@standup/contract/tasks';
import { isWriteOf, type WaitingWrite } from '../../data/queued-write.ts';
import { createTask, deleteTask, editTask, type TaskCreation, type TaskEditing } from './writes.ts';

export interface LocalTask extends Task {
  /** Set while a change to the task is in the outbox. */
  isQueued?: true;
}

function createLocalTask({ editedAt, ...fields }: TaskCreation): LocalTask {
  const completedAt = fields.status === 'done' ? editedAt : null;
  return { ...fields, version: 0, createdAt: editedAt, completedAt, isQueued: true };
}

function editLocalTask(task: Task, { fields, editedAt }: TaskEditing): LocalTask {
  const edited = { ...task, ...fields };
  const completedAt = edited.status === 'done' ? (task.completedAt ?? editedAt) : null;
  return { ...edited, completedAt, isQueued: true };
}

/** The tasks as they will be once the server has accepted `writes`. */
export function applyQueuedTaskWrites(confirmed: Task[], writes: WaitingWrite[]): LocalTask[] {
  const taskWrites = writes.filter(
    ({ kind, failure }) => kind.startsWith('tasks.') && !failure?.refused,
  );
  if (taskWrites.length === 0) return confirmed;

  const tasksById = new Map<string, LocalTask>(confirmed.map((task) => [task.id, task]));
  for (const write of taskWrites) {
    if (isWriteOf(createTask, write) && !tasksById.has(write.input.id))
      tasksById.set(write.input.id, createLocalTask(write.input));
    if (isWriteOf(deleteTask, write)) tasksById.delete(write.input.id);
    if (isWriteOf(editTask, write)) {
      const task = tasksById.get(write.input.id);
      if (task) tasksById.set(task.id, editLocalTask(task, write.input));
    }
  }
  return [...tasksById.values()];
}
