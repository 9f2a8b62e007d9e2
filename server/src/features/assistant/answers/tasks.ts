import type { Task } from '@standup/contract/tasks';
import { type CalendarDate, isWithin } from '@standup/domain/calendar-date';
import { isOverdue, type TaskPriority, type TaskStatus } from '@standup/domain/task';
import { getHome } from '../../home/service.ts';
import { listOpenTasks } from '../../tasks/service.ts';
import type { Concept } from '../matcher/concepts.ts';
import type { Answer, AnswerRequest } from './request.ts';
import { formatAmount, formatDay, formatList, formatPeriod, formatWithDetails } from './wording.ts';

const STATUS_FILTERS: { concept: Concept; status: TaskStatus; label: string }[] = [
  { concept: 'inProgress', status: 'in_progress', label: 'in progress' },
  { concept: 'inReview', status: 'review', label: 'in review' },
  { concept: 'notStarted', status: 'todo', label: 'still to start' },
];

const PRIORITY_FILTERS: { concept: Concept; priority: TaskPriority }[] = [
  { concept: 'highPriority', priority: 'high' },
  { concept: 'mediumPriority', priority: 'medium' },
  { concept: 'lowPriority', priority: 'low' },
];

function formatTask(task: Task, today: CalendarDate): string {
  const dueLabel = isOverdue(task, today) ? 'overdue, was due' : 'due';
  return formatWithDetails(task.title, [
    task.priority === 'high' && 'high priority',
    task.due !== null && `${dueLabel} ${formatDay(task.due, today, 'short')}`,
  ]);
}

/** The open tasks with the status and priority that the question names, and how to list them. */
async function selectTasks({ scope, has, today }: AnswerRequest) {
  const statusFilter = STATUS_FILTERS.find(({ concept }) => has(concept));
  const priority = PRIORITY_FILTERS.find(({ concept }) => has(concept))?.priority;
  const tasks = (await listOpenTasks(scope))
    .filter((task) => !statusFilter || task.status === statusFilter.status)
    .filter((task) => !priority || task.priority === priority);

  function formatTaskList(listedTasks: Task[], qualifier?: string): string[] {
    const noun = priority ? `open ${priority}-priority task` : 'open task';
    const amount = formatAmount(listedTasks.length, noun);
    const heading = ['You have', amount, statusFilter?.label, qualifier].filter(Boolean).join(' ');
    return formatList(
      heading,
      listedTasks.map((task) => formatTask(task, today)),
    );
  }

  const link: Answer['link'] = { screen: 'Tasks', params: { status: statusFilter?.status } };
  return { tasks, formatTaskList, link };
}

async function describeFocusItems({ scope, today }: AnswerRequest): Promise<Answer> {
  const openItems = (await getHome(scope)).focus.filter(({ state }) => state === 'open');
  const items = openItems.map(({ text, forDate }) =>
    formatWithDetails(text, [forDate > today && `for ${formatDay(forDate, today, 'short')}`]),
  );
  return {
    lines: formatList(`You have ${formatAmount(items.length, 'open focus item')}`, items),
    link: { screen: 'Home' },
  };
}

export async function answerMyTasks(request: AnswerRequest): Promise<Answer> {
  if (request.has('focusItem')) return describeFocusItems(request);
  const { tasks, formatTaskList, link } = await selectTasks(request);
  return { lines: formatTaskList(tasks), link };
}

export async function answerTasksDue(request: AnswerRequest): Promise<Answer> {
  const { has, period, today } = request;
  const { tasks, formatTaskList, link } = await selectTasks(request);
  const overdueTasks = tasks.filter((task) => isOverdue(task, today));
  const overdueLines = formatTaskList(overdueTasks, `overdue as of ${formatDay(today, today)}`);
  if (!period && has('overdue', 'late', 'missed', 'after')) return { lines: overdueLines, link };

  const dueTasks = tasks.filter(
    ({ due }) => due && (period ? isWithin(period, due) : due >= today),
  );
  const periodText = period ? formatPeriod(period, today) : `from ${formatDay(today, today)} on`;
  const lines = formatTaskList(dueTasks, `due ${periodText}`);
  const includesToday = !period || isWithin(period, today);
  const hasUnlistedOverdueTasks = overdueTasks.some((task) => !dueTasks.includes(task));
  if (includesToday && hasUnlistedOverdueTasks) lines.push(...overdueLines);
  return { lines, link };
}
