import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    People: undefined;
  }
}

export const people: Feature = {};
