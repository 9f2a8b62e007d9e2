import { type Feature, isAdmin } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Saturdays: { period?: 'upcoming' | 'past' } | undefined;
    AddSaturdays: undefined;
  }
}

export const saturdays: Feature = {
  screens: [
    {
      name: 'Saturdays',
      path: 'admin/saturdays',
      place: 'admin',
      isFor: isAdmin,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).SaturdaysScreen),
    },
    {
      name: 'AddSaturdays',
      path: 'admin/saturdays/add',
      place: 'admin',
      isFor: isAdmin,
      component: lazyScreen(
        async () => (await import('../deferred-screens.ts')).AddSaturdaysScreen,
      ),
    },
  ],
};
