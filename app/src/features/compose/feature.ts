import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    /** A `date` after the current work date opens that date's draft, which cannot be posted yet. */
    Compose: { date?: string } | undefined;
  }
}

export const compose: Feature = {
  screens: [
    {
      name: 'Compose',
      path: 'compose',
      place: 'dialog',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).ComposeScreen),
    },
  ],
};
