import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    /** `of` is `me`, `organisation` or a team's id. */
    Leave: { of?: string } | undefined;
  }
}

export const leave: Feature = {
  screens: [
    {
      name: 'Leave',
      path: 'leave',
      place: 'more',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).LeaveScreen),
    },
  ],
};
