import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    DeviceTimes: undefined;
    AttendanceLock: undefined;
  }
}

export const corrections: Feature = {};
