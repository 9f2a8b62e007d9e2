import fc from 'fast-check';
import { Secret, TOTP, URI } from 'otpauth';
import { expect, test } from 'vitest';
import { createEnrolment, findTotpStep } from './totp.ts';

const key = Secret.fromLatin1('12345678901234567890').base32;
const STEP_MS = 30_000;

// RFC 6238, Appendix B, SHA-1. A six-digit code is the last six of the listed eight digits.
test.each([
  [59, '94287082', 0x1],
  [1111111109, '07081804', 0x23523ec],
  [1111111111, '14050471', 0x23523ed],
  [1234567890, '89005924', 0x273ef07],
  [2000000000, '69279037', 0x3f940aa],
  [20000000000, '65353130', 0x27bc86aa],
])('the RFC 6238 vector at %i s is accepted', (seconds, vector, expectedStep) => {
  expect(
    findTotpStep({ key, code: vector.slice(-6), now: seconds * 1000, lastUsedStep: null }),
  ).toBe(expectedStep);
});

test('a code is accepted only within one step of now and after the last used step', () => {
  const offset = fc.integer({ min: -3, max: 3 });
  fc.assert(
    fc.property(
      fc.integer({ min: 1e12, max: 2e12 }),
      offset,
      offset,
      (now, codeOffset, usedOffset) => {
        const currentStep = Math.floor(now / STEP_MS);
        const code = new TOTP({ secret: key }).generate({ timestamp: now + codeOffset * STEP_MS });
        const isAccepted = Math.abs(codeOffset) <= 1 && codeOffset > usedOffset;

        expect(findTotpStep({ key, code, now, lastUsedStep: currentStep + usedOffset })).toBe(
          isAccepted ? currentStep + codeOffset : null,
        );
      },
    ),
  );
});

test('the otpauth URI holds the same secret as the key', () => {
  const enrolment = createEnrolment('asha@example.com');

  expect(URI.parse(enrolment.uri).secret.base32).toBe(enrolment.key);
});
