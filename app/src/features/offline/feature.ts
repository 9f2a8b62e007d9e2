import type { Feature } from '../../navigation/feature.ts';
import { OfflineBackground } from './offline-background.tsx';
import { releases } from './releases';

// At start-up rather than in `Background`, so that the sign-in screen gets new releases too.
releases.startWatching();

export const offline: Feature = { Background: OfflineBackground };
