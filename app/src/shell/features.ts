import { blockers } from '../features/blockers/feature.ts';
import { board } from '../features/board/feature.ts';
import { compose } from '../features/compose/feature.ts';
import { home } from '../features/home/feature.ts';
import { notifications } from '../features/notifications/feature.ts';
import { settings } from '../features/settings/feature.ts';
import { signIn } from '../features/sign-in/feature.ts';
import { updates } from '../features/updates/feature.ts';
import type { Feature } from '../navigation/feature.ts';

// Screens are preloaded in this order, so the ones that a morning needs come first.
export const features: Feature[] = [
  home,
  compose,
  updates,
  board,
  blockers,
  notifications,
  settings,
  signIn,
];
