import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Leaderboard: undefined;
  }
}

export const leaderboard: Feature = {};
