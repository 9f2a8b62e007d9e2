import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    /** `of` is `me`, `organisation` or a team's id. `person` is a user's id and `day` the open date. */
    Timesheet:
      { of?: string; person?: string; from?: string; to?: string; day?: string } | undefined;
    PersonTimesheet: ScreenParams['Timesheet'] & { person: string };
  }
}

const component = lazyScreen(async () => (await import('../deferred-screens.ts')).TimesheetScreen);

export const timesheets: Feature = {
  screens: [
    { name: 'Timesheet', path: 'timesheet', place: 'more', component },
    // Back pops all consecutive routes of one name, so this one needs its own to return to the team.
    { name: 'PersonTimesheet', path: 'timesheet/:person', place: 'more', component },
  ],
};
