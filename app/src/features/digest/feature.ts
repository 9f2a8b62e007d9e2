import { type Feature, isLead } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    TeamSettings: { team?: string } | undefined;
  }
}

export const digest: Feature = {
  screens: [
    {
      name: 'TeamSettings',
      path: 'team/settings',
      place: 'team',
      isFor: isLead,
      component: lazyScreen(
        async () => (await import('../deferred-screens.ts')).TeamSettingsScreen,
      ),
    },
  ],
};
