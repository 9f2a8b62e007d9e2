import type { Feature } from '../../navigation/feature.ts';

export const reminders: Feature = {};
