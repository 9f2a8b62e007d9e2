import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Holidays: undefined;
  }
}

export const holidays: Feature = {};
