import * as v from 'valibot';
import { createIntegerSchema } from '../integer-schema.ts';

const optionalText = v.optional(v.string());

/** Spread into the schema of the process environment. */
export const messagingEntries = {
  SMTP_HOST: optionalText,
  SMTP_PORT: v.optional(createIntegerSchema(1, 65_535)),
  SMTP_SECURITY: v.optional(
    v.picklist(['starttls', 'tls', 'none'], 'must be starttls, tls or none'),
    'starttls',
  ),
  SMTP_USER: optionalText,
  SMTP_PASSWORD: optionalText,
  MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@', 'must hold an e-mail address'))),
  SMS_BASE_URL: v.pipe(
    v.optional(v.string(), 'https://api.twilio.com'),
    v.regex(/^https?:\/\/[^@]+$/, 'must start with https:// or http:// and hold no credentials'),
    v.url('must be a valid URL'),
  ),
  SMS_ACCOUNT_SID: optionalText,
  SMS_AUTH_TOKEN: optionalText,
  SMS_FROM: optionalText,
  SMS_CODE_TEXT: v.optional(v.pipe(v.string(), v.includes('{code}', 'must contain {code}'))),
};

export type MessagingSettings = v.InferOutput<v.ObjectSchema<typeof messagingEntries, undefined>>;

const SETTING_GROUPS = [
  ['SMTP_HOST', 'MAIL_FROM'],
  ['SMTP_USER', 'SMTP_PASSWORD'],
  ['SMS_ACCOUNT_SID', 'SMS_AUTH_TOKEN', 'SMS_FROM'],
];

/** Validates what `messagingEntries` cannot: the rules that involve several variables. */
export function listMessagingErrors(env: Record<string, unknown>): string[] {
  const errors = SETTING_GROUPS.flatMap((names) => {
    const setName = names.find((name) => env[name]);
    const missingNames = setName ? names.filter((name) => !env[name]) : [];
    return missingNames.map((name) => `${name} is not set, but ${setName} is`);
  });
  if (env.SMTP_PASSWORD && env.SMTP_SECURITY === 'none') {
    errors.push('SMTP_SECURITY must be starttls or tls when SMTP_PASSWORD is set');
  }
  return errors;
}
