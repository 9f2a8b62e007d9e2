import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Organisation: undefined;
  }
}

export const organisation: Feature = {};
