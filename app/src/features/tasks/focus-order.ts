import type { Task } from '@standup/contract/tasks';
import { sortTasks, type TaskGroups } from './task-groups.ts';

export const ADD_TASK_ELEMENT_ID = 'add-task';

export function getTaskElementId({ id }: Task): string {
  return `task-${id}`;
}

/** The elements that can take the focus when `task` leaves its list, in order of preference. */
export function listFocusTargets(task: Task, groups: TaskGroups | undefined): string[] {
  const tasks = sortTasks(groups?.[task.status] ?? []);
  const index = tasks.findIndex(({ id }) => id === task.id);
  const candidates = [task, tasks[index + 1], tasks[index - 1]].filter(
    (candidate) => candidate !== undefined,
  );
  return [...candidates.map(getTaskElementId), ADD_TASK_ELEMENT_ID];
}
