import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';

declare global {
  interface ScreenParams {
    Assistant: undefined;
  }
}

export const assistant: Feature = {
  screens: [
    {
      name: 'Assistant',
      path: 'assistant',
      place: 'assistant',
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).AssistantScreen),
    },
  ],
};
