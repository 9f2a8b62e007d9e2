import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    Timesheet: undefined;
  }
}

export const timesheets: Feature = {};
