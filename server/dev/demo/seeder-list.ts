import type { DemoSeeder } from './seeder.ts';
import { listAccountEvents } from './seeders/accounts.ts';
import { listAdminEvents } from './seeders/admin.ts';
import { listAssistantEvents } from './seeders/assistant.ts';
import { listAttendanceEvents } from './seeders/attendance.ts';
import { listCalendarEvents } from './seeders/calendar.ts';
import { listFeedEvents } from './seeders/feed.ts';
import { listGameEvents } from './seeders/game.ts';
import { listNoteEvents } from './seeders/notes.ts';
import { listReviewEvents } from './seeders/reviews.ts';
import { listTaskEvents } from './seeders/tasks.ts';
import { listUpdateEvents } from './seeders/updates.ts';

export const SEEDERS: DemoSeeder[] = [
  listUpdateEvents,
  listReviewEvents,
  listAccountEvents,
  listAdminEvents,
  listCalendarEvents,
  listTaskEvents,
  listNoteEvents,
  listAttendanceEvents,
  listGameEvents,
  listAssistantEvents,
  listFeedEvents,
];
