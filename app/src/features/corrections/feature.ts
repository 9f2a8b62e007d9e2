import { type Feature, isAdmin, isLead } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    DeviceTimes: undefined;
    AttendanceLock: undefined;
  }
}

export const corrections: Feature = {
  screens: [
    {
      name: 'DeviceTimes',
      path: 'device-times',
      place: 'more',
      isFor: (me) => isLead(me) || isAdmin(me),
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).DeviceTimesScreen),
    },
    {
      name: 'AttendanceLock',
      path: 'admin/lock',
      place: 'admin',
      isFor: isAdmin,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).LockScreen),
    },
  ],
};
