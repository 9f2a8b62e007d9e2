import { type Feature, isAdmin } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Admin: undefined;
    Shifts: undefined;
  }
}

export const admin: Feature = {
  screens: [
    {
      name: 'Admin',
      path: 'admin',
      place: 'admin',
      isFor: isAdmin,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).AdminScreen),
    },
    {
      name: 'Shifts',
      path: 'admin/shifts',
      place: 'admin',
      isFor: isAdmin,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).ShiftsScreen),
    },
  ],
};
