import type { Outputs } from '@standup/contract';
import { setupLinkForm, type SignInResult } from '@standup/contract/sign-in';
import { formatSetupLink, parseSetupLink, type SetupLink } from '@standup/domain/setup-link';
import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useRef, useState } from 'react';
import { useAccounts } from '../../data/accounts.ts';
import { createCache } from '../../data/cache.ts';
import { connect } from '../../data/connection.ts';
import { isRefusal } from '../../data/failures.ts';
import { useForm } from '../../data/use-form.ts';
import { useDevice } from '../../device/device.ts';
import { useNavigator, useParams } from '../../navigation/hooks.ts';
import { Button } from '../../ui/button.tsx';
import { FormFooter } from '../../ui/form-sheet.tsx';
import { Notice } from '../../ui/states.tsx';
import { ChallengeStep } from './challenge-step.tsx';
import { Entrance } from './entrance.tsx';
import { useStrings } from './strings.ts';
import { usePageUrl } from './use-page-url';
import { useSignInErrorMessage, useSignInResult } from './use-sign-in.ts';

type LinkOwner = Outputs['signIn']['checkSetupLink'];

function formatDeepLink(link: SetupLink): string {
  return `standup://setup?link=${encodeURIComponent(formatSetupLink(link))}`;
}

function LinkError({ message, onRetry }: { message: string; onRetry?: () => void }) {
  const t = useStrings();
  const navigation = useNavigator();
  return (
    <Entrance title={t('setupTitle')} lead={t('setupLead')}>
      <Notice tone="danger" message={message} />
      {onRetry && <Button kind="primary" label={t('retry')} onPress={onRetry} />}
      <Button label={t('goToSignIn')} onPress={() => navigation.popTo('SignIn')} />
    </Entrance>
  );
}

/** The link is redeemed on a press, never on load, and only after its server has been named. */
function LinkConfirmation({ link, owner }: { link: SetupLink; owner: LinkOwner }) {
  const t = useStrings();
  const navigation = useNavigator();
  const { ownServer } = useDevice();
  const { accounts } = useAccounts();
  const { challenge, handleResult } = useSignInResult({ offersPassword: true });
  const redemption = useRef<SignInResult>(null);
  const form = useForm({
    schema: setupLinkForm,
    initial: { token: link.token },
    async onSubmit({ token }) {
      await accounts.chooseServer(link.serverUrl);
      // The link works once, so a retry after a later network error reuses the first result.
      redemption.current ??= await accounts.api.signIn.redeemSetupLink({
        token,
        ...accounts.delivery,
      });
      await handleResult(redemption.current);
    },
    explain: useSignInErrorMessage(),
  });

  if (challenge) {
    return (
      <ChallengeStep
        challenge={challenge}
        onResult={handleResult}
        onBack={() => navigation.popTo('SignIn')}
      />
    );
  }
  return (
    <Entrance
      title={t('setupWelcome', owner)}
      lead={t('setupWelcomeLead', { ...owner, host: new URL(link.serverUrl).host })}
    >
      <FormFooter form={form} submitLabel={t('continue')} />
      {ownServer !== null && (
        <Button
          small
          kind="quiet"
          label={t('openInApp')}
          onPress={() => void openURL(formatDeepLink(link))}
        />
      )}
    </Entrance>
  );
}

function LinkCheck({ link }: { link: SetupLink }) {
  const t = useStrings();
  const getErrorMessage = useSignInErrorMessage();
  // The app's query client belongs to a session, and there is none yet.
  const [queryClient] = useState(createCache);
  const {
    data: owner,
    error,
    refetch,
  } = useQuery(
    {
      queryKey: [link],
      queryFn: () =>
        connect({ serverUrl: link.serverUrl }).api.signIn.checkSetupLink({ token: link.token }),
      retry: false,
      gcTime: 0,
    },
    queryClient,
  );

  if (owner) return <LinkConfirmation link={link} owner={owner} />;
  if (error) {
    return (
      <LinkError
        message={getErrorMessage(error)}
        onRetry={isRefusal(error) ? undefined : () => void refetch()}
      />
    );
  }
  return (
    <Entrance title={t('setupTitle')} lead={t('setupLead')}>
      <Button busy kind="primary" label={t('continue')} />
    </Entrance>
  );
}

export function SetupScreen() {
  const t = useStrings();
  const [params] = useParams('Setup');
  const link = parseSetupLink(usePageUrl() ?? params.link ?? '');
  if (!link) return <LinkError message={t('setupIncomplete')} />;
  return <LinkCheck key={link.token} link={link} />;
}
