import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Locations: undefined;
  }
}

export const locations: Feature = {};
