import { type Feature, isAdmin } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Audit: { actor?: string; subject?: string } | undefined;
  }
}

export const audit: Feature = {
  screens: [
    {
      name: 'Audit',
      path: 'admin/audit',
      place: 'admin',
      isFor: isAdmin,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).AuditScreen),
    },
  ],
};
