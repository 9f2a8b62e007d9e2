import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';
import { SignInFollowUp } from './sign-in-follow-up.ts';

declare global {
  interface ScreenParams {
    /** `invited` is an invitee's address. It selects sign-in by code. */
    SignIn: { invited?: string } | undefined;
    /** On a phone, `link` is the setup link. A browser reads the link from its own URL. */
    Setup: { link?: string } | undefined;
    Connect: { server?: string } | undefined;
  }
}

export const signIn: Feature = {
  screens: [
    {
      name: 'SignIn',
      path: 'sign-in',
      place: 'signed-out',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).SignInScreen),
    },
    {
      name: 'Connect',
      path: 'connect',
      place: 'signed-out',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).ConnectScreen),
    },
    {
      name: 'Setup',
      path: 'setup',
      place: 'signed-out',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).SetupScreen),
    },
  ],
  Background: SignInFollowUp,
  readsLaunchUrl: true,
};
