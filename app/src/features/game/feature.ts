import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Game: undefined;
  }
}

export const game: Feature = {};
