import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Teams: undefined;
  }
}

export const teams: Feature = {};
