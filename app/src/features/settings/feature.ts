import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Settings: undefined;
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
  ],
};
