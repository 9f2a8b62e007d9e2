import * as v from 'valibot';
import { byId, id, noInput } from './fields.ts';
import { done, instant, uuid } from './replies.ts';
import { route } from './route.ts';
import { channel, codeRequest, currentPassword, sixDigitCode } from './sign-in.ts';

const deviceSession = v.object({
  id: uuid,
  /** Null for the phone app and for unrecognised clients. */
  browser: v.nullable(v.string()),
  platform: v.nullable(v.string()),
  isCurrent: v.boolean(),
  createdAt: instant,
  /** Accurate to one hour. */
  lastSeenAt: instant,
});
export type DeviceSession = v.InferOutput<typeof deviceSession>;

export const passwordProofForm = v.object({ password: currentPassword });

export const sessions = {
  signOut: route('POST', '/auth/sign-out', 'End this session').input(noInput).output(done),
  list: route('GET', '/api/sessions', "One's 100 most recently used sessions, this one first")
    .input(noInput)
    .output(v.object({ items: v.array(deviceSession), totalCount: v.number() })),
  end: route('DELETE', '/api/sessions/{id}', "End one of one's sessions").input(byId).output(done),
  endOthers: route('POST', '/api/sessions/end-others', 'End every session but this one')
    .input(noInput)
    .output(done),
  provePassword: route('POST', '/auth/proof/password', 'Re-authenticate with the password')
    .input(passwordProofForm)
    .output(done),
  requestProofCode: route('POST', '/auth/proof/code/request', 'Send oneself a one-time code')
    .input(v.object({ channel: v.optional(channel) }))
    .output(codeRequest),
  proveCode: route('POST', '/auth/proof/code/verify', 'Re-authenticate with a one-time code')
    .input(v.object({ requestId: id, code: sixDigitCode }))
    .output(done),
};
