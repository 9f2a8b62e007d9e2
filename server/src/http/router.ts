import { blockers } from '../features/blockers/routes.ts';
import { board } from '../features/board/routes.ts';
import { comments } from '../features/comments/routes.ts';
import { focus } from '../features/focus/routes.ts';
import { home } from '../features/home/routes.ts';
import { me } from '../features/me/routes.ts';
import { notifications } from '../features/notifications/routes.ts';
import { sessions } from '../features/sessions/routes.ts';
import { signIn } from '../features/sign-in/routes.ts';
import { updates } from '../features/updates/routes.ts';
import { signedIn } from './implement.ts';

export const router = signedIn.router({
  blockers,
  board,
  comments,
  focus,
  home,
  me,
  notifications,
  sessions,
  signIn,
  updates,
});
