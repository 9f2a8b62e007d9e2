import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Saturdays: undefined;
  }
}

export const saturdays: Feature = {};
