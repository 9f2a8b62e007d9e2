import { type Instant, isoOf, MINUTE, SECOND } from '@standup/domain/time';
import { Refusal } from '../../refusal.ts';

/** Rounds `durationMs` up to whole seconds, or to whole minutes from one minute. */
export function formatWait(durationMs: number): string {
  const [unit, unitMs] = durationMs < MINUTE ? ['second', SECOND] : ['minute', MINUTE];
  return Math.ceil(durationMs / unitMs).toLocaleString('en', {
    style: 'unit',
    unit,
    unitDisplay: 'long',
  });
}

export function createLockedError(now: Instant, lockEnd: Instant): Refusal {
  const message = `Too many failed attempts. Sign-in is locked for ${formatWait(lockEnd - now)}.`;
  return new Refusal(429, 'ACCOUNT_LOCKED', message, { until: isoOf(lockEnd) });
}

export const createNoAccountError = () =>
  new Refusal(401, 'NO_ACCOUNT', 'No account for this address. Ask your organisation admin.');

export const createWrongPasswordError = () =>
  new Refusal(401, 'WRONG_PASSWORD', 'That password is not right');

/** Replaces the unknown-account, wrong-password and locked errors for a throttled IP address. */
export const createGenericSignInError = () =>
  new Refusal(
    401,
    'SIGN_IN_FAILED',
    'Sign-in failed. Check the address and password, or try again in 15 minutes.',
  );

export const createInvalidCodeError = () =>
  new Refusal(401, 'INVALID_CODE', 'Code invalid or expired');

export const createExpiredChallengeError = () =>
  new Refusal(401, 'CHALLENGE_EXPIRED', 'This sign-in has expired. Go back and start again.');

export const createInvalidSetupLinkError = () =>
  new Refusal(
    401,
    'INVALID_SETUP_LINK',
    'This link has been used or has expired. Ask your organisation admin for a new one.',
  );
