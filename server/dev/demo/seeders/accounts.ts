import { DAY, HOUR } from '@standup/domain/time';
import { startSession } from '../../../src/features/sessions/service.ts';
import { DEMO_ACCOUNTS, DEMO_USER_KEYS, type DemoUserKey } from '../people.ts';
import { type DemoContext, type DemoEvent, getCyclicItem } from '../seeder.ts';

const PHONE_USER_AGENTS = ['Standup/1 CFNetwork/1568.100.1 Darwin/24.0.0', 'okhttp/4.12.0'];
const LAPTOP_USER_AGENT =
  'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';

function createSessionEvent(actor: DemoUserKey, at: number, userAgent: string): DemoEvent {
  return {
    key: `session/${actor}/${userAgent}`,
    actor,
    at,
    run: (scope) => startSession(scope, scope.actor.id, userAgent),
  };
}

/** Gives every user a phone session, and the printed accounts a laptop session too. */
export function listAccountEvents({ firstStartAt }: DemoContext): DemoEvent[] {
  const phoneEvents = DEMO_USER_KEYS.map((key, index) =>
    createSessionEvent(key, firstStartAt - 17 * HOUR, getCyclicItem(PHONE_USER_AGENTS, index)),
  );
  const laptopEvents = Object.values(DEMO_ACCOUNTS).map((key) =>
    createSessionEvent(key, firstStartAt - 3 * DAY, LAPTOP_USER_AGENT),
  );
  return [...phoneEvents, ...laptopEvents];
}
