import * as v from 'valibot';
import { noInput } from './fields.ts';
import { done } from './replies.ts';
import { route } from './route.ts';
import { sixDigitCode, twoStepCode } from './sign-in.ts';

const enrolment = v.object({
  /** The TOTP secret in base32. */
  key: v.string(),
  /** The same secret as an `otpauth://` URI. */
  uri: v.string(),
});
export type TwoStepEnrolment = v.InferOutput<typeof enrolment>;

const recoveryCodeList = v.object({ recoveryCodes: v.array(v.string()) });

export const sixDigitCodeForm = v.object({ code: sixDigitCode });
export const twoStepCodeForm = v.object({ code: twoStepCode });

export const twoStep = {
  start: route('POST', '/api/two-step/start', 'Create a TOTP secret. Needs fresh proof')
    .input(noInput)
    .output(enrolment),
  confirm: route('POST', '/api/two-step/confirm', 'Turn two-step on. Needs fresh proof')
    .input(sixDigitCodeForm)
    .output(recoveryCodeList),
  disable: route('POST', '/api/two-step/disable', 'Turn two-step off')
    .input(twoStepCodeForm)
    .output(done),
  replaceRecoveryCodes: route('POST', '/api/two-step/recovery-codes', 'Replace the recovery codes')
    .input(twoStepCodeForm)
    .output(recoveryCodeList),
};
