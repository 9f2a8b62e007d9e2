import { DONE } from '@standup/contract/replies';
import { signedIn } from '../../http/implement.ts';
import { deleteSession } from './store.ts';

export const sessions = {
  signOut: signedIn.sessions.signOut.handler(async ({ context: { db, actor, caller } }) => {
    await deleteSession(db, actor.sessionId);
    caller.setSessionCookie(null);
    return DONE;
  }),
};
