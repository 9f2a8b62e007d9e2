import { type Feature, isLead } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Board: { team?: string; date?: string; update?: string } | undefined;
  }
}

export const board: Feature = {
  screens: [
    {
      name: 'Board',
      path: 'team',
      place: 'team',
      isFor: isLead,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).BoardScreen),
    },
  ],
};
