import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Notes: undefined;
  }
}

export const notes: Feature = {};
