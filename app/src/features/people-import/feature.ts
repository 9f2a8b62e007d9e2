import type { Feature } from '../../navigation/feature.ts';

declare global {
  interface ScreenParams {
    PeopleImport: undefined;
  }
}

export const peopleImport: Feature = {};
