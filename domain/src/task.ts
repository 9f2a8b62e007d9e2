import type { CalendarDate } from './calendar-date.ts';

export const TASK_STATUSES = ['todo', 'in_progress', 'review', 'done'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

export const TASK_PRIORITIES = ['low', 'medium', 'high'] as const;
export type TaskPriority = (typeof TASK_PRIORITIES)[number];

export interface TaskFields {
  title: string;
  status: TaskStatus;
  due: CalendarDate | null;
  priority: TaskPriority;
}

export const TASK_FIELD_NAMES = ['title', 'status', 'due', 'priority'] as const;

/** Null for `done`, which a tap does not advance. */
export function getNextStatus(status: TaskStatus): TaskStatus | null {
  return TASK_STATUSES[TASK_STATUSES.indexOf(status) + 1] ?? null;
}

/** `localDate` is the date in the owner's zone, not the work date. */
export function isOverdue(
  { status, due }: Pick<TaskFields, 'status' | 'due'>,
  localDate: CalendarDate,
): boolean {
  return status !== 'done' && due !== null && due < localDate;
}

type Urgency = Pick<TaskFields, 'due' | 'priority'>;

/** Earliest due date first and undated tasks last, then highest priority first. */
export function compareUrgency(first: Urgency, second: Urgency): number {
  if (first.due === second.due)
    return TASK_PRIORITIES.indexOf(second.priority) - TASK_PRIORITIES.indexOf(first.priority);
  if (first.due === null) return 1;
  if (second.due === null) return -1;
  return first.due < second.due ? -1 : 1;
}
