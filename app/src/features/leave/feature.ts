import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Leave: undefined;
  }
}

export const leave: Feature = {};
