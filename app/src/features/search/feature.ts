import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    /** `person` is an author's id. `from` and `to` are inclusive work dates. */
    Search:
      { q?: string; person?: string; from?: string; to?: string; update?: string } | undefined;
  }
}

export const search: Feature = {
  screens: [
    {
      name: 'Search',
      path: 'search',
      place: 'more',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).SearchScreen),
    },
  ],
};
