import type { Feature } from '../../navigation/feature.ts';
import { ReminderSync } from './reminder-sync.tsx';

export const reminders: Feature = { Background: ReminderSync };
