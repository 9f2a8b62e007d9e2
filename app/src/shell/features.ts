import { admin } from '../features/admin/feature.ts';
import { assistant } from '../features/assistant/feature.ts';
import { audit } from '../features/audit/feature.ts';
import { blockers } from '../features/blockers/feature.ts';
import { board } from '../features/board/feature.ts';
import { compose } from '../features/compose/feature.ts';
import { corrections } from '../features/corrections/feature.ts';
import { digest } from '../features/digest/feature.ts';
import { feed } from '../features/feed/feature.ts';
import { game } from '../features/game/feature.ts';
import { holidays } from '../features/holidays/feature.ts';
import { home } from '../features/home/feature.ts';
import { leaderboard } from '../features/leaderboard/feature.ts';
import { leave } from '../features/leave/feature.ts';
import { locations } from '../features/locations/feature.ts';
import { notes } from '../features/notes/feature.ts';
import { notifications } from '../features/notifications/feature.ts';
import { offline } from '../features/offline/feature.ts';
import { organisation } from '../features/organisation/feature.ts';
import { people } from '../features/people/feature.ts';
import { peopleImport } from '../features/people-import/feature.ts';
import { reminders } from '../features/reminders/feature.ts';
import { saturdays } from '../features/saturdays/feature.ts';
import { search } from '../features/search/feature.ts';
import { settings } from '../features/settings/feature.ts';
import { signIn } from '../features/sign-in/feature.ts';
import { summaries } from '../features/summaries/feature.ts';
import { tasks } from '../features/tasks/feature.ts';
import { teams } from '../features/teams/feature.ts';
import { timesheets } from '../features/timesheets/feature.ts';
import { updates } from '../features/updates/feature.ts';
import type { Feature } from '../navigation/feature.ts';

export const features: Feature[] = [
  home,
  compose,
  updates,
  board,
  blockers,
  notifications,
  tasks,
  notes,
  feed,
  leaderboard,
  assistant,
  search,
  game,
  summaries,
  timesheets,
  leave,
  corrections,
  digest,
  settings,
  admin,
  organisation,
  people,
  peopleImport,
  teams,
  locations,
  holidays,
  saturdays,
  audit,
  reminders,
  offline,
  signIn,
];
