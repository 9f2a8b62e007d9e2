import type { Me } from '@standup/contract/me';
import type { ScreenDefinition } from '../navigation/feature.ts';
import { features } from './features.ts';
import { MoreScreen } from './more-screen.tsx';
import { NotFoundScreen } from './not-found-screen.tsx';

const all: ScreenDefinition[] = [
  ...features.flatMap(({ screens = [] }) => screens),
  { name: 'More', path: 'more', place: 'more', component: MoreScreen },
  { name: 'NotFound', path: '*', place: 'home', component: NotFoundScreen },
];

/** With nobody signed in, the screens that come before sign-in. */
export function screensFor(me: Me | null): ScreenDefinition[] {
  return all.filter(({ place, isFor }) =>
    me ? place !== 'signed-out' && (isFor?.(me) ?? true) : place === 'signed-out',
  );
}
