import type { Change } from '@standup/contract/changes';
import type { Task } from '@standup/contract/tasks';
import type { TaskFields } from '@standup/domain/task';
import type { QueuedWrite, WriteContext } from '../../data/queued-write.ts';

interface TaskWrite {
  id: string;
  title: string;
  /** ISO 8601, by the app's clock. It orders the list until the server has given its own time. */
  editedAt: string;
}

export type TaskCreation = TaskWrite & TaskFields;
export type TaskEditing = TaskWrite & { fields: Partial<TaskFields>; baseVersion: number };

const taskWrite = {
  recordOf: ({ id }: TaskWrite) => `task/${id}`,
  textOf: ({ title }: TaskWrite) => title,
  confirm: ({ replicas }: WriteContext, _input: TaskWrite, change: Change<Task>) =>
    replicas.tasks.applyChange(change),
};

export const createTask: QueuedWrite<TaskCreation, Change<Task>> = {
  ...taskWrite,
  kind: 'tasks.create',
  send: (api, { editedAt, ...input }) => api.tasks.create(input),
};

export const editTask: QueuedWrite<TaskEditing, Change<Task>> = {
  ...taskWrite,
  kind: 'tasks.edit',
  textOf: ({ title, fields }) => fields.title ?? title,
  send: (api, { editedAt, title, fields, ...input }) => api.tasks.edit({ ...input, ...fields }),
};

export const deleteTask: QueuedWrite<TaskWrite, Change<Task>> = {
  ...taskWrite,
  kind: 'tasks.delete',
  send: (api, { editedAt, title, ...input }) => api.tasks.delete(input),
};
