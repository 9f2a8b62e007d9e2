import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { useLayout } from '../ui/use-layout.ts';
import type { ScreenName } from './feature.ts';

type ParamList = { [Name in ScreenName]: ScreenParams[Name] };
type ParamsOf<Name extends ScreenName> = NonNullable<ScreenParams[Name]>;

export const useNavigator = () => useNavigation<NativeStackNavigationProp<ParamList>>();

/** Returns a function that closes the open dialog and shows Home, whichever screen opened it. */
export function useReturnToHome(): () => void {
  const navigation = useNavigation();
  const homeTab = { screen: 'home', params: { screen: 'Home', pop: true } };
  return () => navigation.dispatch(StackActions.popTo('Tabs', homeTab));
}

/** The screen's parameters, and a way to change them and the address without leaving it. */
export function useParams<Name extends ScreenName>(_screen: Name) {
  const { setParams } = useNavigator();
  return [
    (useRoute().params ?? {}) as ParamsOf<Name>,
    setParams as (change: Partial<ParamsOf<Name>>) => void,
  ] as const;
}

/**
 * What `Panes` shows as its detail, kept in a parameter. Beside the list it changes in place.
 * Where it covers the list it is pushed, so that Back and the swipe return there.
 */
export function useSelection<Name extends ScreenName>(
  _screen: Name,
  param: keyof ParamsOf<Name> & string,
) {
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, object>>>();
  const route = useRoute();
  const { twoPanes } = useLayout();
  const selected = (route.params as Record<string, string | undefined> | undefined)?.[param];

  const close = useCallback(() => {
    if (navigation.getState().routes.at(-2)?.name === route.name) navigation.goBack();
    else navigation.setParams({ [param]: undefined });
  }, [navigation, route.name, param]);

  function select(id: string) {
    if (twoPanes || selected) navigation.setParams({ [param]: id });
    else navigation.push(route.name, { ...route.params, [param]: id });
  }

  return { selected, select, close };
}
