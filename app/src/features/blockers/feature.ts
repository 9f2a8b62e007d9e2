import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    /** `of` is a team's id or `me`. A lead starts with their team. */
    Blockers: { of?: string; update?: string } | undefined;
  }
}

export const blockers: Feature = {
  screens: [
    {
      name: 'Blockers',
      path: 'blockers',
      place: 'more',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).BlockersScreen),
    },
  ],
};
