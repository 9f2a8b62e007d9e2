import type {
  ContractRouterClient,
  InferContractRouterInputs,
  InferContractRouterOutputs,
} from '@orpc/contract';
import { assistant } from './assistant.ts';
import { audit } from './audit.ts';
import { blockers } from './blockers.ts';
import { board } from './board.ts';
import { comments } from './comments.ts';
import { corrections } from './corrections.ts';
import { digest } from './digest.ts';
import { feed } from './feed.ts';
import { focus } from './focus.ts';
import { game } from './game.ts';
import { holidays } from './holidays.ts';
import { home } from './home.ts';
import { invitations } from './invitations.ts';
import { leaderboard } from './leaderboard.ts';
import { leave } from './leave.ts';
import { locations } from './locations.ts';
import { me } from './me.ts';
import { notes } from './notes.ts';
import { notifications } from './notifications.ts';
import { nudges } from './nudges.ts';
import { organisation } from './organisation.ts';
import { people } from './people.ts';
import { peopleImport } from './people-import.ts';
import { saturdays } from './saturdays.ts';
import { search } from './search.ts';
import { sessions } from './sessions.ts';
import { settings } from './settings.ts';
import { shifts } from './shifts.ts';
import { signIn } from './sign-in.ts';
import { summaries } from './summaries.ts';
import { tasks } from './tasks.ts';
import { teams } from './teams.ts';
import { timesheets } from './timesheets.ts';
import { twoStep } from './two-step.ts';
import { updates } from './updates.ts';
import { voice } from './voice.ts';

export const contract = {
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
};

export type Contract = typeof contract;
export type Api = ContractRouterClient<Contract>;
export type Inputs = InferContractRouterInputs<Contract>;
export type Outputs = InferContractRouterOutputs<Contract>;
