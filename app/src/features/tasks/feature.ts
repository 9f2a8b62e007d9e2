import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Tasks: undefined;
  }
}

export const tasks: Feature = {};
