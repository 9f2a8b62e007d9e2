import type { TaskStatus } from '@standup/domain/task';
import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';
import { createTask, deleteTask, editTask } from './writes.ts';

declare global {
  interface ScreenParams {
    /** `status` is the segment that a narrow window shows. */
    Tasks: { status?: TaskStatus } | undefined;
  }
}

export const tasks: Feature = {
  screens: [
    {
      name: 'Tasks',
      path: 'tasks',
      place: 'tasks',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).TasksScreen),
    },
  ],
  writes: [createTask, editTask, deleteTask],
};
