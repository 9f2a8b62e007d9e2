import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Summary: undefined;
  }
}

export const summaries: Feature = {};
