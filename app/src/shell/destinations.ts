import type { Me } from '@standup/contract/me';
import Bell from '@lucide/icons/icons/bell';
import CalendarOff from '@lucide/icons/icons/calendar-off';
import ChartColumn from '@lucide/icons/icons/chart-column';
import House from '@lucide/icons/icons/house';
import Menu from '@lucide/icons/icons/menu';
import MessageCircleQuestionMark from '@lucide/icons/icons/message-circle-question-mark';
import MessagesSquare from '@lucide/icons/icons/messages-square';
import NotebookPen from '@lucide/icons/icons/notebook-pen';
import OctagonAlert from '@lucide/icons/icons/octagon-exclamation-point';
import Puzzle from '@lucide/icons/icons/puzzle';
import Search from '@lucide/icons/icons/search';
import Settings from '@lucide/icons/icons/settings';
import Shield from '@lucide/icons/icons/shield';
import SquareCheckBig from '@lucide/icons/icons/square-check-big';
import Table2 from '@lucide/icons/icons/table-2';
import Trophy from '@lucide/icons/icons/trophy';
import Users from '@lucide/icons/icons/users';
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
  { tab: 'tasks', screen: 'Tasks', label: 'tasks', icon: SquareCheckBig },
  { tab: 'team', screen: 'Board', label: 'team', icon: Users },
  { tab: 'team', screen: 'Leaderboard', label: 'leaderboard', icon: Trophy },
  { tab: 'assistant', screen: 'Assistant', label: 'assistant', icon: MessageCircleQuestionMark },
  { tab: 'more', screen: 'More', label: 'more', icon: Menu },
  { tab: 'admin', screen: 'Admin', label: 'admin', icon: Shield },
];

const UNDER_MORE: Destination[][] = [
  [
    { screen: 'Feed', label: 'feed', icon: MessagesSquare },
    { screen: 'Blockers', label: 'blockers', icon: OctagonAlert },
    { screen: 'Search', label: 'search', icon: Search },
    { screen: 'Notes', label: 'notes', icon: NotebookPen },
  ],
  [
    { screen: 'Summary', label: 'summary', icon: ChartColumn },
    { screen: 'Timesheet', label: 'timesheet', icon: Table2 },
    { screen: 'Leave', label: 'leave', icon: CalendarOff },
  ],
  [
    { screen: 'Leaderboard', label: 'leaderboard', icon: Trophy },
    { screen: 'Game', label: 'game', icon: Puzzle },
  ],
  [
    { screen: 'Notifications', label: 'notifications', icon: Bell },
    { screen: 'Settings', label: 'settings', icon: Settings },
  ],
];

const featureScreens = features.flatMap(({ screens = [] }) => screens);

function canOpenDestination(me: Me, { screen }: Destination): boolean {
  const definition = featureScreens.find(({ name }) => name === screen);
  return definition?.isFor?.(me) ?? true;
}

export function tabsFor(me: Me) {
  const open = TABS.filter((destination) => canOpenDestination(me, destination));
  return open.filter(
    (destination) => open.find(({ tab }) => tab === destination.tab) === destination,
  );
}

/** In groups, and without whatever already has a tab. */
export function moreFor(me: Me): Destination[][] {
  const inTabs = tabsFor(me).map(({ screen }) => screen);
  return UNDER_MORE.map((group) =>
    group.filter(
      (destination) => canOpenDestination(me, destination) && !inTabs.includes(destination.screen),
    ),
  ).filter((group) => group.length > 0);
}
