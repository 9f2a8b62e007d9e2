import { type Feature, isAdmin } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    PeopleImport: undefined;
  }
}

export const peopleImport: Feature = {
  screens: [
    {
      name: 'PeopleImport',
      path: 'admin/import',
      place: 'admin',
      isFor: isAdmin,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).ImportScreen),
    },
  ],
};
