import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    SignIn: undefined;
    Connect: { server?: string } | undefined;
  }
}

export const signIn: Feature = {
  screens: [
    {
      name: 'SignIn',
      path: 'sign-in',
      place: 'signed-out',
      component: lazyScreen(async () => (await import('./sign-in-screen.tsx')).SignInScreen),
    },
    {
      name: 'Connect',
      path: 'connect',
      place: 'signed-out',
      component: lazyScreen(async () => (await import('./connect-screen.tsx')).ConnectScreen),
    },
  ],
};
