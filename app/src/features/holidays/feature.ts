import { type Feature, isAdmin } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    /** The defaults are the current year and the organisation's own calendar. */
    Holidays: { year?: string; locationId?: string } | undefined;
  }
}

export const holidays: Feature = {
  screens: [
    {
      name: 'Holidays',
      path: 'admin/holidays',
      place: 'admin',
      isFor: isAdmin,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).HolidaysScreen),
    },
  ],
};
