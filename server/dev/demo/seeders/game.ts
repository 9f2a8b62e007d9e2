import { type CalendarDate, daysBetween } from '@standup/domain/calendar-date';
import { MINUTE } from '@standup/domain/time';
import { generateDailyPuzzle } from '../../../src/features/game/daily-puzzle.ts';
import { submitSolution } from '../../../src/features/game/service.ts';
import type { ActorScope } from '../../../src/http/context.ts';
import {
  DEMO_ACCOUNTS,
  DEMO_USER_KEYS,
  type DemoUserKey,
  isInBasicOrganisation,
} from '../people.ts';
import { type DemoContext, type DemoEvent, getSeededFraction } from '../seeder.ts';
import { getPostTime } from './updates.ts';

const HISTORY_DAYS = 14;
const PLAY_PROBABILITY = 0.35;
const SIGN_IN_ACCOUNTS: DemoUserKey[] = Object.values(DEMO_ACCOUNTS);

function isPlayedOn(context: DemoContext, key: DemoUserKey, date: CalendarDate): boolean {
  const ageInDays = daysBetween(date, context.firstStartDate);
  // Whoever tries the demo solves these accounts' puzzles from the first start on.
  if (SIGN_IN_ACCOUNTS.includes(key) && ageInDays <= 1) return false;
  return ageInDays <= HISTORY_DAYS && getSeededFraction(`game/${key}/${date}`) < PLAY_PROBABILITY;
}

function solvePuzzle(scope: ActorScope, date: CalendarDate) {
  const { solution } = generateDailyPuzzle(scope.actor.orgId, date);
  return submitSolution(scope, { date, cells: solution });
}

/** Users on the pro plan solve the puzzle on some days, shortly after their usual posting time. */
export function listGameEvents(context: DemoContext): DemoEvent[] {
  return DEMO_USER_KEYS.filter((key) => !isInBasicOrganisation(key)).flatMap((key) =>
    context.dates
      .filter((date) => isPlayedOn(context, key, date))
      .map((date) => ({
        key: `game/${key}/${date}`,
        actor: key,
        at: getPostTime(context, key, date) + 10 * MINUTE,
        run: (scope: ActorScope) => solvePuzzle(scope, date),
      })),
  );
}
