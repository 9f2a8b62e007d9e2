import type { Me } from '@standup/contract/me';
import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ScreenName, TabName } from '../navigation/feature.ts';
import type { Glyph } from '../ui/icon.tsx';
import { features } from './features.ts';
import type { useStrings } from './strings.ts';

export interface Destination {
  screen: ScreenName;
  label: Parameters<ReturnType<typeof useStrings>>[0];
  icon: Glyph;
}

/** Where two share a tab, the first that is for the person gets it. */
const TABS: (Destination & { tab: TabName })[] = [
  { tab: 'home', screen: 'Home', label: 'home', icon: House },
  { tab: 'team', screen: 'Board', label: 'team', icon: Users },
  { tab: 'more', screen: 'More', label: 'more', icon: Menu },
];

const UNDER_MORE: Destination[][] = [
  [{ screen: 'Blockers', label: 'blockers', icon: OctagonAlert }],
  [
    { screen: 'Notifications', label: 'notifications', icon: Bell },
    { screen: 'Settings', label: 'settings', icon: Settings },
  ],
];

const definitions = features.flatMap(({ screens = [] }) => screens);
const isFor = (me: Me, { screen }: Destination) =>
  definitions.find(({ name }) => name === screen)?.isFor?.(me) ?? true;

export function tabsFor(me: Me) {
  const open = TABS.filter((destination) => isFor(me, destination));
  return open.filter(
    (destination) => open.find(({ tab }) => tab === destination.tab) === destination,
  );
}

/** In groups, and without whatever already has a tab. */
export function moreFor(me: Me): Destination[][] {
  const inTabs = tabsFor(me).map(({ screen }) => screen);
  return UNDER_MORE.map((group) =>
    group.filter((destination) => isFor(me, destination) && !inTabs.includes(destination.screen)),
  ).filter((group) => group.length > 0);
}
