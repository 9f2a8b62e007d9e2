import type {
  BottomTabNavigationEventMap,
  BottomTabNavigationOptions,
  BottomTabNavigatorProps,
} from '@react-navigation/bottom-tabs';
import {
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  TabRouter,
  type TabRouterOptions,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SetTabBarHeightContext, TabBarHeightContext } from '../ui/tab-bar-height';

/** Mounts `children` at the first focus. They then stay mounted, behind the focused tab. */
function TabScene({ isFocused, children }: { isFocused: boolean; children: ReactNode }) {
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  if (!wasFocused) return null;
  return (
    <View aria-hidden={!isFocused} style={[StyleSheet.absoluteFill, !isFocused && styles.behind]}>
      {children}
    </View>
  );
}

export function TabNavigator({ tabBar, ...props }: BottomTabNavigatorProps) {
  const insets = useSafeAreaInsets();
  const [tabBarHeight, setTabBarHeight] = useState(0);
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    BottomTabNavigationOptions,
    BottomTabNavigationEventMap
  >(TabRouter, props);
  const bar = tabBar?.({ state, descriptors, navigation, insets });

  return render(
    <>
      <TabBarHeightContext value={bar ? tabBarHeight : 0}>
        <View style={styles.scenes}>
          {state.routes.map(({ key }, index) => (
            <TabScene key={key} isFocused={index === state.index}>
              {descriptors[key]?.render()}
            </TabScene>
          ))}
        </View>
      </TabBarHeightContext>
      <SetTabBarHeightContext value={setTabBarHeight}>{bar}</SetTabBarHeightContext>
    </>,
  );
}

const styles = StyleSheet.create({
  scenes: { flex: 1, overflow: 'hidden' },
  behind: { zIndex: -1 },
});
