import type { TwoStepEnrolment } from '@standup/contract/two-step';
import type { Instant } from '@standup/domain/time';
import { Secret, TOTP } from 'otpauth';

/** Uses otpauth's defaults: a 160-bit secret, SHA-1, six digits and 30-second steps. */
export function createEnrolment(accountLabel: string): TwoStepEnrolment {
  const totp = new TOTP({ issuer: 'Standup', label: accountLabel });
  return { key: totp.secret.base32, uri: totp.toString() };
}

interface TotpCheck {
  /** Base32. */
  key: string;
  code: string;
  now: Instant;
  lastUsedStep: number | null;
}

/** The time step of `code`, if it is within one step of `now` and after `lastUsedStep`. */
export function findTotpStep({ key, code, now, lastUsedStep }: TotpCheck): number | null {
  const stepOffset = TOTP.validate({
    token: code,
    secret: Secret.fromBase32(key),
    timestamp: now,
    window: 1,
    afterCounter: lastUsedStep,
  });
  return stepOffset === null ? null : TOTP.counter({ timestamp: now }) + stepOffset;
}
