import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Compose: undefined;
  }
}

export const compose: Feature = {
  screens: [
    {
      name: 'Compose',
      path: 'compose',
      place: 'dialog',
      component: lazyScreen(async () => (await import('./compose-screen.tsx')).ComposeScreen),
    },
  ],
};
