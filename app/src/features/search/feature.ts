import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Search: undefined;
  }
}

export const search: Feature = {};
