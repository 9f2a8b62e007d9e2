import { randomUUID } from 'node:crypto';
import { addDays } from '@standup/domain/calendar-date';
import type { TaskPriority, TaskStatus } from '@standup/domain/task';
import { HOUR } from '@standup/domain/time';
import { createTask } from '../../../src/features/tasks/service.ts';
import type { DemoUserKey } from '../people.ts';
import type { DemoContext, DemoEvent } from '../seeder.ts';

type DemoTask = [title: string, status: TaskStatus, priority: TaskPriority, dueInDays?: number];

const TASKS_BY_USER: Partial<Record<DemoUserKey, DemoTask[]>> = {
  maya: [
    ['Fix the crash when rotating the camera screen', 'done', 'high', 0],
    ['Renew the push notification certificate', 'todo', 'high', -1],
    ['Write release notes for 4.2', 'todo', 'medium', 2],
    ['Add haptics to the checkout button', 'todo', 'low', 9],
    ['Remove the old onboarding flag', 'todo', 'low'],
    ['Retry failed photo uploads in the background', 'in_progress', 'high', 1],
    ['Cut cold start time on older Android phones', 'in_progress', 'medium', 6],
    ['Dark mode for the order history screen', 'review', 'medium', 0],
    ['Upgrade the navigation library', 'done', 'medium'],
  ],
  daniel: [
    ['Share the roadmap draft with sales', 'done', 'medium', -1],
    ['Give feedback on the two backend candidates', 'todo', 'high', 0],
    ['Book a room for the retrospective', 'todo', 'low', 4],
    ["Plan next quarter's goals", 'in_progress', 'high', 7],
    ['Promotion case for Sofía', 'review', 'medium', 3],
  ],
  grace: [
    ['Add the new starters', 'done', 'medium'],
    ["Send last month's timesheets to payroll", 'todo', 'high', 1],
    ['Check the Bengaluru holiday list', 'todo', 'medium', 10],
    ['Renew the monitoring contract', 'in_progress', 'medium', 14],
    ['On-call policy update', 'review', 'low'],
  ],
  ben: [
    ['Export the final logo files', 'done', 'medium'],
    ['Send the invoice for the bakery website', 'todo', 'high', -2],
    ['Collect references for the spring campaign', 'todo', 'low'],
    ['Landing page illustrations', 'in_progress', 'medium', 3],
    ['Menu layout, second round', 'review', 'medium', 1],
  ],
};

export function listTaskEvents({ users, firstStartAt, firstStartDate }: DemoContext): DemoEvent[] {
  return Object.values(users).flatMap(({ key: actor }) =>
    (TASKS_BY_USER[actor] ?? []).map(([title, status, priority, dueInDays], index): DemoEvent => {
      const due = dueInDays === undefined ? null : addDays(firstStartDate, dueInDays);
      return {
        key: `task/${actor}/${index}`,
        actor,
        at: firstStartAt - (1 + index * 9) * HOUR,
        run: (scope) =>
          createTask(scope, { id: randomUUID(), title, status, priority, due, queuedMs: 0 }),
      };
    }),
  );
}
