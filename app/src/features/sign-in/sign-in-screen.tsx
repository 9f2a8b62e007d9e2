import { useEffect, useState } from 'react';
import { useAccounts } from '../../data/accounts.ts';
import { useParams } from '../../navigation/hooks.ts';
import { ChallengeStep } from './challenge-step.tsx';
import { CodeStep } from './code-step.tsx';
import { ConnectScreen } from './connect-screen.tsx';
import { PasswordStep } from './password-step.tsx';
import { useSignInResult } from './use-sign-in.ts';

interface FirstStep {
  /** `reset` is a sign-in by code that then offers a new password. */
  method: 'password' | 'code' | 'reset';
  identifier: string;
}

function useCanSendCodes(): boolean | undefined {
  const { accounts } = useAccounts();
  const [canSendCodes, setCanSendCodes] = useState<boolean>();
  useEffect(() => {
    accounts.api.signIn.listChannels().then(
      ({ channels }) => setCanSendCodes(channels.length > 0),
      // A lost request must not hide the only method of a user who has no password.
      () => setCanSendCodes(true),
    );
  }, [accounts]);
  return canSendCodes;
}

function SignInSteps({ invitedAddress }: { invitedAddress: string | undefined }) {
  const canSendCodes = useCanSendCodes();
  const [step, setStep] = useState<FirstStep>({
    method: invitedAddress ? 'code' : 'password',
    identifier: invitedAddress ?? '',
  });
  const { challenge, clearChallenge, handleResult } = useSignInResult({
    offersPassword: step.method === 'reset',
  });

  if (challenge)
    return <ChallengeStep challenge={challenge} onResult={handleResult} onBack={clearChallenge} />;
  if (step.method === 'password') {
    return (
      <PasswordStep
        initialIdentifier={step.identifier}
        canSendCodes={canSendCodes}
        onResult={handleResult}
        onUseCode={(method, identifier) => setStep({ method, identifier })}
      />
    );
  }
  return (
    <CodeStep
      purpose={step.method}
      initialIdentifier={step.identifier}
      onResult={handleResult}
      onUsePassword={(identifier) => setStep({ method: 'password', identifier })}
    />
  );
}

export function SignInScreen() {
  const { serverUrl } = useAccounts();
  const [{ invited }] = useParams('SignIn');
  if (!serverUrl) return <ConnectScreen />;
  return <SignInSteps key={`${serverUrl} ${invited}`} invitedAddress={invited} />;
}
