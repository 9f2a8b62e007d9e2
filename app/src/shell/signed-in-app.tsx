import { QueryClientProvider } from '@tanstack/react-query';
import { useDeferredValue, useEffect } from 'react';
import { type Session, SessionContext } from '../data/session.ts';
import { MeContext, useWatchedMe } from '../data/use-me.ts';
import { ToastHost } from '../ui/toast.tsx';
import { features } from './features.ts';
import { Navigation, SignedInScreens } from './navigators.tsx';
import { OfflineBanner } from './offline-banner.tsx';
import { screensFor } from './screens.ts';

const PRELOAD_AFTER_MS = 500;

/** They render nothing, so they mount after the first screen. */
function FeatureBackgrounds() {
  const isFirstRender = useDeferredValue(false, true);
  return features.map(
    ({ Background, readsLaunchUrl }, index) =>
      Background && (readsLaunchUrl || !isFirstRender) && <Background key={index} />,
  );
}

function Workspace() {
  const me = useWatchedMe();

  // Once the first screen has drawn, so that the others open at once and survive a tunnel.
  useEffect(() => {
    const timer = setTimeout(async () => {
      for (const { component } of screensFor(me))
        await component.preload?.().catch(() => undefined);
    }, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [me]);

  return (
    <MeContext value={me}>
      <ToastHost>
        <Navigation me={me}>
          <OfflineBanner />
          <SignedInScreens />
          <FeatureBackgrounds />
        </Navigation>
      </ToastHost>
    </MeContext>
  );
}

export function SignedInApp({ session }: { session: Session }) {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.cache}>
        <Workspace />
      </QueryClientProvider>
    </SessionContext>
  );
}
