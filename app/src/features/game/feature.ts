import { type Feature, isOnPro } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Game: undefined;
  }
}

export const game: Feature = {
  screens: [
    {
      name: 'Game',
      path: 'game',
      place: 'more',
      isFor: isOnPro,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).GameScreen),
    },
  ],
};
