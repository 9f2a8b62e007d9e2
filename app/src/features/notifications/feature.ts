import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Notifications: { update?: string } | undefined;
  }
}

export const notifications: Feature = {
  screens: [
    {
      name: 'Notifications',
      path: 'notifications',
      place: 'more',
      component: lazyScreen(
        async () => (await import('../deferred-screens.ts')).NotificationsScreen,
      ),
    },
  ],
};
