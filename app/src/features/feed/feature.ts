import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Feed: undefined;
  }
}

export const feed: Feature = {};
