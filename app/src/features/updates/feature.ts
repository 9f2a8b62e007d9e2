import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Update: { id: string };
  }
}

export const updates: Feature = {
  screens: [
    {
      name: 'Update',
      path: 'updates/:id',
      place: 'home',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).UpdateScreen),
    },
  ],
};
