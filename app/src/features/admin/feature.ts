import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Admin: undefined;
  }
}

export const admin: Feature = {};
