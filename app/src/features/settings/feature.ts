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
      component: lazyScreen(async () => (await import('./settings-screen.tsx')).SettingsScreen),
    },
    {
      name: 'Password',
      path: 'settings/password',
      place: 'dialog',
      component: lazyScreen(async () => (await import('./password-screen.tsx')).PasswordScreen),
    },
    {
      name: 'TwoStep',
      path: 'settings/two-step',
      place: 'dialog',
      component: lazyScreen(
        async () => (await import('../two-step/two-step-screen.tsx')).TwoStepScreen,
      ),
    },
    {
      name: 'Devices',
      path: 'settings/devices',
      place: 'more',
      component: lazyScreen(
        async () => (await import('../sessions/devices-screen.tsx')).DevicesScreen,
      ),
    },
  ],
};
