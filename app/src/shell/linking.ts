import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { Me } from '@standup/contract/me';
import { createURL, getLinkingURL } from 'expo-linking';
import { tabsFor } from './destinations.ts';
import { screensFor } from './screens.ts';

interface Leaf {
  name: string;
  params?: object;
  path?: string;
}

/** Puts a screen in its tab, above that tab's first screen, so that Back has somewhere to go. */
function stateShowing(me: Me, leaf: Leaf) {
  const place = screensFor(me).find(({ name }) => name === leaf.name)?.place;
  if (place === 'dialog') return { routes: [{ name: 'Tabs' }, leaf] };

  const tabs = tabsFor(me);
  const own = tabs.find(({ screen }) => screen === leaf.name);
  const { tab, screen } = own ??
    tabs.find((candidate) => candidate.tab === place) ?? { tab: 'more', screen: 'More' };
  const stack = { routes: own ? [leaf] : [{ name: screen }, leaf] };
  return { routes: [{ name: 'Tabs', state: { routes: [{ name: tab, state: stack }] } }] };
}

function getPathConfig(me: Me | null) {
  return { screens: Object.fromEntries(screensFor(me).map(({ name, path }) => [name, path])) };
}

/** A screen has one address, whichever tab it is open in. */
export function createLinkingOptions(me: Me | null): LinkingOptions<ParamListBase> {
  const config = getPathConfig(me);
  return {
    prefixes: [createURL('/')],
    // The default drops the link if a slow cold start takes over 150 ms to read it.
    getInitialURL: getLinkingURL,
    getStateFromPath(path) {
      // Most launches have this path, and it needs none of the patterns that the parser compiles.
      if (me && path === '/') return stateShowing(me, { name: 'Home', path });
      const signedOutState = getStateFromPath(path, getPathConfig(null));
      if (!me) return signedOutState;
      // After a sign-in the address is still that of a signed-out screen.
      const leaf = getStateFromPath(signedOutState ? '/' : path, config)?.routes[0];
      return leaf && stateShowing(me, { name: leaf.name, params: leaf.params, path: leaf.path });
    },
    getPathFromState(state) {
      const { name = '', params = {}, path } = findFocusedRoute(state) ?? {};
      if (name === 'NotFound' && path) return path;
      // A tab that has not drawn yet has no stack, and stands for its first screen.
      const screen = (me && tabsFor(me).find(({ tab }) => tab === name)?.screen) ?? name;
      if (!(screen in config.screens)) return '/';
      const definedParams = Object.fromEntries(
        Object.entries(screen === name ? params : {}).filter(([, value]) => value !== undefined),
      );
      return getPathFromState({ routes: [{ name: screen, params: definedParams }] }, config);
    },
  };
}
