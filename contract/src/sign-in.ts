import * as v from 'valibot';
import { requiredText } from './fields.ts';
import { route } from './route.ts';

export const identifier = requiredText(320, 'Enter your work email or phone number');

/** Browsers ask for a cookie in place of the token, which scripts then never see. */
const delivery = { cookie: v.optional(v.boolean(), false) };

export const passwordForm = v.object({
  identifier,
  password: v.pipe(
    v.string(),
    v.nonEmpty('Enter your password'),
    v.maxLength(1024, 'That password is too long'),
  ),
});

const signedIn = v.object({ token: v.optional(v.string()) });

export const signIn = {
  password: route('POST', '/auth/password', 'Sign in with a password', { access: 'public' })
    .input(v.object({ ...passwordForm.entries, ...delivery }))
    .output(signedIn),
};
