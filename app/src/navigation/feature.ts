import type { Me } from '@standup/contract/me';
import type { ComponentType } from 'react';
import type { QueuedWrite } from '../data/queued-write.ts';

declare global {
  /** Each feature adds its screens here by name, with their parameters, which are all strings. */
  interface ScreenParams {
    More: undefined;
    NotFound: undefined;
  }
}

export type ScreenName = keyof ScreenParams;
export type TabName = 'home' | 'tasks' | 'team' | 'assistant' | 'more' | 'admin';

export interface ScreenDefinition {
  name: ScreenName;
  /** Its address, such as `updates/:id`. Other parameters go in the query. */
  path: string;
  /**
   * The tab that a link opens it in; from inside the app it opens on top of any tab.
   * A `dialog` covers the tabs, and `signed-out` screens come before them.
   */
  place: TabName | 'dialog' | 'signed-out';
  component: ComponentType & { preload?: () => Promise<unknown> };
  isFor?: (me: Me) => boolean;
}

/** What a feature gives the shell. This much loads at start, so its screens should be lazy. */
export interface Feature {
  screens?: ScreenDefinition[];
  writes?: QueuedWrite<unknown>[];
  /** Mounted, without drawing anything, for as long as someone is signed in. */
  Background?: ComponentType;
  /** Mounts `Background` with the first screen, before the navigator clears the launch URL. */
  readsLaunchUrl?: boolean;
}

export const isLead = (me: Me) => me.ledTeams.length > 0;
export const isAdmin = (me: Me) => me.role === 'admin';
export const isOnPro = (me: Me) => me.organisation.plan === 'pro';
