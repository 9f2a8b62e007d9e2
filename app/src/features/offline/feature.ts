import type { Feature } from '../../navigation/feature.ts';

export const offline: Feature = {};
