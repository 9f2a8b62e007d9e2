import { hash } from 'node:crypto';
import type { CalendarDate } from '@standup/domain/calendar-date';
import type { Instant } from '@standup/domain/time';
import type { ActorScope } from '../../src/http/context.ts';
import type { DemoUserKey } from './people.ts';

export interface DemoUser {
  key: DemoUserKey;
  id: string;
  teamId: string | null;
  zone: string;
}

export interface DemoContext {
  users: Record<DemoUserKey, DemoUser>;
  /** When the organisations were created: six weeks before `firstStartAt`. */
  createdAt: Instant;
  /** When the demo was first started, and the pro organisation's local date at that instant. */
  firstStartAt: Instant;
  firstStartDate: CalendarDate;
  /** Every date from `createdAt` to tomorrow. */
  dates: CalendarDate[];
}

/** One action by a demo user. It runs once, through the real services, with the clock at `at`. */
export interface DemoEvent {
  /** Unique and the same on every start, such as `update/maya/2027-01-12`. */
  key: string;
  actor: DemoUserKey;
  at: Instant;
  /** Defers the event to a start after this instant. The default is `at`. */
  dueAt?: Instant;
  run(scope: ActorScope): Promise<unknown>;
}

/** Lists a feature's events. It must return the same event for a key on every start. */
export type DemoSeeder = (context: DemoContext) => DemoEvent[];

/** A deterministic number in [0, 1) for `seed`. */
export function getSeededFraction(seed: string): number {
  return parseInt(hash('sha1', seed).slice(0, 8), 16) / 2 ** 32;
}

/** The item at `index`, which wraps around at both ends. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

export function pickSeededItem<Item>(items: readonly Item[], seed: string): Item {
  return getCyclicItem(items, Math.floor(getSeededFraction(seed) * items.length));
}
