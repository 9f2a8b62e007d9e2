import { DONE } from '@standup/contract/replies';
import { signedIn } from '../../http/implement.ts';
import { notFound } from '../../refusal.ts';
import { getAccountDetails } from '../sign-in/account-details.ts';
import { sendCode } from '../sign-in/codes.ts';
import { proveCode, provePassword } from './proof.ts';
import { endOtherSessions, listSessions } from './service.ts';
import { deleteSession } from './store.ts';

export const sessions = {
  signOut: signedIn.sessions.signOut.handler(async ({ context: { db, actor, caller } }) => {
    await deleteSession(db, actor.id, actor.sessionId);
    caller.setSessionCookie(null);
    return DONE;
  }),

  list: signedIn.sessions.list.handler(({ context }) => listSessions(context, context.actor.id)),

  end: signedIn.sessions.end.handler(async ({ context: { db, actor }, input }) => {
    if (!(await deleteSession(db, actor.id, input.id))) throw notFound();
    return DONE;
  }),

  endOthers: signedIn.sessions.endOthers.handler(async ({ context }) => {
    await endOtherSessions(context);
    return DONE;
  }),

  provePassword: signedIn.sessions.provePassword.handler(async ({ context, input }) => {
    await provePassword(context, input.password);
    return DONE;
  }),

  requestProofCode: signedIn.sessions.requestProofCode.handler(async ({ context, input }) =>
    sendCode(context, await getAccountDetails(context, context.actor.id), input.channel ?? 'email'),
  ),

  proveCode: signedIn.sessions.proveCode.handler(async ({ context, input }) => {
    await proveCode(context, input);
    return DONE;
  }),
};
