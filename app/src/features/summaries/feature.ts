import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    /** `of` is `me` or a team's id. `person` is a user's id and `week` a Monday. */
    Summary: { of?: string; person?: string; week?: string } | undefined;
  }
}

export const summaries: Feature = {
  screens: [
    {
      name: 'Summary',
      path: 'summary',
      place: 'more',
      component: lazyScreen(async () => (await import('./summary-screen.tsx')).SummaryScreen),
    },
  ],
};
