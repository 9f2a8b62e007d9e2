import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Assistant: undefined;
  }
}

export const assistant: Feature = {};
