import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    /** `of` is `me`, `organisation` or a team's id. `person` is a user's id and `day` the open date. */
    Timesheet:
      { of?: string; person?: string; from?: string; to?: string; day?: string } | undefined;
  }
}

export const timesheets: Feature = {
  screens: [
    {
      name: 'Timesheet',
      path: 'timesheet',
      place: 'more',
      component: lazyScreen(async () => (await import('./timesheet-screen.tsx')).TimesheetScreen),
    },
  ],
};
