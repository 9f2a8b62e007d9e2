import { type Feature, isAdmin } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Organisation: undefined;
  }
}

export const organisation: Feature = {
  screens: [
    {
      name: 'Organisation',
      path: 'admin/organisation',
      place: 'admin',
      isFor: isAdmin,
      component: lazyScreen(
        async () => (await import('../deferred-screens.ts')).OrganisationScreen,
      ),
    },
  ],
};
