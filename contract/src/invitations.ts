import * as v from 'valibot';
import { byId } from './fields.ts';
import { done, instant } from './replies.ts';
import { ADMIN_ONLY, route } from './route.ts';
import { channel } from './sign-in.ts';

const accessState = v.object({
  active: v.boolean(),
  hasPassword: v.boolean(),
  hasTwoStep: v.boolean(),
  lockedUntil: v.nullable(instant),
  sessionCount: v.number(),
  /** Null if the server cannot send to any of the user's addresses. */
  invitationChannel: v.nullable(channel),
});
export type AccessState = v.InferOutput<typeof accessState>;

export const invitations = {
  getAccess: route('GET', '/api/people/{id}/access', "A user's sign-in state", ADMIN_ONLY)
    .input(byId)
    .output(accessState),
  resend: route('POST', '/api/people/{id}/invitation', 'Queue the invitation again', ADMIN_ONLY)
    .input(byId)
    .output(done),
  issueSetupLink: route('POST', '/api/people/{id}/setup-link', 'Issue a setup link', ADMIN_ONLY)
    .input(byId)
    .output(v.object({ url: v.string() })),
  unlock: route('POST', '/api/people/{id}/unlock', "End a user's sign-in lock", ADMIN_ONLY)
    .input(byId)
    .output(done),
  resetTwoStep: route(
    'POST',
    '/api/people/{id}/reset-two-step',
    "Reset a user's two-step",
    ADMIN_ONLY,
  )
    .input(byId)
    .output(done),
  endSessions: route('POST', '/api/people/{id}/end-sessions', "End a user's sessions", ADMIN_ONLY)
    .input(byId)
    .output(done),
};
