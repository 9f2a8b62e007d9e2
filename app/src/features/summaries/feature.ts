import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    /** `of` is `me` or a team's id. `person` is a user's id and `week` a Monday. */
    Summary: { of?: string; person?: string; week?: string } | undefined;
    PersonSummary: ScreenParams['Summary'] & { person: string };
  }
}

const component = lazyScreen(async () => (await import('../deferred-screens.ts')).SummaryScreen);

export const summaries: Feature = {
  screens: [
    { name: 'Summary', path: 'summary', place: 'more', component },
    // Back pops all consecutive routes of one name, so this one needs its own to return to the team.
    { name: 'PersonSummary', path: 'summary/:person', place: 'more', component },
  ],
};
