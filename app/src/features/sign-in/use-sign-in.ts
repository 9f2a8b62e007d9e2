import type { SignInResult } from '@standup/contract/sign-in';
import { useState } from 'react';
import { useAccounts } from '../../data/accounts.ts';
import { Unreachable } from '../../data/connection.ts';
import { useFailureMessage } from '../../data/strings.ts';
import { useDevice } from '../../device/device.ts';
import { savePasswordOffer } from './sign-in-follow-up.ts';
import { useStrings } from './strings.ts';

export type SignInResultHandler = (result: SignInResult) => Promise<void>;

export function useSignInErrorMessage() {
  const t = useStrings();
  const getDefaultMessage = useFailureMessage();
  return (error: unknown) =>
    error instanceof Unreachable ? t('unreachable') : getDefaultMessage(error);
}

/** Handles the response of any sign-in route: it either keeps the challenge or opens the session. */
export function useSignInResult({ offersPassword }: { offersPassword: boolean }) {
  const device = useDevice();
  const { accounts } = useAccounts();
  const [challenge, setChallenge] = useState<string>();

  async function handleResult(result: SignInResult) {
    if (result.challenge) return setChallenge(result.challenge);
    await savePasswordOffer(device, offersPassword || !result.hasPassword);
    await accounts.signIn(result);
  }

  return { challenge, clearChallenge: () => setChallenge(undefined), handleResult };
}
