import { type Feature, isAdmin } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    People: { person?: string; team?: string; location?: string; show?: string } | undefined;
    InvitePerson: { team?: string; location?: string } | undefined;
    EditPerson: { id: string };
  }
}

export const people: Feature = {
  screens: [
    {
      name: 'People',
      path: 'admin/people',
      place: 'admin',
      isFor: isAdmin,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).PeopleScreen),
    },
    {
      name: 'InvitePerson',
      path: 'admin/people/invite',
      place: 'dialog',
      isFor: isAdmin,
      component: lazyScreen(
        async () => (await import('../deferred-screens.ts')).InvitePersonScreen,
      ),
    },
    {
      name: 'EditPerson',
      path: 'admin/people/:id/edit',
      place: 'dialog',
      isFor: isAdmin,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).EditPersonScreen),
    },
  ],
};
