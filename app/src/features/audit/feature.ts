import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Audit: undefined;
  }
}

export const audit: Feature = {};
