import * as v from 'valibot';
import { noInput, wallTime } from './fields.ts';
import { done, instant, localTime } from './replies.ts';
import { route } from './route.ts';
import { channel, newPassword } from './sign-in.ts';

const userSettings = v.object({
  /** Null means the start of the shift. */
  reminderTime: v.nullable(localTime),
  remindByEmail: v.boolean(),
  /** The channels that the server has set up and for which the user has an address. */
  channels: v.array(channel),
  hasPassword: v.boolean(),
  hasTwoStep: v.boolean(),
  recoveryCodeCount: v.number(),
  /** From this instant, the routes that need fresh proof answer `PROOF_REQUIRED`. */
  proofExpiresAt: instant,
});
export type UserSettings = v.InferOutput<typeof userSettings>;

export const newPasswordForm = v.object({
  password: newPassword,
  endOtherSessions: v.optional(v.boolean(), true),
});

export const settings = {
  get: route('GET', '/api/settings', "One's reminder and sign-in settings")
    .input(noInput)
    .output(userSettings),
  update: route('PATCH', '/api/settings', "Change one's reminder settings")
    .input(
      v.object({
        reminderTime: v.optional(v.nullable(wallTime)),
        remindByEmail: v.optional(v.boolean()),
      }),
    )
    .output(done),
  changePassword: route('PUT', '/api/settings/password', 'Set a password. Needs fresh proof')
    .input(newPasswordForm)
    .output(done),
};
