import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    /** The defaults are the user's own team and the current week. */
    Leaderboard: { team?: string; week?: string } | undefined;
  }
}

export const leaderboard: Feature = {
  screens: [
    {
      name: 'Leaderboard',
      path: 'leaderboard',
      place: 'more',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).LeaderboardScreen),
    },
  ],
};
