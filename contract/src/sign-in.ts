import { lengthOf, LIMITS } from '@standup/domain/limits';
import * as v from 'valibot';
import { id, noInput, requiredText } from './fields.ts';
import { uuid } from './replies.ts';
import { route } from './route.ts';

const PUBLIC = { access: 'public' } as const;
const { shortestPassword, longestPassword } = LIMITS;

export const CHANNELS = ['email', 'sms'] as const;
export type Channel = (typeof CHANNELS)[number];
export const channel = v.picklist(CHANNELS);

const identifier = requiredText(320, 'Enter your work email or phone number');
const opaqueToken = v.pipe(v.string(), v.maxLength(200));

export const currentPassword = v.pipe(
  v.string(),
  v.nonEmpty('Enter your password'),
  v.maxLength(1024, 'That password is too long'),
);

export const newPassword = v.pipe(
  v.string(),
  v.check(
    (password) => lengthOf(password) >= shortestPassword && lengthOf(password) <= longestPassword,
    `Use ${shortestPassword} to ${longestPassword} characters`,
  ),
  currentPassword,
);

export const sixDigitCode = v.pipe(
  v.string(),
  v.transform((code) => code.replace(/\s/g, '')),
  v.regex(/^\d{6}$/, 'Enter the 6-digit code'),
);

/** A code from the authenticator app, or a recovery code. */
export const twoStepCode = v.pipe(
  requiredText(64, 'Enter the code'),
  v.transform((code) => code.replace(/[\s-]/g, '').toLowerCase()),
);

export const passwordForm = v.object({ identifier, password: currentPassword });
export const codeRequestForm = v.object({ identifier });
export const setupLinkForm = v.object({ token: opaqueToken });

/** Browsers ask for a cookie in place of the token, which scripts then never see. */
const delivery = { cookie: v.optional(v.boolean(), false) };

/** Holds only `challenge` if two-step is still due. Otherwise the session has started. */
const signInResult = v.object({
  token: v.optional(v.string()),
  hasPassword: v.optional(v.boolean()),
  challenge: v.optional(v.string()),
});
export type SignInResult = v.InferOutput<typeof signInResult>;

export const codeRequest = v.object({
  requestId: uuid,
  channel,
  /** The channel to offer if the code does not arrive. Send errors carry it in their `data`. */
  otherChannel: v.nullable(channel),
});
export type CodeRequest = v.InferOutput<typeof codeRequest>;

export const signIn = {
  listChannels: route('GET', '/auth/channels', 'The channels that can send a code', PUBLIC)
    .input(noInput)
    .output(v.object({ channels: v.array(channel) })),
  password: route('POST', '/auth/password', 'Sign in with a password', PUBLIC)
    .input(v.object({ ...passwordForm.entries, ...delivery }))
    .output(signInResult),
  requestCode: route('POST', '/auth/code/request', 'Send a one-time code', PUBLIC)
    .input(v.object({ ...codeRequestForm.entries, channel: v.optional(channel) }))
    .output(codeRequest),
  verifyCode: route('POST', '/auth/code/verify', 'Sign in with a one-time code', PUBLIC)
    .input(v.object({ requestId: id, code: sixDigitCode, ...delivery }))
    .output(signInResult),
  verifyTwoStep: route('POST', '/auth/mfa/verify', 'Answer a two-step challenge', PUBLIC)
    .input(v.object({ challenge: opaqueToken, code: twoStepCode, ...delivery }))
    .output(signInResult),
  checkSetupLink: route('POST', '/auth/setup/check', 'Whose setup link this is', PUBLIC)
    .input(setupLinkForm)
    .output(v.object({ name: v.string(), organisationName: v.string() })),
  redeemSetupLink: route('POST', '/auth/setup/redeem', 'Sign in with a setup link', PUBLIC)
    .input(v.object({ ...setupLinkForm.entries, ...delivery }))
    .output(signInResult),
};
