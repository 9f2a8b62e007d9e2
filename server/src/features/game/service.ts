import { isDeepStrictEqual } from 'node:util';
import type { DailyGame, SubmittedSolution } from '@standup/contract/game';
import type { ActorScope } from '../../http/context.ts';
import { Refusal } from '../../refusal.ts';
import { awardGameXp } from '../attendance/service.ts';
import { workDayOf } from '../schedules/service.ts';
import { generateDailyPuzzle } from './daily-puzzle.ts';
import { hasGameXp } from './store.ts';

export async function getDailyGame(scope: ActorScope): Promise<DailyGame> {
  const { db, actor } = scope;
  const { date } = await workDayOf(scope, actor.id);
  const { puzzle, solution } = generateDailyPuzzle(actor.orgId, date);
  const isSolved = await hasGameXp(db, actor.id, date);
  return { date, puzzle, solution: isSolved ? solution : null };
}

/** A repeat is accepted and gains no XP, so a client can safely retry. */
export async function submitSolution(scope: ActorScope, { date, cells }: SubmittedSolution) {
  const { actor } = scope;
  const workDay = await workDayOf(scope, actor.id);
  if (date !== workDay.date) {
    throw new Refusal(409, 'PUZZLE_NOT_CURRENT', "Only today's puzzle can be solved");
  }
  if (!isDeepStrictEqual(cells, generateDailyPuzzle(actor.orgId, date).solution)) {
    throw new Refusal(422, 'WRONG_SOLUTION', 'That is not the solution yet');
  }
  return { xpGained: await awardGameXp(scope, actor.id, date) };
}
