import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Settings: undefined;
    Password: undefined;
    TwoStep: undefined;
    Devices: undefined;
  }
}

export const settings: Feature = {
  screens: [
    {
      name: 'Settings',
      path: 'settings',
      place: 'more',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).SettingsScreen),
    },
    {
      name: 'Password',
      path: 'settings/password',
      place: 'dialog',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).PasswordScreen),
    },
    {
      name: 'TwoStep',
      path: 'settings/two-step',
      place: 'dialog',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).TwoStepScreen),
    },
    {
      name: 'Devices',
      path: 'settings/devices',
      place: 'more',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).DevicesScreen),
    },
  ],
};
