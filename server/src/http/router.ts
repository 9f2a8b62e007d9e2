import { assistant } from '../features/assistant/routes.ts';
import { audit } from '../features/audit/routes.ts';
import { blockers } from '../features/blockers/routes.ts';
import { board } from '../features/board/routes.ts';
import { comments } from '../features/comments/routes.ts';
import { corrections } from '../features/corrections/routes.ts';
import { digest } from '../features/digest/routes.ts';
import { feed } from '../features/feed/routes.ts';
import { focus } from '../features/focus/routes.ts';
import { game } from '../features/game/routes.ts';
import { holidays } from '../features/holidays/routes.ts';
import { home } from '../features/home/routes.ts';
import { invitations } from '../features/invitations/routes.ts';
import { leaderboard } from '../features/leaderboard/routes.ts';
import { leave } from '../features/leave/routes.ts';
import { locations } from '../features/locations/routes.ts';
import { me } from '../features/me/routes.ts';
import { notes } from '../features/notes/routes.ts';
import { notifications } from '../features/notifications/routes.ts';
import { nudges } from '../features/nudges/routes.ts';
import { organisation } from '../features/organisation/routes.ts';
import { people } from '../features/people/routes.ts';
import { peopleImport } from '../features/people-import/routes.ts';
import { saturdays } from '../features/saturdays/routes.ts';
import { search } from '../features/search/routes.ts';
import { sessions } from '../features/sessions/routes.ts';
import { settings } from '../features/settings/routes.ts';
import { shifts } from '../features/shifts/routes.ts';
import { signIn } from '../features/sign-in/routes.ts';
import { summaries } from '../features/summaries/routes.ts';
import { tasks } from '../features/tasks/routes.ts';
import { teams } from '../features/teams/routes.ts';
import { timesheets } from '../features/timesheets/routes.ts';
import { twoStep } from '../features/two-step/routes.ts';
import { updates } from '../features/updates/routes.ts';
import { voice } from '../features/voice/routes.ts';
import { signedIn } from './implement.ts';

export const router = signedIn.router({
  assistant,
  audit,
  blockers,
  board,
  comments,
  corrections,
  digest,
  feed,
  focus,
  game,
  holidays,
  home,
  invitations,
  leaderboard,
  leave,
  locations,
  me,
  notes,
  notifications,
  nudges,
  organisation,
  people,
  peopleImport,
  saturdays,
  search,
  sessions,
  settings,
  shifts,
  signIn,
  summaries,
  tasks,
  teams,
  timesheets,
  twoStep,
  updates,
  voice,
});
