import { focusManager } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { Accounts, AccountsContext, useAccounts } from '../data/accounts.ts';
import { type Device, DeviceContext } from '../device/device.ts';
import { LanguageProvider } from '../ui/define-strings.ts';
import { KeyboardProvider } from '../ui/keyboard';
import { useColors } from '../ui/theme.ts';
import { features } from './features.ts';
import { Navigation, SignedOutScreens } from './navigators.tsx';
import { SignedInApp } from './signed-in-app.tsx';
import { ThemeProvider } from './theme-provider.tsx';

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

// The app is in English, so it must not mirror on a phone whose language is right-to-left.
const LAYOUT_DIRECTION = Platform.select({ native: { direction: 'ltr' } as const });

function AccountScreens() {
  const { session } = useAccounts();
  if (session) return <SignedInApp key={session.key} session={session} />;
  return (
    <Navigation me={null}>
      <SignedOutScreens />
    </Navigation>
  );
}

function Window({ accounts }: { accounts: Accounts }) {
  // With `useSyncExternalStore`, React would run every effect of the first screen before its paint.
  const [isReady, setIsReady] = useState(accounts.snapshot().ready);
  useEffect(() => {
    const updateIsReady = () => setIsReady(accounts.snapshot().ready);
    updateIsReady();
    return accounts.subscribe(updateIsReady);
  }, [accounts]);

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[{ flex: 1, backgroundColor: useColors().canvas }, LAYOUT_DIRECTION]}
    >
      {isReady && <AccountScreens />}
    </SafeAreaView>
  );
}

export function App({ device }: { device: Device }) {
  const [accounts] = useState(
    () =>
      new Accounts(
        device,
        features.flatMap(({ writes = [] }) => writes),
      ),
  );
  // A layout effect, so that reading the stored session does not wait for an empty frame.
  useLayoutEffect(() => accounts.start(), [accounts]);

  return (
    <DeviceContext value={device}>
      <AccountsContext value={accounts}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <LanguageProvider>
                <Window accounts={accounts} />
              </LanguageProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </AccountsContext>
    </DeviceContext>
  );
}
