import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import {
  NavigationContext,
  type ParamListBase,
  type StackActionHelpers,
  StackActions,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  useNavigationBuilder,
} from '@react-navigation/native';
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { use, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../ui/theme.ts';

/** Shows the top screen. A screen with a `presentation` is a dialog, and shows what it covers too. */
export function StackNavigator(props: NativeStackNavigatorProps) {
  const { canvas } = useColors();
  const tab = use(NavigationContext) as BottomTabNavigationProp<ParamListBase> | undefined;
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);

  useEffect(
    () =>
      tab?.addListener('tabPress', () => {
        if (tab.isFocused() && state.index > 0) navigation.dispatch(StackActions.popToTop());
      }),
    [tab, navigation, state.index],
  );

  const screens = state.routes.flatMap(({ key }) => descriptors[key] ?? []);
  const firstVisibleIndex = screens.map(({ options }) => !options.presentation).lastIndexOf(true);

  return render(
    <View style={styles.stack}>
      {screens.map((screen, index) => (
        <View
          key={screen.route.key}
          aria-hidden={index !== state.index}
          style={[
            StyleSheet.absoluteFill,
            { backgroundColor: canvas, display: index < firstVisibleIndex ? 'none' : 'flex' },
            screen.options.contentStyle,
          ]}
        >
          {screen.render()}
        </View>
      ))}
    </View>,
  );
}

const styles = StyleSheet.create({ stack: { flex: 1 } });
