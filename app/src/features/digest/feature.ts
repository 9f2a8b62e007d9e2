import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    TeamSettings: undefined;
  }
}

export const digest: Feature = {};
