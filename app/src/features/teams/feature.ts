import { type Feature, isAdmin } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Teams: { team?: string; show?: 'no-lead' } | undefined;
  }
}

export const teams: Feature = {
  screens: [
    {
      name: 'Teams',
      path: 'admin/teams',
      place: 'admin',
      isFor: isAdmin,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).TeamsScreen),
    },
  ],
};
