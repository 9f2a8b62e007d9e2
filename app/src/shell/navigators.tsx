import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Me } from '@standup/contract/me';
import { clearInitialURL } from 'expo-linking';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform } from 'react-native';
import { useMe } from '../data/use-me.ts';
import type { ScreenDefinition, ScreenName } from '../navigation/feature.ts';
import { IsInModalContext } from '../ui/modal-layer.tsx';
import { Column, Row } from '../ui/stack.tsx';
import { useColors, useTheme } from '../ui/theme.ts';
import { useLayout } from '../ui/use-layout.ts';
import { CrashBoundary } from './crash-boundary.tsx';
import { tabsFor } from './destinations.ts';
import { FocusBoundary } from './focus-boundary';
import { createLinkingOptions } from './linking.ts';
import { NavigationBar } from './navigation-bar.tsx';
import { screensFor } from './screens.ts';
import { useStrings } from './strings.ts';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const STACK = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactElement }) => (
    <FocusBoundary>
      <CrashBoundary>{children}</CrashBoundary>
    </FocusBoundary>
  ),
};
const DIALOG = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;
// A browser's Back retraces every tab. Android's goes to Home, and then leaves the app.
const TAB_BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

const stackScreens = (screens: ScreenDefinition[]) =>
  screens.map(({ name, component }) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));

/** Every tab's stack knows every screen, so opening one never leaves the tab. */
function TabStack({ first }: { first: ScreenName }) {
  return (
    <Stack.Navigator {...STACK} initialRouteName={first}>
      {stackScreens(screensFor(useMe()).filter(({ place }) => place !== 'dialog'))}
    </Stack.Navigator>
  );
}

function Tabs() {
  const hasBottomTabs = useLayout().navigation === 'tabs';
  // `left` would reorder the navigator's children, which resets every scroll position. `layout`
  // renders the rail and the sidebar instead.
  const tabBarPosition = hasBottomTabs ? 'bottom' : 'right';
  return (
    <Tab.Navigator
      backBehavior={TAB_BACK_BEHAVIOR}
      tabBar={(props) => hasBottomTabs && <NavigationBar {...props} />}
      layout={({ state, navigation, children }) => (
        <Row grow gap={0} align="stretch">
          {!hasBottomTabs && (
            <NavigationBar
              state={state}
              navigation={navigation as BottomTabBarProps['navigation']}
            />
          )}
          <Column grow role="main">
            {children}
          </Column>
        </Row>
      )}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {tabsFor(useMe()).map(({ tab, screen }) => (
        <Tab.Screen key={tab} name={tab} navigationKey={screen}>
          {() => <TabStack first={screen} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

function renderDialogLayout(props: { children: ReactElement }) {
  return <IsInModalContext value>{STACK.screenLayout(props)}</IsInModalContext>;
}

export function SignedInScreens() {
  return (
    <Stack.Navigator {...STACK}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Group screenOptions={DIALOG} screenLayout={renderDialogLayout}>
        {stackScreens(screensFor(useMe()).filter(({ place }) => place === 'dialog'))}
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function SignedOutScreens() {
  return <Stack.Navigator {...STACK}>{stackScreens(screensFor(null))}</Stack.Navigator>;
}

export function Navigation({ me, children }: { me: Me | null; children: ReactNode }) {
  const t = useStrings();
  const { canvas } = useColors();
  const base = useTheme().scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: canvas } }),
    [base, canvas],
  );
  const linking = useMemo(() => createLinkingOptions(me), [me]);
  const formatter = (options?: { title?: string }) =>
    options?.title ? t('pageTitle', { title: options.title }) : t('appName');
  // A deep link waits for a sign-in. It is then cleared, or signing out would open it again.
  const clearDeepLink = me ? clearInitialURL : undefined;

  return (
    <NavigationContainer
      direction="ltr"
      theme={theme}
      linking={linking}
      documentTitle={{ formatter }}
      onReady={clearDeepLink}
      onStateChange={clearDeepLink}
    >
      {children}
    </NavigationContainer>
  );
}
