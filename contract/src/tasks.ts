import { LIMITS } from '@standup/domain/limits';
import { TASK_PRIORITIES, TASK_STATUSES } from '@standup/domain/task';
import * as v from 'valibot';
import {
  changeQuery,
  createChangePageSchema,
  createChangeSchema,
  recordVersion,
} from './changes.ts';
import { calendarDate, id, queuedWrite, requiredText } from './fields.ts';
import { date, instant, uuid } from './replies.ts';
import { route } from './route.ts';

const title = requiredText(LIMITS.name, 'Enter a title');
const status = v.picklist(TASK_STATUSES);
const priority = v.picklist(TASK_PRIORITIES);

const task = v.object({
  id: uuid,
  title: v.string(),
  status,
  due: v.nullable(date),
  priority,
  version: v.number(),
  createdAt: instant,
  /** When it was moved to Done. Null in every other status. */
  completedAt: v.nullable(instant),
});
export type Task = v.InferOutput<typeof task>;

export const taskForm = v.object({
  title,
  status: v.optional(status, 'todo'),
  due: v.nullish(calendarDate, null),
  priority: v.optional(priority, 'medium'),
});

const newTask = v.object({ id, ...taskForm.entries, ...queuedWrite });
export type NewTask = v.InferOutput<typeof newTask>;

const taskPatch = v.object({
  id,
  title: v.optional(title),
  status: v.optional(status),
  due: v.nullish(calendarDate),
  priority: v.optional(priority),
  baseVersion: v.optional(recordVersion, 0),
  ...queuedWrite,
});
export type TaskPatch = v.InferOutput<typeof taskPatch>;

const taskChange = createChangeSchema(task);

export const tasks = {
  changes: route('GET', '/api/tasks/changes', "One's own tasks that changed after a cursor")
    .input(changeQuery)
    .output(createChangePageSchema(task)),
  create: route('POST', '/api/tasks', 'Create a task').input(newTask).output(taskChange),
  edit: route('PATCH', '/api/tasks/{id}', 'Move a task, or change some of its fields')
    .input(taskPatch)
    .output(taskChange),
  delete: route('DELETE', '/api/tasks/{id}', 'Delete a task')
    .input(v.object({ id, ...queuedWrite }))
    .output(taskChange),
};
