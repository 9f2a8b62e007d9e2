import { compareUrgency, type TaskStatus } from '@standup/domain/task';
import { compareLatestFirst } from '../../data/compare-instants.ts';
import type { LocalTask } from './queued-tasks.ts';

export type TaskGroups = Record<TaskStatus, LocalTask[]>;

function compareTasks(first: LocalTask, second: LocalTask): number {
  return (
    compareLatestFirst(first.completedAt ?? '', second.completedAt ?? '') ||
    compareUrgency(first, second) ||
    compareLatestFirst(first.createdAt, second.createdAt)
  );
}

/** Open tasks have the most urgent first, and done tasks the most recently completed. */
export function sortTasks(tasks: LocalTask[]): LocalTask[] {
  return [...tasks].sort(compareTasks);
}

export function groupTasksByStatus(tasks: LocalTask[]): TaskGroups {
  const groups: TaskGroups = { todo: [], in_progress: [], review: [], done: [] };
  for (const task of tasks) groups[task.status].push(task);
  return groups;
}
