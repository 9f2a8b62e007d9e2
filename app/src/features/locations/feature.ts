import { type Feature, isAdmin } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Locations: { location?: string } | undefined;
  }
}

export const locations: Feature = {
  screens: [
    {
      name: 'Locations',
      path: 'admin/locations',
      place: 'admin',
      isFor: isAdmin,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).LocationsScreen),
    },
  ],
};
