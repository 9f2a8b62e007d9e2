import type { Feature } from '../../navigation/feature.ts';
import { lazyScreen } from '../../navigation/lazy-screen.tsx';
import { listFeedTeams } from './feed-teams.ts';

declare global {
  interface ScreenParams {
    Feed: { team?: string; date?: string; filter?: 'all' | 'unread' } | undefined;
  }
}

export const feed: Feature = {
  screens: [
    {
      name: 'Feed',
      path: 'feed',
      place: 'more',
      isFor: (me) => listFeedTeams(me).length > 0,
      component: lazyScreen(async () => (await import('../deferred-screens.ts')).FeedScreen),
    },
  ],
};
